import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Caller } from '../services/access';
import type { SessionTokens } from '../services/session-tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** From a session token with a valid signature. The session itself may have ended. */
    sessionId: string | null;
    /** Set on the API routes that are not public. */
    caller: Caller | null;
  }
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function registerAuthentication(app: FastifyInstance, sessionTokens: SessionTokens): void {
  app.decorateRequest('sessionId', null);
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    const token = getBearerToken(request);
    if (token) request.sessionId = sessionTokens.verifyToken(token);
  });
}
