import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

export const DESKTOP_SITE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/e2e');
export const PHONE_APP_DIRECTORY = path.join(DEV_DIRECTORY, 'dist/e2e');
export const GOOGLE_CLIENT_ID = 'e2e-web-client-id';

/** Metro caches EXPO_PUBLIC_ values in the temporary directory, from where they would reach `npm run build`. */
const TEMPORARY_DIRECTORY = path.join(tmpdir(), 'cartload-e2e');

/** The two exports run in parallel, and each further Metro worker would repeat Babel's warm-up. */
const EXPORT_ARGS = ['export', '--platform', 'web', '--no-minify', '--max-workers', '1'];

async function exportProject(projectDirectory: string, outputDirectory: string, ...flags: string[]): Promise<void> {
  await mkdir(TEMPORARY_DIRECTORY, { recursive: true });
  const args = [require.resolve('expo/bin/cli'), ...EXPORT_ARGS, ...flags];
  await promisify(execFile)(process.execPath, [...args, '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      TMPDIR: TEMPORARY_DIRECTORY,
      TEMP: TEMPORARY_DIRECTORY,
      // Babel allocates many short-lived objects.
      NODE_OPTIONS: '--max-semi-space-size=128',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID,
    },
  });
  // A minified bundle loads faster in every test, and esbuild takes a fraction of the time of Metro's minifier.
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/web');
  await build({
    absWorkingDir: bundleDirectory,
    entryPoints: ['*.js'],
    outdir: '.',
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
}

export function exportDesktopSite(outputDirectory: string): Promise<void> {
  return exportProject(ROOT_DIRECTORY, outputDirectory, '--source-maps');
}

/** Exports the production entry point as the desktop site, and the dev entry point as the phone app. */
export async function buildWebExports(): Promise<void> {
  await Promise.all([exportDesktopSite(DESKTOP_SITE_DIRECTORY), exportProject(DEV_DIRECTORY, PHONE_APP_DIRECTORY)]);
}
