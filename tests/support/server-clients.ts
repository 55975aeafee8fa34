import type { SignInRequest } from '@cartload/domain/api/auth';
import type { PullResponse, PushRequest } from '@cartload/domain/api/sync';
import type { SyncedRecord } from '@cartload/domain/entities/common';
import type { EntityName } from '@cartload/domain/entities/registry';

import { addTeamMember, setLicenseCount, signInClient, type InjectedClient } from '../../dev/server/injected-client';
import type { TestServer } from './server';
import { createTestEmail } from './test-email';

type Device = Partial<SignInRequest>;

/** Signs in the owner of a new farm, which is on the free plan when licenseCount is 0. */
export async function createOwner(server: TestServer, licenseCount = 0, device?: Device): Promise<InjectedClient> {
  const owner = await signInClient(server.app, createTestEmail(), device);
  if (licenseCount > 0) owner.account = await setLicenseCount(owner, licenseCount);
  return owner;
}

/** Signs in the user of client on another device. */
export function addDevice(server: TestServer, client: InjectedClient, device?: Device): Promise<InjectedClient> {
  return signInClient(server.app, client.account.email, device);
}

export async function createMember(server: TestServer, owner: InjectedClient): Promise<InjectedClient> {
  const member = await createOwner(server);
  await addTeamMember(owner, member);
  return member;
}

/** Creates a farm with three licenses, of which two are in use. */
export async function createTeam(server: TestServer) {
  const owner = await createOwner(server, 3);
  return { owner, member: await createMember(server, owner) };
}

export function pushBatch(client: InjectedClient, records: PushRequest['records']) {
  return client.callRoute('pushRecords', { body: { farmId: client.account.farmId, records } });
}

export function pullPage(client: InjectedClient, since?: string): Promise<PullResponse> {
  return client.callRoute('pullRecords', { query: since ? { since } : {} });
}

export async function pullAllPages(client: InjectedClient, since?: string): Promise<PullResponse[]> {
  const page = await pullPage(client, since);
  return page.hasMore ? [page, ...(await pullAllPages(client, page.cursor))] : [page];
}

export async function pullEntity(client: InjectedClient, entityName: EntityName): Promise<SyncedRecord[]> {
  return (await pullAllPages(client)).flatMap<SyncedRecord>((page) => page.records[entityName] ?? []);
}
