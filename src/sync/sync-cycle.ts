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
    if (await hasPushableRecords(context)) await pushPendingRecords(context).catch(ignoreOutdatedAccountError);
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

/** After the switch, nothing can be uploaded to the current farm. */
async function switchFarmIfUploaded(context: CycleContext): Promise<void> {
  const { api, recorder, sessionManager, signal } = context;
  if (await hasPushableRecords(context)) return;
  // The write that saves these unloads starts another cycle.
  if (recorder.writeStatus.getState().unsavedUnloads.length > 0) throw new Error('unsavedUnloads is not empty');
  await sessionManager.updateAccount(await api.callRoute('switchFarm', { signal }));
}

/** These errors mean that the stored Account is outdated, which the following pull corrects. */
function ignoreOutdatedAccountError(error: unknown): void {
  if (getApiErrorCode(error) !== 'farmMismatch' && !isPlanRequiredError(error)) throw error;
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
