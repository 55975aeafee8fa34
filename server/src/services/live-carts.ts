import type { LiveCart, LiveCartsResponse, LiveReading, PendingCartSettings } from '@cartload/domain/api/carts';
import type { Cart } from '@cartload/domain/entities/cart';
import { compareByName } from '@cartload/domain/name-order';
import { pick } from 'es-toolkit';

import type { StoredLiveReading } from '../store/rows';
import type { Store } from '../store/store';
import type { Caller } from './access';
import { listCarts, requireRecordingDevice } from './carts';
import { getCurrentTimestamp } from './clock';
import { requireTeamAccess } from './guards';
import { listPendingSettings } from './remote-settings';

export async function saveLiveReading(
  store: Store,
  caller: Caller,
  cartId: string,
  reading: LiveReading,
): Promise<void> {
  requireTeamAccess(caller);
  await requireRecordingDevice(store, caller, cartId);
  await store.liveReadings.upsertRow({ ...reading, farmId: caller.farmId, cartId, seenAt: getCurrentTimestamp() });
}

function buildLiveCart(cart: Cart, readings: StoredLiveReading[], pendingSettings: PendingCartSettings[]): LiveCart {
  const reading = readings.find(({ cartId }) => cartId === cart.id);
  return {
    id: cart.id,
    name: cart.name,
    lastWeightLb: reading?.weightLb ?? null,
    lastSeenAt: reading?.seenAt ?? null,
    isUnloading: reading?.isUnloading ?? false,
    moisturePct: reading?.moisturePct ?? null,
    fieldId: reading?.fieldId ?? null,
    truckId: reading?.truckId ?? null,
    settings: pick(cart, ['calibrationFactor', 'unloadMode', 'thresholdLb']),
    pendingSettings: pendingSettings.find(({ cartId }) => cartId === cart.id)?.settings ?? null,
  };
}

export async function getLiveCarts(store: Store, caller: Caller): Promise<LiveCartsResponse> {
  const { farmId } = caller;
  requireTeamAccess(caller);
  const [carts, readings, pendingSettings] = await Promise.all([
    listCarts(store, farmId),
    store.liveReadings.listRows({ farmId }),
    listPendingSettings(store, farmId),
  ]);
  return {
    serverTime: getCurrentTimestamp(),
    carts: carts
      .sort((left, right) => compareByName(left, right) || left.id.localeCompare(right.id))
      .map((cart) => buildLiveCart(cart, readings, pendingSettings)),
  };
}
