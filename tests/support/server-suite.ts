import { afterAll, afterEach, beforeAll, describe, jest } from '@jest/globals';

import { startMemoryServer, startPostgresServer, type TestServer } from './server';

const SERVER_STARTERS = { 'in memory': startMemoryServer, 'on PostgreSQL': startPostgresServer };

/** Declares the tests of declareTests once per store. They share one server, which is set before the first test. */
export function describeOnBothStores(
  title: string,
  declareTests: (server: TestServer) => void,
  options?: Parameters<typeof startMemoryServer>[0],
): void {
  for (const [storeName, startServer] of Object.entries(SERVER_STARTERS)) {
    describe(`${title} ${storeName}`, () => {
      const server = { close: async () => {} } as TestServer;
      beforeAll(async () => void Object.assign(server, await startServer(options)));
      afterEach(() => void jest.useRealTimers());
      afterAll(() => server.close());
      declareTests(server);
    });
  }
}
