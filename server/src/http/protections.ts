import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** A mobile carrier puts many devices behind one address, and they may all refresh their sessions at once. */
const ADDRESS_LIMIT_MULTIPLIER = 5;

/** The middleware is built once here; Fastify's helmet plugin would build it for every request. */
export function registerSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // The desktop site runs SQLite as WebAssembly in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // React Native for Web inserts its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        // Every request goes to the page's own origin, so there is none to upgrade.
        upgradeInsecureRequests: null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}

/** Requests are counted per session, and per address only when they have no valid session token. */
export async function registerRateLimit(app: FastifyInstance, requestsPerMinute: number): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: (request) => request.sessionId ?? request.ip,
    max: (request) => requestsPerMinute * (request.sessionId ? 1 : ADDRESS_LIMIT_MULTIPLIER),
  });
}
