import type { Queries, Store } from '../store/store';
import { loadCaller, type Caller } from './access';
import { ApiError } from './api-error';
import { getCurrentTimestamp } from './clock';
import { requireOwner } from './guards';

function setBackupDevice(queries: Queries, { farmId, session }: Caller): Promise<void> {
  return queries.farmStates.updateRows(
    { farmId },
    { backupDeviceId: session.deviceId, backupDeviceName: session.deviceName },
  );
}

function isNewBackupDevice({ role, access, session, farmState }: Caller): boolean {
  const isOwnerPhone = role === 'owner' && session.clientType === 'phone';
  return isOwnerPhone && access === 'full' && farmState.backupDeviceId !== session.deviceId;
}

/** Keeps backupDeviceId on the owner's most recently synced phone, so that it is already set when Pro lapses. */
export async function trackBackupDevice(store: Store, caller: Caller): Promise<void> {
  if (!isNewBackupDevice(caller)) return;
  // On Pro no access depends on backupDeviceId, so an owner's tablets can alternate without locking the farm.
  if (caller.capabilities.canSyncEveryDevice) return setBackupDevice(store, caller);
  await store.runTransaction([caller.farmId], async (queries) => {
    if (isNewBackupDevice(await loadCaller(queries, caller.session.id))) await setBackupDevice(queries, caller);
  });
}

export async function claimBackupDevice(store: Store, caller: Caller): Promise<void> {
  const { farmId, session } = caller;
  requireOwner(caller);
  if (session.clientType !== 'phone') throw new ApiError('invalidRequest', 'clientType must be phone');

  await store.runTransaction([farmId], async (queries) => {
    const deviceId = (await loadCaller(queries, session.id)).farmState.backupDeviceId;
    if (deviceId !== null && deviceId !== session.deviceId) {
      await queries.displacedDevices.upsertRow({ farmId, deviceId, displacedAt: getCurrentTimestamp() });
    }
    await setBackupDevice(queries, caller);
  });
}

export function switchFarm(store: Store, { session, user }: Caller): Promise<void> {
  return store.sessions.updateRows({ id: session.id }, { farmId: user.currentFarmId });
}

export function reopenOwnFarm(store: Store, { session, user }: Caller): Promise<void> {
  return store.sessions.updateRows({ id: session.id }, { farmId: user.ownFarmId });
}
