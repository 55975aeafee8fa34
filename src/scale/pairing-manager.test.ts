import { activateFarm } from '@/db/repositories/active-farm';
import { createDeviceCart, takeOverCart, updateCartSettings } from '@/db/repositories/carts';

import { pairTestScale, startScaleDevice } from '../../tests/support/scale';

const OTHER_SCALE = { scaleDeviceId: 'other-bridge', scaleName: 'Kinze' };
const PAIRING = { scaleDeviceId: 'bridge', scaleName: 'Brent', role: 'record', indicatorUnit: 'lb' };

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await startScaleDevice();
});

function listCarts() {
  return device.farmData.catalog.getState().carts;
}

test('pairing to record creates the cart', async () => {
  await device.scale.pair(PAIRING);
  expect(listCarts()).toMatchObject([{ name: 'Cart 1', scaleName: 'Brent', recordingDeviceId: device.deviceId }]);
});

test('pairing to watch creates no cart', async () => {
  await pairTestScale(device, { role: 'watch' });
  expect(listCarts()).toEqual([]);
});

test('pairing a replacement bridge keeps the cart', async () => {
  await device.scale.pair(PAIRING);
  await device.scale.pair({ ...PAIRING, ...OTHER_SCALE });
  expect(listCarts()).toMatchObject([{ name: 'Cart 1', scaleName: 'Kinze' }]);
});

test('pairing with a null cartId creates a second cart and releases the first', async () => {
  await device.scale.pair(PAIRING);
  await device.scale.pair({ ...PAIRING, ...OTHER_SCALE }, null);
  await jest.advanceTimersByTimeAsync(0);
  expect(listCarts().map((cart) => cart.recordingDeviceId)).toEqual([null, device.deviceId]);
});

test('taking over a cart keeps its calibration', async () => {
  const cart = await device.farmData.write(async (scope) => {
    const { id } = await createDeviceCart(scope, 'broken-tablet', OTHER_SCALE);
    return updateCartSettings(scope, id, { calibrationFactor: 1.02 });
  });
  await device.scale.pair(PAIRING, cart.id);
  expect(listCarts()).toMatchObject([{ id: cart.id, calibrationFactor: 1.02, recordingDeviceId: device.deviceId }]);
});

test('a forgotten scale stays forgotten after a restart, and its cart remains', async () => {
  await device.scale.pair(PAIRING);
  await device.scale.forget();
  await device.stop();
  device = await startScaleDevice(device.services);
  expect(device.scale.state.getState()).toEqual({ pairing: null, status: 'idle', problem: null });
  expect(listCarts()).toMatchObject([{ name: 'Cart 1', recordingDeviceId: null }]);
});

test('a failed write keeps the previous pairing', async () => {
  await device.scale.pair(PAIRING);
  await expect(device.scale.pair({ ...PAIRING, ...OTHER_SCALE }, 'missing-cart')).rejects.toThrow('missing-cart');
  expect(device.scale.state.getState().pairing).toEqual(PAIRING);
});

test('a device whose cart is taken over releases the scale and only watches', async () => {
  await device.scale.pair(PAIRING);
  await device.farmData.write((scope) => takeOverCart(scope, 'new-tablet', listCarts()[0].id, OTHER_SCALE), 'sync');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(device.scale.state.getState()).toMatchObject({
    status: 'idle',
    problem: 'takenOver',
    pairing: { role: 'watch' },
  });
});

test('a recording device gets a cart in the farm that it switches to', async () => {
  await device.scale.pair(PAIRING);
  await device.farmData.write((scope) => activateFarm(scope, 'team-farm'));
  await jest.advanceTimersByTimeAsync(0);
  expect(listCarts()).toMatchObject([{ farmId: 'team-farm', recordingDeviceId: device.deviceId }]);
});

test('setIndicatorUnit applies to the next frame', async () => {
  device.services.scaleLink.setOutput('unitless');
  device.services.scaleLink.setWeight(1000);
  await pairTestScale(device);
  await device.scale.setIndicatorUnit('kg');
  expect(device.events.at(-1).rawLb).toBeCloseTo(2204.6, 1);
});
