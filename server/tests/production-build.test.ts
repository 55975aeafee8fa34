import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { delay } from 'es-toolkit';
import { Client } from 'pg';

import { createStandInIdToken, createStandInReceipt, TEST_LOGINS } from '../../dev/test-logins';
import { startPostgresServer, startServerInstance } from '../../tests/support/server';
import { createAppStoreSigner } from '../../tests/support/server-app-store';
import { createOwner, pullEntity } from '../../tests/support/server-clients';
import { buildProductionServer, startProductionServer } from '../../tests/support/server-process';
import { buildTransaction } from '../../tests/support/server-records';

const SESSION_SECRET = 'a production secret of at least 32 characters';

let directory, devServer, production, settings, devUser;

beforeAll(async () => {
  devServer = await startPostgresServer();
  devUser = await createOwner(devServer);
  directory = buildProductionServer();
  mkdirSync(path.join(directory, 'web'));
  writeFileSync(path.join(directory, 'web/index.html'), 'Cartload');
  writeFileSync(path.join(directory, 'root.cer'), createAppStoreSigner().rootCertificate);
  settings = {
    DATABASE_URL: devServer.databaseUrl,
    SESSION_SECRET,
    GOOGLE_CLIENT_IDS: 'ios-client,web-client',
    APP_STORE_BUNDLE_ID: 'com.cartload.app',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ROOT_CERTIFICATES: 'root.cer',
  };
  production = await startProductionServer(directory, settings);
});

afterAll(async () => {
  await production?.stop();
  await devServer?.close();
  if (directory) rmSync(directory, { recursive: true });
});

function postJson(url, body, headers) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Also returns when request settles, so that a request which never blocks cannot hang the test. */
async function waitForBlockedQuery(request) {
  let isSettled = false;
  void Promise.allSettled([request]).then(() => (isSettled = true));
  const client = new Client(devServer.databaseUrl);
  await client.connect();
  const query = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  while (!isSettled && (await client.query(query)).rowCount === 0) await delay(10);
  await client.end();
}

function runBuiltScript(scriptArguments, env) {
  return spawnSync(process.execPath, scriptArguments, { cwd: directory, env, encoding: 'utf8' });
}

test('passes its health check outside the checkout', async () => {
  expect((await fetch(`${production.url}/health`)).status).toBe(200);
});

test('serves the web export beside it', async () => {
  expect(await (await fetch(production.url)).text()).toBe('Cartload');
});

test('contains no module from dev/', () => {
  const { sources } = JSON.parse(readFileSync(path.join(directory, 'server/main.js.map'), 'utf8'));
  const sourcePaths = sources.map((source) => path.resolve(directory, 'server', source));
  expect(sourcePaths).toContain(path.join(__dirname, '../src/main.ts'));
  expect(sourcePaths.filter((sourcePath) => sourcePath.startsWith(path.join(__dirname, '../../dev/')))).toEqual([]);
});

test.each(Object.values(TEST_LOGINS))('rejects the test login $email', async ({ email }) => {
  const body = { idToken: createStandInIdToken(email), deviceId: 'tablet', deviceName: 'iPad', clientType: 'phone' };
  expect((await postJson(`${production.url}/auth/google`, body)).status).toBe(401);
});

test("rejects the dev server's session token", async () => {
  const headers = { authorization: `Bearer ${devUser.sessionToken}` };
  expect((await fetch(`${production.url}/me`, { headers })).status).toBe(401);
});

test('rejects a stand-in receipt', async () => {
  const signedPayload = createStandInReceipt(devUser.account.farmId, 3);
  expect((await postJson(`${production.url}/billing/app-store-notifications`, { signedPayload })).status).toBe(422);
});

test('allows no other origin', async () => {
  const response = await fetch(`${production.url}/health`, { headers: { origin: 'http://127.0.0.1:8081' } });
  expect(response.headers.get('access-control-allow-origin')).toBeNull();
});

test('refuses to start without its settings, and names each one', () => {
  const { status, stderr } = runBuiltScript(['server/main.js'], {});
  expect(status).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL: must be set\s+SESSION_SECRET: must be set\s+GOOGLE_CLIENT_IDS: must be set/);
});

test('the administration command grants licenses', async () => {
  const { status } = runBuiltScript(
    ['server/admin.js', 'grant-licenses', devUser.account.email, '3', '2099-11-30'],
    settings,
  );
  expect(status).toBe(0);
  expect((await devUser.callRoute('getAccount')).entitlement.licenseCount).toBe(3);
});

test('finishes a push in progress before it exits on SIGTERM', async () => {
  const instance = await startProductionServer(directory, settings);
  const signInServer = await startServerInstance(devServer.databaseUrl, { sessionSecret: SESSION_SECRET });
  const owner = await createOwner(signInServer);
  const { farmId } = owner.account;
  const records = { transactions: [buildTransaction(owner)] };

  // The push waits for the farm's lock, which is released only after the signal.
  const pending = await devServer.store.runTransaction([farmId], async () => {
    const push = postJson(
      `${instance.url}/sync/push`,
      { farmId, records },
      { authorization: `Bearer ${owner.sessionToken}` },
    );
    await waitForBlockedQuery(push);
    const exit = instance.stop();
    await delay(200);
    return [push, exit];
  });

  expect(await Promise.all(pending)).toMatchObject([{ status: 200 }, 0]);
  expect(await pullEntity(owner, 'transactions').finally(signInServer.close)).toEqual(records.transactions);
});
