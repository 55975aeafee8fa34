import { BRIDGE_ID, BRIDGE_PROFILES, FakeBleManager } from '../../../tests/support/fake-ble-manager';
import { BleScaleLink } from './ble-scale-link';

beforeEach(() => jest.useFakeTimers());

function createLink({ platform = 'android', bluetoothState = 'PoweredOn', permissionStatus = 'granted' } = {}) {
  const manager = new FakeBleManager(bluetoothState);
  const createClient = jest.fn(() => manager);
  const link = new BleScaleLink({ createClient, platform, permission: { getStatus: async () => permissionStatus } });
  return { link, manager, createClient };
}

async function openConnection(link, isUserWaiting = false) {
  const listener = { onOpen: jest.fn(), onBytes: jest.fn(), onFailure: jest.fn() };
  const close = link.connect(BRIDGE_ID, { isUserWaiting }, listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, close };
}

async function startScan(link) {
  const listener = { onDevice: jest.fn(), onFailure: jest.fn() };
  const stop = link.scan(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, stop };
}

describe('status', () => {
  test.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
  ])('reports the state %s as %s', async (bluetoothState, expectedStatus) => {
    expect(await createLink({ bluetoothState }).link.getStatus()).toBe(expectedStatus);
  });

  test('creates no client before permission is granted, because iOS would prompt', async () => {
    const { link, createClient } = createLink({ permissionStatus: 'permissionRequired' });
    await link.getStatus();
    await openConnection(link);
    await startScan(link);
    expect(createClient).not.toHaveBeenCalled();
  });

  test('notifies a listener that was added before the client existed', async () => {
    const { link, manager } = createLink();
    const listener = jest.fn();
    link.onStatusChange(listener);
    await link.getStatus();
    manager.setBluetoothState('PoweredOff');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('scan', () => {
  test('reports a bridge that advertises no service', async () => {
    const { link, manager } = createLink();
    const { onDevice } = await startScan(link);
    manager.emitScanResult(null, { name: 'HMSoft' });
    expect(onDevice).toHaveBeenCalledWith({ id: BRIDGE_ID, name: 'HMSoft', rssiDbm: -60, hasKnownService: false });
  });

  test.each([
    [
      'recognizes an upper-case service',
      { serviceUUIDs: [BRIDGE_PROFILES['HM-10'][0].toUpperCase()] },
      { hasKnownService: true },
    ],
    ['prefers the advertised name to the cached name', { name: 'HMSoft', localName: 'Cart 2' }, { name: 'Cart 2' }],
    ['removes control characters from a name', { name: 'Cart 2\r\n\0' }, { name: 'Cart 2' }],
    ['reports an RSSI of 127 as unknown', { rssi: 127 }, { rssiDbm: null }],
  ])('%s', async (_name, advertisement, expectedDevice) => {
    const { link, manager } = createLink();
    const { onDevice } = await startScan(link);
    manager.emitScanResult(null, advertisement);
    expect(onDevice).toHaveBeenCalledWith(expect.objectContaining(expectedDevice));
  });

  test('waits for PoweredOn when the state is Unknown', async () => {
    const { link, manager } = createLink({ platform: 'ios', bluetoothState: 'Unknown' });
    const { onFailure } = await startScan(link);
    manager.setBluetoothState('PoweredOn');
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.isScanning).toBe(true);
    expect(onFailure).not.toHaveBeenCalled();
  });

  test('never starts a scan that was stopped while waiting', async () => {
    const { link, manager } = createLink({ platform: 'ios', bluetoothState: 'Unknown' });
    (await startScan(link)).stop();
    manager.setBluetoothState('PoweredOn');
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.isScanning).toBe(false);
  });

  test.each([
    [601, 'locationOff'],
    [600, 'failed'],
  ])('reports error code %i as %s', async (errorCode, expectedFailure) => {
    const { link, manager } = createLink();
    const { onFailure } = await startScan(link);
    manager.emitScanResult({ errorCode }, null);
    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });
});

describe('connect', () => {
  test.each(Object.entries(BRIDGE_PROFILES))('receives the bytes of a %s bridge', async (_name, profile) => {
    const { link, manager } = createLink();
    manager.profile = profile;
    const { onBytes } = await openConnection(link);
    manager.emitNotification(Uint8Array.of(0x82, 0x00, 0xff));
    expect(onBytes).toHaveBeenCalledWith(Uint8Array.of(0x82, 0x00, 0xff));
  });

  test.each([
    ['service', ['0000180f-0000-1000-8000-00805f9b34fb', '00002a19-0000-1000-8000-00805f9b34fb']],
    ['characteristic', [BRIDGE_PROFILES['HM-10'][0], '0000ffe4-0000-1000-8000-00805f9b34fb']],
  ])('refuses and releases a device without a serial %s', async (_name, profile) => {
    const { link, manager } = createLink();
    manager.profile = profile;
    const { onFailure } = await openConnection(link);
    expect(onFailure.mock.calls).toEqual([['unsupportedDevice']]);
    expect(manager.isConnected).toBe(false);
  });

  test('reports a repeated disconnect event once', async () => {
    const { link, manager } = createLink();
    const { onFailure } = await openConnection(link);
    manager.setInRange(false);
    manager.emitDisconnect();
    await jest.advanceTimersByTimeAsync(0);
    expect(onFailure.mock.calls).toEqual([['unreachable']]);
  });

  test('ignores the late disconnect event of the previous connection', async () => {
    const { link, manager } = createLink();
    (await openConnection(link)).close();
    const { onFailure } = await openConnection(link);
    manager.emitDisconnect();
    await jest.advanceTimersByTimeAsync(0);
    expect(onFailure).not.toHaveBeenCalled();
    expect(manager.isConnected).toBe(true);
  });

  test('ignores the error that a removed monitor receives', async () => {
    const { link } = createLink();
    const { close, onFailure } = await openConnection(link);
    close();
    await jest.advanceTimersByTimeAsync(0);
    expect(onFailure).not.toHaveBeenCalled();
  });

  test('makes one attempt at a time for a device', async () => {
    const { link, manager } = createLink();
    await openConnection(link);
    await openConnection(link);
    expect(manager.connectOptions).toHaveLength(1);
  });

  test('cancels after GATT error 133, so that the next attempt succeeds', async () => {
    const { link, manager } = createLink();
    manager.hasGattError = true;
    expect((await openConnection(link)).onFailure).toHaveBeenCalledWith('unreachable');
    expect((await openConnection(link)).onOpen).toHaveBeenCalled();
  });

  test('times out on iOS when the user is waiting', async () => {
    const { link, manager } = createLink({ platform: 'ios' });
    manager.setInRange(false);
    const { onFailure } = await openConnection(link, true);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(onFailure).toHaveBeenCalledWith('unreachable');
  });

  test('leaves no connection behind when a pending attempt is closed', async () => {
    const { link, manager } = createLink({ platform: 'ios' });
    manager.setInRange(false);
    (await openConnection(link)).close();
    manager.setInRange(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.isConnected).toBe(false);
  });

  test('connects again although the previous cancellation never settles', async () => {
    const { link, manager } = createLink({ platform: 'ios' });
    jest.spyOn(manager, 'cancelDeviceConnection').mockReturnValueOnce(new Promise(() => {}));
    (await openConnection(link)).close();
    const { onOpen } = await openConnection(link);
    await jest.advanceTimersByTimeAsync(3000);
    expect(onOpen).toHaveBeenCalled();
  });

  test('fails when service discovery never settles', async () => {
    const { link, manager } = createLink();
    jest.spyOn(manager, 'discoverAllServicesAndCharacteristicsForDevice').mockReturnValue(new Promise(() => {}));
    const { onFailure } = await openConnection(link);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(onFailure).toHaveBeenCalledWith('unreachable');
  });
});
