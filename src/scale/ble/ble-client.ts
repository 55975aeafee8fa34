import type { BleManager, ScanMode } from 'react-native-ble-plx';

/** The part of BleManager that the link uses. */
export type BleClient = Pick<
  BleManager,
  | 'state'
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'isDeviceConnected'
  | 'onDeviceDisconnected'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'monitorCharacteristicForDevice'
>;

// Values of the library's enums, which cannot be imported without loading its native module.
export const BLE_ERROR_CODES = { characteristicNotFound: 404, locationServicesDisabled: 601 };
export const LOW_LATENCY_SCAN_MODE: ScanMode.LowLatency = 2;
