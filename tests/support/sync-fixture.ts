import { afterAll, afterEach, beforeAll, beforeEach, jest } from '@jest/globals';
import type { FastifyInstance } from 'fastify';

import { buildDevServer } from '../../dev/server/build-dev-server';
import { createMemoryStore } from '../../dev/server/memory-store';
import { advanceClock, enableFakeClock } from './clock';
import { startSignedInDevice, stopDevices, syncDevices, type TestDevice } from './sync';
import { grantLicenses } from './sync-server';
import { createTestEmail } from './test-email';

/** Registers the hooks of a test file with one in-memory server. Each test gets a new user's email. */
export function setUpSyncFixture() {
  const fixture = { store: createMemoryStore(), app: null as FastifyInstance | null, email: '' };
  beforeAll(async () => {
    fixture.app = await buildDevServer(fixture.store);
  });
  beforeEach(() => {
    fixture.email = createTestEmail();
  });
  afterEach(async () => {
    await stopDevices();
    jest.useRealTimers();
  });
  afterAll(() => fixture.app?.close());
  return fixture;
}

/** Enables the fake clock, and signs two devices in to one farm with Pro. */
export async function startProDevices({ app, email }: { app: FastifyInstance; email: string }) {
  enableFakeClock();
  await grantLicenses(app, email, 1);
  return [await startSignedInDevice(app, email), await startSignedInDevice(app, email)];
}

/** Runs each mutation on its device while that is offline, 1 s apart on the fake clock. Then syncs until all agree. */
export async function writeConcurrently(...writes: [TestDevice, Parameters<TestDevice['write']>[0]][]): Promise<void> {
  for (const [device, mutation] of writes) {
    device.services.network.setOnline(false);
    advanceClock(1000);
    await device.write(mutation);
  }
  for (const [device] of [...writes, ...writes]) {
    device.services.network.setOnline(true);
    await syncDevices(device);
  }
}
