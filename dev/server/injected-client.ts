// Calls the API of a server in this process without a socket, for seeding and tests.
import { randomUUID } from 'node:crypto';

import type { Account } from '@cartload/domain/api/account';
import type { SignInRequest, SignInResponse } from '@cartload/domain/api/auth';
import { errorResponseSchema } from '@cartload/domain/api/errors';
import { formatRequestPath, type RequestParts } from '@cartload/domain/api/request-path';
import {
  API_ROUTES,
  type RouteDefinition,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@cartload/domain/api/routes';
import { MAX_BATCH_RECORD_COUNT, type RecordBatch } from '@cartload/domain/api/sync';
import { chunk } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

import { createStandInIdToken, createStandInReceipt } from '../test-logins';

type CallRoute = <Name extends RouteName>(name: Name, request?: RouteRequest<Name>) => Promise<RouteResponse<Name>>;

export interface InjectedClient extends SignInResponse {
  deviceId: string;
  callRoute: CallRoute;
}

/** The returned function rejects with an error that has the response's code and statusCode. */
export function createRouteCaller(app: FastifyInstance, sessionToken?: string): CallRoute {
  return async (name, request) => {
    const route: RouteDefinition = API_ROUTES[name];
    const parts = (request ?? {}) as RequestParts;
    const response = await app.inject({
      method: route.method,
      url: formatRequestPath(route.path, parts),
      headers: sessionToken ? { authorization: `Bearer ${sessionToken}` } : {},
      body: parts.body,
    });
    if (response.statusCode === 200) return route.response.parse(response.json()) as RouteResponse<typeof name>;
    const { code, message } = errorResponseSchema.parse(response.json());
    throw Object.assign(new Error(`${name} failed with ${code}: ${message}`), {
      code,
      statusCode: response.statusCode,
    });
  };
}

/** Signs in as email, by default on a new phone. */
export async function signInClient(
  app: FastifyInstance,
  email: string,
  device: Partial<SignInRequest> = {},
): Promise<InjectedClient> {
  const idToken = createStandInIdToken(email);
  const body: SignInRequest = { idToken, deviceId: randomUUID(), deviceName: 'iPad', clientType: 'phone', ...device };
  const response = await createRouteCaller(app)('signIn', { body });
  return { ...response, deviceId: body.deviceId, callRoute: createRouteCaller(app, response.sessionToken) };
}

export function setLicenseCount(client: InjectedClient, licenseCount: number): Promise<Account> {
  const signedTransaction = createStandInReceipt(client.account.farmId, licenseCount);
  return client.callRoute('submitReceipt', { body: { signedTransaction } });
}

/** Makes the user of member join the team of owner, and moves member to that farm. */
export async function addTeamMember(owner: InjectedClient, member: InjectedClient): Promise<void> {
  const { code } = await owner.callRoute('createInvite');
  await member.callRoute('joinTeam', { body: { code } });
  member.account = await member.callRoute('switchFarm');
}

/** Pushes any number of records, and throws when one is rejected. */
export async function pushAllRecords(client: InjectedClient, recordBatch: RecordBatch): Promise<void> {
  for (const [entityName, records] of Object.entries(recordBatch)) {
    for (const page of chunk<unknown>(records, MAX_BATCH_RECORD_COUNT)) {
      const body = { farmId: client.account.farmId, records: { [entityName]: page } };
      const { rejections } = await client.callRoute('pushRecords', { body });
      if (rejections.length > 0) throw new Error(`The server rejected a record: ${JSON.stringify(rejections[0])}`);
    }
  }
}
