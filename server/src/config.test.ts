import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseConfig, serverConfigSchema } from './config';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/cartload',
  SESSION_SECRET: 's'.repeat(32),
  GOOGLE_CLIENT_IDS: 'ios',
};
const parseSettings = (settings) => parseConfig(serverConfigSchema, { ...REQUIRED, ...settings });

test('reads a list with spaces and a trailing comma', () => {
  expect(parseSettings({ GOOGLE_CLIENT_IDS: 'ios, web,' }).GOOGLE_CLIENT_IDS).toEqual(['ios', 'web']);
});

test('treats an empty variable as unset', () => {
  expect(parseSettings({ PORT: '' }).PORT).toBe(8787);
});

test.each([
  ['SESSION_SECRET', 'short'],
  ['DATABASE_URL', 'mysql://localhost/cartload'],
  ['GOOGLE_CLIENT_IDS', ','],
  ['PORT', 'http'],
  ['APP_STORE_BUNDLE_ID', 'com.cartload.app'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(name);
});

test.each(Object.keys(serverConfigSchema.shape))('.env.example lists %s', (name) => {
  expect(readFileSync(path.join(__dirname, '../../.env.example'), 'utf8')).toContain(`${name}=`);
});
