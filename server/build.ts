// Bundles the server and the administration command with their dependencies, so that they run without node_modules.
// The one optional argument is the output directory.
import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const outputDirectory = path.resolve(process.argv[2] ?? path.join(__dirname, '../dist/server'));

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
});
cpSync(path.join(__dirname, 'migrations'), path.join(outputDirectory, 'migrations'), { recursive: true });
