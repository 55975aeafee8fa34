import type { Account } from '@cartload/domain/api/account';
import { createDefaultCrops } from '@cartload/domain/default-crops';
import { OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';
import { createDefaultFarm } from '@cartload/domain/entities/farm';
import { v5 as createNameBasedUuid } from 'uuid';

import type { Queries, Store } from '../store/store';
import type { Identity } from '../verifiers/verifiers';
import { listCurrentMemberships, type Caller } from './access';
import { getCurrentTimestamp, getNextVersion } from './clock';
import { requireNoOtherMembers } from './guards';
import { openRecordWriter } from './sync/record-writer';

/** Changing it would detach every existing user from their account. */
const USER_ID_NAMESPACE = '6f1c2b0e-8a4d-4c57-9e3b-52d7a90c41f8';

const FARM_TABLE_NAMES = [
  'farmStates',
  'memberships',
  'displacedDevices',
  'licenseGrants',
  'invites',
  'exportKeys',
  'liveReadings',
  'remoteSettings',
] as const;

export function buildAccount(caller: Caller, salesContact: string | null): Account {
  const { user, farmId, farmState, role, entitlement, access, accessEndedAt } = caller;
  const hasBackupDevice = role === 'owner' && !caller.capabilities.canSyncEveryDevice;
  const nextFarmId = user.currentFarmId === farmId ? null : user.currentFarmId;
  return {
    uid: user.uid,
    displayName: user.displayName,
    email: user.email,
    farmId,
    role,
    memberCount: listCurrentMemberships(caller.memberships).length,
    entitlement,
    syncEpoch: farmState.syncEpoch,
    device: { access, accessEndedAt, nextFarmId, cartIds: caller.deviceCartIds },
    backupDeviceName: hasBackupDevice ? farmState.backupDeviceName : null,
    salesContact,
  };
}

async function createFarm(queries: Queries, farmId: string, uid: string): Promise<void> {
  await queries.farmStates.insertRow({
    farmId,
    syncEpoch: getNextVersion(0),
    lastServerUpdatedAt: OLDEST_TIMESTAMP,
    backupDeviceId: null,
    backupDeviceName: null,
  });
  await queries.memberships.insertRow({ farmId, uid, role: 'owner', joinedAt: getCurrentTimestamp(), endedAt: null });
  const writer = openRecordWriter(queries, farmId, OLDEST_TIMESTAMP);
  await writer.writeRecords('farms', [createDefaultFarm(farmId, uid)]);
  await writer.writeRecords('crops', createDefaultCrops(farmId));
}

/**
 * Creates the user and their farm, or updates the profile, and returns uid. Both ids are derived from the Google
 * subject, so a farm that is missing from a restored backup gets the id that its devices and receipts still hold.
 */
export async function upsertUser(store: Store, identity: Identity): Promise<string> {
  const uid = createNameBasedUuid(identity.subject, USER_ID_NAMESPACE);
  const farmId = createNameBasedUuid('farm', uid);
  const profile = { email: identity.email.toLowerCase(), displayName: identity.displayName };

  await store.runTransaction([farmId], async (queries) => {
    const isNewUser = await queries.users.insertRow({
      ...profile,
      uid,
      ownFarmId: farmId,
      currentFarmId: farmId,
      joinAttemptCount: 0,
      joinWindowStartedAt: OLDEST_TIMESTAMP,
    });
    if (isNewUser) await createFarm(queries, farmId, uid);
    else await queries.users.updateRows({ uid }, profile);
  });
  return uid;
}

/** The records that the user made for a team stay with that team. */
export function deleteAccount(store: Store, { user }: Caller): Promise<void> {
  const { uid, ownFarmId: farmId } = user;
  return store.runTransaction([farmId], async (queries) => {
    await requireNoOtherMembers(queries, farmId);
    await queries.sessions.deleteRows({ uid });
    await queries.memberships.deleteRows({ uid });
    await queries.users.deleteRows({ uid });

    // Former members' devices that have not switched farm yet stay signed in.
    for (const session of await queries.sessions.listRows({ farmId })) {
      const formerMember = await queries.users.findRow({ uid: session.uid });
      if (formerMember) await queries.sessions.updateRows({ id: session.id }, { farmId: formerMember.currentFarmId });
    }
    await queries.deleteRecords(farmId);
    for (const tableName of FARM_TABLE_NAMES) await queries[tableName].deleteRows({ farmId });
  });
}
