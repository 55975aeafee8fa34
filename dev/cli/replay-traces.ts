// Runs weight traces through the app's decoders and detector with default cart settings, and prints one JSON line per
// unload. An invalid file is reported and sets the exit code to 1; the other files are still replayed.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runDetection } from '../simulation/detection-score';
import { parseWeightTrace } from '../simulation/weight-trace';
import { resolveFileArgument } from './resolve-file-argument';

function printUnloads(fileArgument: string): void {
  const csvText = readFileSync(resolveFileArgument(fileArgument), 'utf8');
  for (const { weightCurve, ...record } of runDetection(parseWeightTrace(csvText)).records) {
    console.log(JSON.stringify({ file: path.basename(fileArgument), ...record }));
  }
}

const fileArguments = process.argv.slice(2);
if (fileArguments.length === 0) {
  console.error('Usage: npm run -s replay-traces -- FILE...');
  process.exitCode = 1;
}
for (const fileArgument of fileArguments) {
  try {
    printUnloads(fileArgument);
  } catch (error) {
    console.error(`${fileArgument}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
