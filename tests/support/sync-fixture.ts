import { afterAll, afterEach, beforeAll, beforeEach, jest } from '@jest/globals';
import type { FastifyInstance } from 'fastify';

import { buildDevServer } from '../../dev/server/build-dev-server';
import { createMemoryStore } from '../../dev/server/memory-store';
import { stopDevices } from './sync';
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
