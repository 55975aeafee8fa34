// Which records a device keeps, shows and uploads when its account or farm changes.
import type { Account } from '@cartload/domain/api/account';
import type { ClientType } from '@cartload/domain/plans';

import type { FarmScope } from '@/db/farm-scope';
import { activateFarm, LOCAL_FARM_ID } from '@/db/repositories/active-farm';
import { defineDeviceValue } from '@/db/repositories/device-state';
import { deleteFarmRecords, findOwnedFarmId, switchActiveFarm } from '@/db/repositories/farm-moves';
import { pullCheckpoint, storedLastSyncedAt } from '@/db/repositories/sync-checkpoint';
import { deleteSyncedRecords } from '@/db/repositories/sync-merge';
import { markAllRecordsPending } from '@/db/repositories/sync-outbox';

/** True when the user chose to bring the records into a team. It is stored, because the join's response can be lost. */
export const isRecordMoveRequested = defineDeviceValue<true>('isRecordMoveRequested');

/** Activates account.farmId on a phone, which keeps the records of every account farm that it has used. */
export async function switchPhoneFarm(
  scope: FarmScope,
  deviceId: string,
  previousAccount: Account | null,
  account: Account,
): Promise<void> {
  const isLocalFarm = scope.farmId === LOCAL_FARM_ID;
  const isTeamJoin = previousAccount?.uid === account.uid && account.role === 'member';
  const shouldCopy = isLocalFarm || (isTeamJoin && (await isRecordMoveRequested.get(scope)));
  const recordCopy = { sourceFarmId: scope.farmId, includesSettings: account.role === 'owner' };

  await switchActiveFarm(scope, deviceId, account.farmId, shouldCopy ? recordCopy : null);
  if (isLocalFarm) await deleteFarmRecords(scope, LOCAL_FARM_ID);
  await isRecordMoveRequested.set(scope, null);
}

/** Activates farmId on the desktop site, which keeps no other farm. */
export async function switchDesktopFarm(scope: FarmScope, farmId: string): Promise<void> {
  await deleteFarmRecords(scope, scope.farmId);
  await activateFarm(scope, farmId);
}

/** Turns the phone's copy of the farm that deletedAccount owned into records without an account. */
export async function detachOwnedFarm(scope: FarmScope, deviceId: string, deletedAccount: Account): Promise<void> {
  const sourceFarmId =
    deletedAccount.role === 'owner' ? deletedAccount.farmId : await findOwnedFarmId(scope, deletedAccount.uid);
  const recordCopy = sourceFarmId ? { sourceFarmId, includesSettings: true } : null;
  await switchActiveFarm(scope, deviceId, LOCAL_FARM_ID, recordCopy);
  if (sourceFarmId) await deleteFarmRecords(scope, sourceFarmId);
}

/** Makes the next sync pull every record. A phone also pushes its own, which a restored server may have lost. */
export async function startFullResync(scope: FarmScope, clientType: ClientType): Promise<void> {
  await pullCheckpoint.set(scope, null);
  await storedLastSyncedAt.set(scope, null);
  if (clientType === 'phone') await markAllRecordsPending(scope);
  else await deleteSyncedRecords(scope);
}
