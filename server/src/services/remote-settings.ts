import type { PendingCartSettings, SettingsChange } from '@cartload/domain/api/carts';
import { isNull, omitBy } from 'es-toolkit';

import type { RemoteSettings } from '../store/rows';
import type { Store } from '../store/store';
import type { Caller } from './access';
import { requireCart, requireRecordingDevice } from './carts';
import { getNextVersion } from './clock';
import { requireFarmAccess, requireOwner, requireTeamAccess } from './guards';

const NO_PENDING_SETTINGS = { calibrationFactor: null, unloadMode: null, thresholdLb: null };

function buildPendingSettings(row: RemoteSettings): PendingCartSettings {
  const { cartId, version, calibrationFactor, unloadMode, thresholdLb } = row;
  return {
    cartId,
    version,
    settings: omitBy({ calibrationFactor, unloadMode, thresholdLb }, isNull) as SettingsChange,
  };
}

export async function listPendingSettings(store: Store, farmId: string): Promise<PendingCartSettings[]> {
  const rows = await store.remoteSettings.listRows({ farmId });
  return rows.map(buildPendingSettings).filter(({ settings }) => Object.keys(settings).length > 0);
}

/** Returns the pending changes of the carts that the caller's device records for. */
export async function listDevicePendingSettings(store: Store, caller: Caller): Promise<PendingCartSettings[]> {
  if (caller.deviceCartIds.length === 0) return [];
  const pendingSettings = await listPendingSettings(store, caller.farmId);
  return pendingSettings.filter(({ cartId }) => caller.deviceCartIds.includes(cartId));
}

export async function changeCartSettings(
  store: Store,
  caller: Caller,
  cartId: string,
  change: SettingsChange,
): Promise<PendingCartSettings> {
  const { farmId } = caller;
  requireTeamAccess(caller);
  requireOwner(caller);
  return store.runTransaction([farmId], async (queries) => {
    await requireCart(queries, farmId, cartId);
    const previous = await queries.remoteSettings.findRow({ farmId, cartId });
    const version = getNextVersion(previous?.version ?? 0);
    const row = { ...NO_PENDING_SETTINGS, ...previous, ...change, farmId, cartId, version };
    await queries.remoteSettings.upsertRow(row);
    return buildPendingSettings(row);
  });
}

export async function acknowledgeCartSettings(
  store: Store,
  caller: Caller,
  cartId: string,
  version: number,
): Promise<void> {
  const { farmId } = caller;
  requireFarmAccess(caller);
  await store.runTransaction([farmId], async (queries) => {
    await requireRecordingDevice(queries, caller, cartId);
    await queries.remoteSettings.updateRows({ farmId, cartId, version }, NO_PENDING_SETTINGS);
  });
}
