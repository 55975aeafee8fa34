import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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
