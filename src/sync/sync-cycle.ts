import { canReadFarm } from '@cartload/domain/api/account';

import { listConflictingLoadIds, repairLoad } from '@/db/repositories/split-conflicts';
import { addedCartIds, renameDuplicateCarts } from '@/db/repositories/sync-carts';
import { pullCheckpoint, storedLastSyncedAt } from '@/db/repositories/sync-checkpoint';

import { isRecordMoveRequested } from './account-farm';
import { getApiErrorCode, isPlanRequiredError } from './api-error';
import { requireAccount, type CycleContext } from './cycle-context';
import { createPagePuller } from './pull';
import { hasPushableRecords, pushPendingRecords } from './push';

/**
 * Pushes and pulls until the device and the server agree. A push precedes every page, so a new unload is backed up
 * during a long restore. The cycle can be aborted at any request without losing a record.
 */
export async function runSyncCycle(context: CycleContext): Promise<void> {
  const { database } = context;
  const pullPage = createPagePuller(context);
  const isFarmChangePending = () => requireAccount(context).device.nextFarmId !== null;

  // Only a device with a cursor can skip downloading the records that it pushes.
  if (!(await database.read(pullCheckpoint.get))) await pullPage();

  let hasMorePages: boolean;
  do {
    if (await hasPushableRecords(context)) {
      await pushPendingRecords(context).catch((error: unknown) => handlePushError(context, error));
    }
    if (isFarmChangePending()) await switchFarmIfUploaded(context);
    hasMorePages = await pullPage();
    if (!hasMorePages) {
      await resolveCartNames(context);
      await repairSplitLoads(context);
    }
  } while (hasMorePages || isFarmChangePending() || (await hasPushableRecords(context)));

  await database.write(async (connection) => {
    // No change of farm is pending, so a join whose response was lost did not succeed.
    await isRecordMoveRequested.set(connection, null);
    if (canReadFarm(requireAccount(context).device)) await storedLastSyncedAt.set(connection, new Date().toISOString());
  });
}

/** Only the active farm is backed up, so its last records must be uploaded first. */
async function switchFarmIfUploaded(context: CycleContext): Promise<void> {
  const { api, recorder, sessionManager, signal } = context;
  if (await hasPushableRecords(context)) return;
  // The write that saves these unloads starts another cycle.
  if (recorder.writeStatus.getState().unsavedUnloads.length > 0) throw new Error('unsavedUnloads is not empty');
  const account = await api.callRoute('switchFarm', { signal });
  if (isOwnFarm(context) && (await hasPushableRecords(context))) await api.callRoute('reopenOwnFarm', { signal });
  else await sessionManager.updateAccount(account);
}

function isOwnFarm(context: CycleContext): boolean {
  return requireAccount(context).role === 'owner';
}

/** Rethrows error unless it means that the stored Account is outdated, which the following pull corrects. */
async function handlePushError(context: CycleContext, error: unknown): Promise<void> {
  const isSwitchResponseLost = getApiErrorCode(error) === 'farmMismatch';
  if (!isSwitchResponseLost && !isPlanRequiredError(error)) throw error;
  if (isSwitchResponseLost && isOwnFarm(context)) {
    await context.api.callRoute('reopenOwnFarm', { signal: context.signal });
  }
}

async function resolveCartNames(context: CycleContext): Promise<void> {
  if (canReadFarm(requireAccount(context).device) && (await context.database.read(addedCartIds.get))) {
    await context.farmData.write(renameDuplicateCarts, 'sync');
  }
}

async function repairSplitLoads(context: CycleContext): Promise<void> {
  if (requireAccount(context).device.access !== 'full') return;
  const loadIds = await context.farmData.read(listConflictingLoadIds);
  if (loadIds.length === 0) return;
  await context.farmData.write(async (scope) => {
    for (const loadId of loadIds) await repairLoad(scope, loadId);
  }, 'sync');
}
