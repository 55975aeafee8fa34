import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startMemoryServer } from '../../tests/support/server';

const INDEX_HTML = '<!doctype html><title>Cartload</title>';
const BUNDLE_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const PAGE_PATHS = [
  '/',
  '/transactions',
  '/transactions/a1?fieldId=none',
  '/totals',
  '/reports',
  '/team',
  '/upgrade',
  '/settings',
  '/account',
  '/backup',
  '/lists/fields',
  '/destinations/a1',
  '/transfers/new',
  '/help',
  '/sign-in',
];

let server, directory;

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'cartload-site-'));
  const siteDirectory = path.join(directory, 'web');
  mkdirSync(siteDirectory);
  writeFileSync(path.join(siteDirectory, 'index.html'), INDEX_HTML);
  writeFileSync(path.join(siteDirectory, BUNDLE_NAME), '');
  writeFileSync(path.join(siteDirectory, '.env'), 'private');
  writeFileSync(path.join(directory, 'outside.txt'), 'private');
  server = await startMemoryServer({ siteDirectory });
});

afterAll(async () => {
  await server.close();
  rmSync(directory, { recursive: true });
});

const requestPage = (url) => server.app.inject({ url, headers: { accept: 'text/html,*/*' } });

test.each(PAGE_PATHS)('reloading %s returns the app', async (url) => {
  expect(await requestPage(url)).toMatchObject({ statusCode: 200, body: INDEX_HTML });
});

test('the page is revalidated on every request', async () => {
  expect((await requestPage('/totals')).headers['cache-control']).toBe('no-cache');
});

test('a file with a content hash is cached as immutable', async () => {
  expect((await server.app.inject(`/${BUNDLE_NAME}`)).headers['cache-control']).toContain('immutable');
});

test('the policy allows WebAssembly and workers, but no inline or foreign script', async () => {
  const directives = (await requestPage('/totals')).headers['content-security-policy'].split(';');
  expect(directives).toEqual(
    expect.arrayContaining(["script-src 'self' 'wasm-unsafe-eval'", "worker-src 'self' blob:"]),
  );
});

test('a missing script is a 404, not the page', async () => {
  expect((await server.app.inject('/index-old.js')).statusCode).toBe(404);
});

test.each(['/.env', '/..%2foutside.txt'])('%s is not served', async (url) => {
  expect((await server.app.inject(url)).body).not.toContain('private');
});
