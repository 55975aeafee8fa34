// Builds the production server into a temporary directory and runs it there, away from node_modules.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

/** Returns a new directory whose `server` subdirectory holds the build. The caller removes it. */
export function buildProductionServer(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'cartload-build-'));
  execFileSync(process.execPath, ['--import', 'tsx', 'build.ts', path.join(directory, 'server')], {
    cwd: path.join(__dirname, '../../server'),
  });
  return directory;
}

/** Starts the build in directory on a free loopback port, with no environment variables but settings. */
export async function startProductionServer(
  directory: string,
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['server/main.js'], {
    cwd: directory,
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopServer(): Promise<number | null> {
    child.kill('SIGTERM');
    await exit;
    return child.exitCode;
  }

  let url: string | undefined;
  const logLines = createInterface(child.stdout);
  for await (const line of logLines) {
    url = /listening at ([^"]+)/.exec(line)?.[1];
    if (url) break;
  }
  if (!url) throw new Error('The server exited before it was listening');
  logLines.close();
  // A full pipe would block the server.
  child.stdout.resume();
  return { url, pid: child.pid!, stop: stopServer };
}
