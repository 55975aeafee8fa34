import type { RefreshResponse } from '@cartload/domain/api/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { loadCaller } from '../services/access';
import { buildAccount, upsertUser } from '../services/accounts';
import { createSession, endSession, extendSession, REFRESH_TOKEN_LIFETIME_DAYS } from '../services/sessions';
import type { RouteContext } from './route-context';

const COOKIE_NAME = 'cartload_refresh_token';
const COOKIE_OPTIONS = { httpOnly: true, secure: true, sameSite: 'strict', path: '/auth' } as const;
const COOKIE_MAX_AGE_SECONDS = REFRESH_TOKEN_LIFETIME_DAYS * 86_400;

function getRefreshToken(body: { refreshToken?: string }, request: FastifyRequest): string {
  return body.refreshToken ?? request.cookies[COOKIE_NAME] ?? '';
}

export function addAuthRoutes({ addRoute, store, sessionTokens, identityVerifier, salesContact }: RouteContext): void {
  async function issueTokens(reply: FastifyReply, sessionId: string, refreshToken: string): Promise<RefreshResponse> {
    const caller = await loadCaller(store, sessionId);
    if (caller.session.clientType === 'desktop') {
      reply.setCookie(COOKIE_NAME, refreshToken, { ...COOKIE_OPTIONS, maxAge: COOKIE_MAX_AGE_SECONDS });
    }
    return { sessionToken: sessionTokens.signToken(caller.session), account: buildAccount(caller, salesContact) };
  }

  addRoute('signIn', async ({ body: { idToken, ...device }, reply }) => {
    const uid = await upsertUser(store, await identityVerifier.verifyIdToken(idToken));
    const { sessionId, refreshToken } = await createSession(store, uid, device);
    const response = await issueTokens(reply, sessionId, refreshToken);
    return { ...response, refreshToken: device.clientType === 'desktop' ? null : refreshToken };
  });

  addRoute('refreshSession', async ({ body, request, reply }) => {
    const refreshToken = getRefreshToken(body, request);
    return issueTokens(reply, await extendSession(store, refreshToken), refreshToken);
  });

  addRoute('signOut', async ({ body, request, reply }) => {
    await endSession(store, getRefreshToken(body, request));
    reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
  });
}
