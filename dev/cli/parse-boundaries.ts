// Prints one JSON line per field in a boundary file, or exits 1 with the message that the import screen shows.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { readFieldCandidates } from '../node/read-field-candidates';
import { resolveFileArgument } from './resolve-file-argument';

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function printFields([fileArgument, ...extraArguments]: string[]): Promise<void> {
  if (!fileArgument || extraArguments.length > 0) throw new Error('Usage: npm run -s parse-boundaries -- FILE');
  const filePath = resolveFileArgument(fileArgument);
  const { size } = await stat(filePath);
  const file = { name: path.basename(filePath), sizeBytes: size, readBytes: () => readFile(filePath) };

  for (const { name, acres, problem } of await readFieldCandidates(file)) {
    if (problem) reportFailure(`${name}: ${problem}`);
    else console.log(JSON.stringify({ name, acres }));
  }
}

printFields(process.argv.slice(2)).catch((error: Error) => reportFailure(error.message));
