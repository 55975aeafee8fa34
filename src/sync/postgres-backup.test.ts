import { setTimeout as delay } from 'node:timers/promises';

import { createNodeServices } from '../../dev/node/create-node-services';
import { insertTransaction } from '../../tests/support/records';
import { startPostgresServer } from '../../tests/support/server';
import { startDevice, stopDevices } from '../../tests/support/sync';
import { createTestEmail } from '../../tests/support/test-email';

/** Shorter than the periodic sync's interval. The sync benchmark measures the actual delay. */
const TIMEOUT_MS = 20_000;
let server;

beforeAll(async () => {
  server = await startPostgresServer();
});

afterAll(async () => {
  await stopDevices();
  await server?.close();
});

test('a load saved offline reaches PostgreSQL on coming online, before the periodic sync', async () => {
  const device = await startDevice({ ...createNodeServices(), apiUrl: server.url });
  const { network } = device.services;
  network.transport = fetch;
  await device.signIn(createTestEmail());
  network.setOnline(false);
  const { id, farmId } = await device.write(insertTransaction);
  const listStoredLoads = () => server.store.listRecords(farmId, 'transactions');
  expect(await listStoredLoads()).toEqual([]);

  network.setOnline(true);
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while ((await listStoredLoads()).length === 0 && Date.now() < deadlineMs) await delay(10);

  expect(await listStoredLoads()).toMatchObject([{ id, weightLb: 28_000 }]);
});
