import { createNodeServices } from '../../dev/node/create-node-services';
import { MemoryStorage } from '../../dev/services/memory-storage';
import { pairTestScale, startScaleDevice } from '../../tests/support/scale';
import { openCoreRuntime } from './core-runtime';

let services;

beforeEach(() => {
  services = createNodeServices();
});

async function getLaunchDeviceId(deviceServices) {
  return (await openCoreRuntime(deviceServices)).deviceId;
}

/** The same database on a device whose secure storage is empty. */
function createRestoredServices() {
  return { ...services, secureStorage: new MemoryStorage() };
}

test('a restart keeps the deviceId', async () => {
  const deviceId = await getLaunchDeviceId(services);
  expect(await getLaunchDeviceId(services)).toBe(deviceId);
});

test('a database restored on another device gets a new deviceId', async () => {
  const deviceId = await getLaunchDeviceId(services);
  expect(await getLaunchDeviceId(createRestoredServices())).not.toBe(deviceId);
});

test('a restored device keeps its new deviceId', async () => {
  await getLaunchDeviceId(services);
  const restoredServices = createRestoredServices();
  const deviceId = await getLaunchDeviceId(restoredServices);
  expect(await getLaunchDeviceId(restoredServices)).toBe(deviceId);
});

test('a restored device leaves the cart to the first device', async () => {
  const firstDevice = await startScaleDevice(services);
  await pairTestScale(firstDevice);
  await firstDevice.stop();

  const { scale, farmData, stop } = await startScaleDevice(createRestoredServices());
  await stop();
  expect(scale.state.getState().pairing.role).toBe('watch');
  expect(farmData.catalog.getState().carts).toMatchObject([{ recordingDeviceId: firstDevice.deviceId }]);
});

test('a read error from secure storage keeps the deviceId', async () => {
  const deviceId = await getLaunchDeviceId(services);
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Device is locked'));
  expect(await getLaunchDeviceId(services)).toBe(deviceId);
});

test('a failed write to secure storage is not taken for a restore', async () => {
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Device is locked'));
  const deviceId = await getLaunchDeviceId(services);
  expect(await getLaunchDeviceId(services)).toBe(deviceId);
});

test('the desktop site keeps its deviceId without secure storage', async () => {
  services.clientType = 'desktop';
  const deviceId = await getLaunchDeviceId(services);
  expect(await getLaunchDeviceId(createRestoredServices())).toBe(deviceId);
});
