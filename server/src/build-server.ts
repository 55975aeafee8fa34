import { constants as zlibConstants } from 'node:zlib';

import { MAX_BODY_BYTE_COUNT } from '@cartload/domain/api/sync';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { registerAuthentication } from './http/authentication';
import { handleError } from './http/error-handler';
import { serializeRequest, type LogOptions } from './http/logging';
import { registerRateLimit, registerSecurityHeaders } from './http/protections';
import { createRouter } from './http/router';
import { registerSite } from './http/site';
import { addAccountRoutes } from './routes/account-routes';
import { addAuthRoutes } from './routes/auth-routes';
import { addBillingRoutes } from './routes/billing-routes';
import { addCartRoutes } from './routes/cart-routes';
import { addReportRoutes } from './routes/report-routes';
import type { RouteContext } from './routes/route-context';
import { addSyncRoutes } from './routes/sync-routes';
import { addTeamRoutes } from './routes/team-routes';
import { createSessionTokens } from './services/session-tokens';

export interface ServerOptions extends Omit<RouteContext, 'addRoute' | 'sessionTokens'> {
  /** Signs session tokens. Every instance must have the same one. */
  sessionSecret: string;
  /** The rate limit of one session. */
  requestsPerMinute: number;
  log: LogOptions;
  /** The web export to serve as the desktop site. */
  siteDirectory?: string;
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
}

const REQUEST_TIMEOUT_MS = 60_000;

/** Returns the application, not yet listening. The caller closes options.store. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { ...options.log, serializers: { req: serializeRequest } },
    trustProxy: options.trustedProxies,
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  const sessionTokens = createSessionTokens(options.sessionSecret);

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  // Otherwise a connection whose request finishes during shutdown stays open, and delays the exit.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  registerAuthentication(app, sessionTokens);
  registerSecurityHeaders(app);
  await registerRateLimit(app, options.requestsPerMinute);
  await app.register(cookie);
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
  });

  const context: RouteContext = { ...options, sessionTokens, addRoute: createRouter(app, options.store) };
  context.addRoute('checkHealth', () => options.store.checkConnection());
  addAuthRoutes(context);
  addAccountRoutes(context);
  addSyncRoutes(context);
  addBillingRoutes(context);
  addTeamRoutes(context);
  addCartRoutes(context);
  addReportRoutes(app, context);
  await registerSite(app, options.siteDirectory);
  return app;
}
