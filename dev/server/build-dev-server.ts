import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerOptions } from '../../server/src/build-server';
import type { Store } from '../../server/src/store/store';
import { createStandInIdentityVerifier, createStandInReceiptVerifier } from './stand-in-verifiers';

export const DEV_SESSION_SECRET = 'the session secret of the dev server';

/** Returns the production application with stand-in verifiers. */
export async function buildDevServer(store: Store, overrides: Partial<ServerOptions> = {}): Promise<FastifyInstance> {
  const app = await buildServer({
    store,
    identityVerifier: createStandInIdentityVerifier(),
    receiptVerifier: createStandInReceiptVerifier(),
    sessionSecret: DEV_SESSION_SECRET,
    salesContact: 'sales@example.com',
    // Simulations send a day's requests within a minute.
    requestsPerMinute: 1_000_000,
    log: { level: 'warn' },
    ...overrides,
  });

  // Metro serves the browser preview from another port of the same host.
  await app.register(cors, {
    delegator(request, callback) {
      const isSameHost = URL.parse(request.headers.origin ?? '')?.hostname === request.hostname;
      callback(null, { origin: isSameHost, credentials: true, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
    },
  });
  return app;
}
