import type { Selection } from '@cartload/domain/entities/lists';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FarmData } from '@/db/farm-data';
import { updateCartSetup } from '@/db/repositories/carts';
import { getRecord } from '@/db/repositories/records';
import { getCurrentSelection, type Preferences } from '@/lib/preferences';
import type { ScaleConnectionState } from '@/scale/scale-events';

import { getCartBinding, type CartBinding } from './cart-binding';
import type { DetectionSettings } from './detection/scale-event-detector';
import { DEFAULT_DETECTION_SETTINGS } from './scale-reader';

export interface SetupSources {
  deviceId: string;
  farmData: FarmData;
  preferences: StoreApi<Preferences>;
  scale: { state: StoreApi<ScaleConnectionState> };
}

/** Everything outside the samples that decides how a weight is displayed and recorded. */
export interface RecordingSetup {
  farmId: string;
  scaleDeviceId: string | null;
  binding: CartBinding;
  settings: DetectionSettings;
  selection: Selection;
}

/** Derives the setup when one of its sources changes, so that a sample does not have to. */
export function trackRecordingSetup({ deviceId, farmData, preferences, scale }: SetupSources) {
  /** The tare of a device that does not record. It must not change the display in the cab. */
  let localTare: { scaleDeviceId: string | null; rawLb: number } | null = null;

  function deriveSetup(): RecordingSetup {
    const catalog = farmData.catalog.getState();
    const { pairing } = scale.state.getState();
    const scaleDeviceId = pairing?.scaleDeviceId ?? null;
    const binding = getCartBinding(catalog.carts, pairing, deviceId);
    let settings: DetectionSettings = binding.cart ?? DEFAULT_DETECTION_SETTINGS;
    if (binding.role !== 'record' && localTare?.scaleDeviceId === scaleDeviceId) {
      settings = { ...settings, tareOffsetLb: localTare.rawLb * settings.calibrationFactor };
    }
    const selection = getCurrentSelection(preferences.getState(), catalog);
    return { farmId: catalog.farm.id, scaleDeviceId, binding, settings, selection };
  }

  const store = createStore(deriveSetup);
  const refreshSetup = () => store.setState(deriveSetup(), true);
  const unsubscribers = [farmData.catalog, preferences, scale.state].map((source) => source.subscribe(refreshSetup));

  return {
    store,

    /** Makes rawLb display as 0. */
    async saveTare(rawLb: number): Promise<void> {
      const { binding, scaleDeviceId } = store.getState();
      if (binding.role !== 'record') {
        localTare = { scaleDeviceId, rawLb };
        refreshSetup();
        return;
      }
      await farmData.write(async (scope) => {
        const { id, calibrationFactor } = await getRecord(scope, 'carts', binding.cart.id);
        await updateCartSetup(scope, id, { tareOffsetLb: rawLb * calibrationFactor });
      });
    },

    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
