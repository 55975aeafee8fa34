// Applies the owner's remote change to this device's cart, between unloads and once per version.
import type { PendingCartSettings, SettingsChange } from '@cartload/domain/api/carts';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FarmData } from '@/db/farm-data';
import { saveRemoteSettings } from '@/db/repositories/calibrations';
import { findDeviceCart } from '@/db/repositories/carts';
import { defineDeviceValue } from '@/db/repositories/device-state';
import type { Recorder } from '@/recording/recorder';

import type { ApiClient } from '../api-client';
import type { SyncEngine } from '../sync-engine';

export interface RemoteSettingsState {
  /** Received but not applied yet. */
  pendingSettings: SettingsChange | null;
  /** Applied, until the operator dismisses the notice. */
  appliedSettings: SettingsChange | null;
}

interface RemoteSettingsDependencies {
  deviceId: string;
  farmData: FarmData;
  recorder: Pick<Recorder, 'live'>;
  api: ApiClient;
  sync: Pick<SyncEngine, 'status' | 'syncNow'>;
}

const storedAppliedChange = defineDeviceValue<PendingCartSettings>('appliedRemoteChange');

export async function startRemoteSettings({
  deviceId,
  farmData,
  recorder,
  api,
  sync,
}: RemoteSettingsDependencies): Promise<{ state: StoreApi<RemoteSettingsState>; stop(): void }> {
  const state = createStore<RemoteSettingsState>(() => ({ pendingSettings: null, appliedSettings: null }));
  let appliedChange = await farmData.read(storedAppliedChange.get);
  let isProcessing = false;
  let isStopped = false;

  const canApply = () => !isStopped && !recorder.live.getState().isUnloadInProgress;

  function findChange(): PendingCartSettings | undefined {
    const cart = findDeviceCart(farmData.catalog.getState().carts, deviceId);
    return sync.status.getState().pendingCartSettings.find(({ cartId }) => cartId === cart?.id);
  }

  /** A server that was restored from a backup can repeat an earlier version. */
  function hasAppliedChange({ cartId, version }: PendingCartSettings): boolean {
    return cartId === appliedChange?.cartId && version <= appliedChange.version;
  }

  async function applyChange(change: PendingCartSettings): Promise<boolean> {
    if (hasAppliedChange(change)) return true;
    const isApplied = await farmData.write(async (scope) => {
      // An unload can start while this write waits for the lock.
      if (!canApply()) return false;
      await saveRemoteSettings(scope, change.cartId, change.settings);
      await storedAppliedChange.set(scope, change);
      return true;
    });
    if (!isApplied) return false;

    appliedChange = change;
    const appliedSettings = { ...state.getState().appliedSettings, ...change.settings };
    state.setState({ pendingSettings: null, appliedSettings });
    return true;
  }

  async function processChange(change: PendingCartSettings): Promise<void> {
    // The cart is pushed before the acknowledgement, so Team never shows the previous values as current.
    if (!(await applyChange(change)) || !(await sync.syncNow())) return;
    await api.callRoute('acknowledgeCartSettings', {
      params: { id: change.cartId },
      body: { version: change.version },
    });
    await sync.syncNow();
  }

  function checkForChange(): void {
    const change = findChange();
    const isApplied = change !== undefined && hasAppliedChange(change);
    state.setState({ pendingSettings: change && !isApplied ? change.settings : null });
    if (!change || isProcessing || !canApply()) return;
    if (isApplied && sync.status.getState().failure) return;

    isProcessing = true;
    // After a failure the server repeats the change in the next pull.
    void processChange(change)
      .catch(noop)
      .finally(() => {
        isProcessing = false;
      });
  }

  const unsubscribers = [
    sync.status.subscribe(checkForChange),
    recorder.live.subscribe((live, previousLive) => {
      if (previousLive.isUnloadInProgress && !live.isUnloadInProgress) checkForChange();
    }),
  ];

  return {
    state,
    stop() {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
