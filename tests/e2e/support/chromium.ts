import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each browser context would otherwise render these two pages, at about a second of processor time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own list, so the entries that these tests depend on are repeated.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

/** Returns CHROMIUM_PATH, or else the first of PROGRAM_NAMES on PATH. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = configuredPath
    ? [configuredPath]
    : PROGRAM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidatePaths.find(existsSync);
  if (executablePath) return executablePath;

  const cause = configuredPath ? `There is no file at ${configuredPath}.` : 'It is not on PATH.';
  throw new Error(`Browser tests need Chromium. Install it, or set CHROMIUM_PATH to its executable. ${cause}`);
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // No request can leave the machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
