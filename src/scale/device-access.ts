import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationPermission } from '@/services/location';
import type { ScaleServices } from '@/services/scale-services';
import type { SettingsPage } from '@/services/system-settings';

import type { BluetoothStatus } from './scale-link';

export interface DeviceAccessState {
  bluetoothStatus: BluetoothStatus;
  locationPermission: LocationPermission;
  /** False when location is turned off for the whole device. */
  isLocationEnabled: boolean;
  /** False when the system refused background execution, so that recording needs Cartload on the screen. */
  canRecordInBackground: boolean;
}

/** What the system currently lets the app use. */
export interface DeviceAccess {
  state: StoreApi<DeviceAccessState>;
  refresh(): Promise<void>;
  /** Shows the system prompt. The caller shows the reason first. */
  requestBluetooth(): Promise<void>;
  /** Shows the system prompt or, when no prompt can help, the settings page. The caller shows the reason first. */
  requestLocation(): Promise<void>;
  openSettings(page?: SettingsPage): Promise<void>;
}

export function createDeviceAccess({ scaleLink, location, systemSettings }: ScaleServices): DeviceAccess {
  const state = createStore<DeviceAccessState>(() => ({
    bluetoothStatus: 'permissionRequired',
    locationPermission: 'undetermined',
    isLocationEnabled: true,
    canRecordInBackground: true,
  }));

  // Serialized, so that a slow earlier read cannot overwrite a later one.
  const refreshMutex = new Mutex();
  const refreshStatus = () => refreshMutex.runExclusive(readStatus);

  async function readStatus(): Promise<void> {
    try {
      const [bluetoothStatus, locationPermission, isLocationEnabled] = await Promise.all([
        scaleLink.getStatus(),
        location.getPermission(),
        location.isEnabled(),
      ]);
      state.setState({ bluetoothStatus, locationPermission, isLocationEnabled });
    } catch (error) {
      console.warn('Reading the Bluetooth and location status failed', error);
    }
  }

  async function requestBluetooth(): Promise<void> {
    await scaleLink.requestPermission();
    await refreshStatus();
  }

  async function requestLocation(): Promise<void> {
    const { locationPermission, isLocationEnabled } = state.getState();
    if (!isLocationEnabled) await systemSettings.openPage('location');
    else if (locationPermission === 'denied') await systemSettings.openPage('app');
    else await location.requestPermission();
    await refreshStatus();
  }

  return {
    state,
    refresh: refreshStatus,
    requestBluetooth,
    requestLocation,
    openSettings: (page = 'app') => systemSettings.openPage(page),
  };
}
