import { errorResponseSchema } from '@cartload/domain/api/errors';
import { formatRequestPath, type RequestParts } from '@cartload/domain/api/request-path';
import { API_ROUTES, type RouteName, type RouteRequest, type RouteResponse } from '@cartload/domain/api/routes';

import type { AccountServices } from '@/services/account-services';

import { ApiError } from './api-error';
import { encodeBody, type EncodedBody } from './request-body';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiRequest<Name extends RouteName> = RouteRequest<Name> & {
  signal?: AbortSignal;
  /** The result of encodeBody for body, from a caller that compresses it ahead of the request. */
  encodedBody?: EncodedBody;
};

export interface HttpClient {
  /** Sends one request. Every failure is an ApiError. */
  sendRequest<Name extends RouteName>(
    routeName: Name,
    request: ApiRequest<Name>,
    sessionToken?: string,
  ): Promise<RouteResponse<Name>>;
  /** Enforces the timeout by the clock, for when Android has paused the timers. */
  abortOverdueRequests(): void;
}

export function createHttpClient(services: Pick<AccountServices, 'apiUrl' | 'fetch'>): HttpClient {
  const deadlinesMs = new Map<AbortController, number>();

  return {
    async sendRequest<Name extends RouteName>(routeName: Name, request: ApiRequest<Name>, sessionToken?: string) {
      const { method, path, response: responseSchema } = API_ROUTES[routeName];
      const parts = request as RequestParts;
      const body = request.encodedBody ?? (parts.body && encodeBody(JSON.stringify(parts.body)));
      const headers = { ...body?.headers, ...(sessionToken && { authorization: `Bearer ${sessionToken}` }) };

      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      deadlinesMs.set(controller, Date.now() + REQUEST_TIMEOUT_MS);
      request.signal?.addEventListener('abort', abortRequest);
      if (request.signal?.aborted) abortRequest();

      try {
        const url = services.apiUrl + formatRequestPath(path, parts);
        const response = await services.fetch(url, { method, headers, body: body?.content, signal: controller.signal });
        const json: unknown = await response.json();
        if (response.ok) return responseSchema.parse(json) as RouteResponse<Name>;
        const { code, message } = errorResponseSchema.parse(json);
        throw new ApiError(code, message);
      } catch (error) {
        if (error instanceof ApiError) throw error;
        throw new ApiError('unreachable', `${method} ${path} received no valid response`, { cause: error });
      } finally {
        clearTimeout(timer);
        deadlinesMs.delete(controller);
        request.signal?.removeEventListener('abort', abortRequest);
      }
    },

    abortOverdueRequests() {
      for (const [controller, deadlineMs] of deadlinesMs) {
        if (Date.now() >= deadlineMs) controller.abort();
      }
    },
  };
}
