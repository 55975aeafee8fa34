import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, type Permission } from 'react-native';

import type { BluetoothPermission } from '@/scale/ble/ble-scale-link';

const ANDROID_12_API_LEVEL = 31;
const IOS_REQUESTED_KEY = 'cartload.bluetoothRequested';

export function createAndroidBluetoothPermission(apiLevel: number): BluetoothPermission {
  const permissions: Permission[] =
    apiLevel >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  let wasRequested = false;

  return {
    async getStatus() {
      const grants = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
      if (grants.every(Boolean)) return 'granted';
      return wasRequested ? 'permissionDenied' : 'permissionRequired';
    },
    async request() {
      await PermissionsAndroid.requestMultiple(permissions);
      wasRequested = true;
    },
  };
}

/**
 * iOS prompts when the first BleManager is created, and reports a refusal as the state Unauthorized. `granted`
 * therefore means only that the user has read the reason and the manager may be created.
 */
export const iosBluetoothPermission: BluetoothPermission = {
  getStatus: async () => ((await AsyncStorage.getItem(IOS_REQUESTED_KEY)) ? 'granted' : 'permissionRequired'),
  request: () => AsyncStorage.setItem(IOS_REQUESTED_KEY, 'true'),
};
