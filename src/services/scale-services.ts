import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { BleScaleLink } from '@/scale/ble/ble-scale-link';
import type { ScaleLink } from '@/scale/scale-link';

import type { BackgroundExecution } from './background-execution';
import { createAndroidBluetoothPermission, iosBluetoothPermission } from './bluetooth-permission';
import { deviceBackgroundExecution } from './device-background-execution';
import { deviceLocation } from './device-location';
import type { LocationService } from './location';
import { deviceSystemSettings, type SystemSettings } from './system-settings';

export interface ScaleServices {
  scaleLink: ScaleLink;
  location: LocationService;
  backgroundExecution: BackgroundExecution;
  systemSettings: SystemSettings;
}

function createBleManager(): BleManager {
  // State restoration needs both options. The function has no work, because every launch connects to the paired
  // scale by id, and iOS completes that at once for a restored connection.
  return new BleManager({ restoreStateIdentifier: 'cartload-scale', restoreStateFunction: noop });
}

export function createScaleServices(): ScaleServices {
  return {
    scaleLink: new BleScaleLink({
      createClient: createBleManager,
      platform: Platform.OS === 'android' ? 'android' : 'ios',
      permission:
        Platform.OS === 'android' ? createAndroidBluetoothPermission(Platform.Version) : iosBluetoothPermission,
    }),
    location: deviceLocation,
    backgroundExecution: deviceBackgroundExecution,
    systemSettings: deviceSystemSettings,
  };
}
