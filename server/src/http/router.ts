// Connects the routes of the API contract to their handlers.
import {
  API_ROUTES,
  type RouteDefinition,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@cartload/domain/api/routes';
import { isUndefined, omitBy } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { loadCaller, type Caller } from '../services/access';
import type { Store } from '../store/store';

type HandlerInput<Name extends RouteName> = RouteRequest<Name> & {
  request: FastifyRequest;
  reply: FastifyReply;
  caller: (typeof API_ROUTES)[Name] extends { isPublic: true } ? null : Caller;
};

/** Nothing for a route with an empty response. A string is a response that is already serialized. */
type HandlerResult<Name extends RouteName> =
  RouteResponse<Name> extends Record<string, never> ? void : RouteResponse<Name> | string;

export type AddRoute = <Name extends RouteName>(
  name: Name,
  handler: (input: HandlerInput<Name>) => Promise<HandlerResult<Name>>,
) => void;

/** These are called every few seconds, so only their failures are logged. */
const POLLED_ROUTE_NAMES: RouteName[] = ['checkHealth', 'getLiveCarts', 'putLiveReading'];

export function createRouter(app: FastifyInstance, store: Store): AddRoute {
  return (name, handler) => {
    const route: RouteDefinition = API_ROUTES[name];
    app.route({
      method: route.method,
      url: route.path,
      logLevel: POLLED_ROUTE_NAMES.includes(name) ? 'error' : undefined,
      schema: omitBy({ params: route.params, querystring: route.query, body: route.body }, isUndefined),
      // Before the body is read, so that an anonymous request costs no parsing.
      async preParsing(request) {
        if (!route.isPublic) request.caller = await loadCaller(store, request.sessionId);
      },
      async handler(request, reply) {
        const { params, query, body, caller } = request;
        const input: unknown = { params, query, body, caller, request, reply };
        const result = await handler(input as HandlerInput<typeof name>);
        return reply
          .type('application/json')
          .header('cache-control', 'no-store')
          .send(result ?? {});
      },
    });
  };
}
