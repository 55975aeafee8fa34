// The real application with stand-in verifiers, on a free loopback port. It starts empty: dev/server/injected-client
// signs users in and sets plans, and dev/server/seed-test-logins adds the demo farms.
import type { FastifyInstance } from 'fastify';

import { buildDevServer } from '../../dev/server/build-dev-server';
import { createMemoryStore } from '../../dev/server/memory-store';
import { openPostgresStore } from '../../dev/server/open-postgres-store';
import type { ServerOptions } from '../../server/src/build-server';
import type { Store } from '../../server/src/store/store';
import { createTestDatabase } from './server-database';

type TestServerOptions = Partial<ServerOptions> & { port?: number };

export interface TestServer {
  app: FastifyInstance;
  store: Store;
  url: string;
  close(): Promise<void>;
}

async function startServer(store: Store, { port = 0, ...options }: TestServerOptions = {}): Promise<TestServer> {
  const app = await buildDevServer(store, options);
  return {
    app,
    store,
    url: await app.listen({ host: '127.0.0.1', port }),
    async close() {
      await app.close();
      await store.close();
    },
  };
}

export function startMemoryServer(options?: TestServerOptions): Promise<TestServer> {
  return startServer(createMemoryStore(), options);
}

/** Starts one of any number of instances on the database at databaseUrl, which outlives it. */
export async function startServerInstance(databaseUrl: string, options?: TestServerOptions): Promise<TestServer> {
  return startServer(await openPostgresStore(databaseUrl), options);
}

/** Starts a server on a new database, which `close` drops. */
export async function startPostgresServer(options?: TestServerOptions): Promise<TestServer & { databaseUrl: string }> {
  const database = await createTestDatabase();
  const server = await startServerInstance(database.url, options);
  return {
    ...server,
    databaseUrl: database.url,
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
