import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { FakeBleManager } from '../../tests/support/fake-ble-manager';
import { createAndroidBluetoothPermission } from './bluetooth-permission';
import { createScaleServices } from './scale-services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [taskName, runTask] = defineTask.mock.calls[0];
const POSITION = { lat: 42.1, lon: -93.7 };
const { location, backgroundExecution } = createScaleServices();

function createFix({ ageMs = 0, accuracy = 5 } = {}) {
  return { timestamp: Date.now() - ageMs, coords: { latitude: POSITION.lat, longitude: POSITION.lon, accuracy } };
}

/** Starts getPosition, and returns a mock that receives its result. */
async function requestPosition() {
  const onResult = jest.fn();
  void location.getPosition().then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  return onResult;
}

async function deliverTaskFix(fix) {
  await runTask({ data: { locations: [fix] } });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  BleManager.mockImplementation(() => new FakeBleManager());
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});

describe('getPosition', () => {
  test('resolves to a fresh fix', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createFix());
    expect(await location.getPosition()).toEqual(POSITION);
  });

  test('uses a fix from the background task when the direct request hangs', async () => {
    const onResult = await requestPosition();
    await deliverTaskFix(createFix());
    expect(onResult).toHaveBeenCalledWith(POSITION);
  });

  test.each([
    ['a cached fix', { ageMs: 60_000 }],
    ['an imprecise fix', { accuracy: 1500 }],
  ])('ignores %s and resolves to null after 10 s', async (_name, fixOptions) => {
    const onResult = await requestPosition();
    await deliverTaskFix(createFix(fixOptions));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onResult).toHaveBeenCalledWith(null);
  });

  test('refuses a fix that arrives late while timers are paused', async () => {
    const onResult = await requestPosition();
    jest.setSystemTime(Date.now() + 60_000);
    await deliverTaskFix(createFix());
    expect(onResult).toHaveBeenCalledWith(null);
  });

  test('resolves to null at once when permission is denied', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    expect(await location.getPosition()).toBeNull();
  });
});

test.each([
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'denied'],
])('getPermission reports %j as %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermission()).toBe(expectedPermission);
});

describe('background execution', () => {
  test('starts the defined task as a foreground service that a parked cart does not pause', async () => {
    await backgroundExecution.start();
    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      taskName,
      { foregroundService: expect.any(Object), pausesUpdatesAutomatically: false, distanceInterval: 0 },
    ]);
  });

  test('does not stop a task that is not registered, which would throw', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await backgroundExecution.stop();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('Bluetooth', () => {
  test('a new installation reports permissionRequired without creating BleManager', async () => {
    expect(await createScaleServices().scaleLink.getStatus()).toBe('permissionRequired');
    expect(BleManager).not.toHaveBeenCalled();
  });

  test('the only BleManager gets both state restoration options', async () => {
    const { scaleLink } = createScaleServices();
    PermissionsAndroid.check.mockResolvedValue(true);
    await scaleLink.requestPermission();
    await Promise.all([scaleLink.getStatus(), scaleLink.getStatus()]);
    expect(BleManager.mock.calls).toEqual([
      [{ restoreStateIdentifier: expect.any(String), restoreStateFunction: expect.any(Function) }],
    ]);
  });

  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('Android API level %i requests %j', async (apiLevel, expectedPermissions) => {
    await createAndroidBluetoothPermission(apiLevel).request();
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test('Android reports permissionDenied after a refused request', async () => {
    const permission = createAndroidBluetoothPermission(31);
    await permission.request();
    expect(await permission.getStatus()).toBe('permissionDenied');
  });
});
