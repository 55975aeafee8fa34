import { afterAll, afterEach, beforeAll, beforeEach, jest } from '@jest/globals';
import type { FastifyInstance } from 'fastify';

import { buildDevServer } from '../../dev/server/build-dev-server';
import { createMemoryStore } from '../../dev/server/memory-store';
import { advanceClock } from './clock';
import { stopDevices, syncDevices, type TestDevice } from './sync';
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
