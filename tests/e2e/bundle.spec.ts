import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { DESKTOP_SITE_DIRECTORY } from './support/web-exports';

function readExportedFiles(extension: string): string[] {
  return readdirSync(DESKTOP_SITE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(DESKTOP_SITE_DIRECTORY, name), 'utf8'));
}

test('the desktop site bundles no Bluetooth, location or stand-in module', () => {
  const modulePaths: string[] = readExportedFiles('.js.map').flatMap((json) => JSON.parse(json).sources);
  const excludedPattern = /react-native-ble-plx|expo-location|expo-task-manager|expo-secure-store|^\/(dev|modules)\//;
  expect(modulePaths).toContain('/src/services/create-services.web.ts');
  expect(modulePaths.filter((modulePath) => excludedPattern.test(modulePath))).toEqual([]);
});

test('the desktop site does not load the StoreKit module', () => {
  expect(readExportedFiles('.js').some((code) => code.includes('CartloadStoreKit'))).toBe(false);
});
