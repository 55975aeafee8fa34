import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PRODUCTION_SOURCES = ['/src/services/create-services.ts', '/node_modules/library/dev/index.js'];

function checkAndroidSources(androidSources) {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'cartload-export-'));
  for (const [platform, sources] of Object.entries({ ios: PRODUCTION_SOURCES, android: androidSources })) {
    const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
    mkdirSync(bundleDirectory, { recursive: true });
    writeFileSync(path.join(bundleDirectory, 'index.hbc.map'), JSON.stringify({ sources }));
  }
  const scriptPath = path.join(__dirname, 'check-native-bundles.js');
  const result = spawnSync(process.execPath, [scriptPath, exportDirectory], { encoding: 'utf8' });
  rmSync(exportDirectory, { recursive: true });
  return result;
}

test('accepts bundles of production modules', () => {
  expect(checkAndroidSources(PRODUCTION_SOURCES).status).toBe(0);
});

test.each(['/dev/test-logins.ts', '/tests/support/records.ts'])('rejects a bundle that contains %s', (modulePath) => {
  expect(checkAndroidSources([...PRODUCTION_SOURCES, modulePath])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(modulePath),
  });
});

test('rejects a source map that does not list the app', () => {
  expect(checkAndroidSources([]).status).toBe(1);
});
