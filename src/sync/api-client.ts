import type { RouteName, RouteResponse } from '@cartload/domain/api/routes';
import { noop } from 'es-toolkit';

import { ApiError, getApiErrorCode } from './api-error';
import type { ApiRequest, HttpClient } from './http-client';
import type { SessionManager } from './session-manager';
import type { Tokens, TokenStore } from './token-store';

export interface ApiClient {
  /** Calls a route as the signed-in user, and refreshes the session once after a 401. Rejects with an ApiError. */
  callRoute<Name extends RouteName>(routeName: Name, request: ApiRequest<Name>): Promise<RouteResponse<Name>>;
}

export function createApiClient(http: HttpClient, tokenStore: TokenStore, sessionManager: SessionManager): ApiClient {
  /** Requests that fail with the same tokens share one refresh. */
  const refreshes = new WeakMap<Tokens, Promise<string>>();

  async function requireTokens(): Promise<Tokens> {
    if (!sessionManager.getAccount()) throw new ApiError('unauthenticated', 'No user is signed in');
    const tokens = await tokenStore.getTokens().catch((error: unknown) => {
      throw new ApiError('unreachable', 'Reading the tokens from secure storage failed', { cause: error });
    });
    if (tokens) return tokens;
    // A device restored from an operating system backup has the database but not the tokens.
    await sessionManager.expireSession();
    throw new ApiError('unauthenticated', 'Secure storage holds no tokens');
  }

  async function refreshSession(tokens: Tokens): Promise<string> {
    const { refreshToken } = tokens;
    const isCurrentSession = async () => (await tokenStore.getTokens()) === tokens;
    try {
      const { sessionToken } = await http.sendRequest('refreshSession', { body: { refreshToken } });
      // A sessionToken that is not stored only costs another refresh after a restart.
      if (await isCurrentSession()) await tokenStore.setTokens({ sessionToken, refreshToken }).catch(noop);
      return sessionToken;
    } catch (error) {
      refreshes.delete(tokens);
      if (getApiErrorCode(error) === 'unauthenticated' && (await isCurrentSession())) {
        await sessionManager.expireSession();
      }
      throw error;
    }
  }

  return {
    async callRoute(routeName, request) {
      const tokens = await requireTokens();
      try {
        if (tokens.sessionToken) return await http.sendRequest(routeName, request, tokens.sessionToken);
      } catch (error) {
        if (getApiErrorCode(error) !== 'unauthenticated') throw error;
      }
      if (!refreshes.has(tokens)) refreshes.set(tokens, refreshSession(tokens));
      return http.sendRequest(routeName, request, await refreshes.get(tokens));
    },
  };
}
