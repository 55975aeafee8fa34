import { createDeviceCart, releaseDeviceCart, takeOverCart, updateCartSettings } from '@/db/repositories/carts';
import { updateRecord } from '@/db/repositories/records';

import { advanceClock } from '../../tests/support/clock';
import { getDeviceCart, SCALE } from '../../tests/support/device-records';
import { interceptRequests, syncDevices } from '../../tests/support/sync';
import { setUpSyncFixture, startProDevices, writeConcurrently } from '../../tests/support/sync-fixture';

const fixture = setUpSyncFixture();
let tablet;
let phone;
let cartId;

beforeEach(async () => {
  [tablet, phone] = await startProDevices(fixture);
  cartId = (await tablet.write((scope) => createDeviceCart(scope, tablet.deviceId, SCALE))).id;
  await tablet.write((scope) => updateRecord(scope, 'carts', cartId, { tareOffsetLb: 1000 }));
  await syncDevices(tablet, phone);
});

const takeOverOnPhone = (scope) => takeOverCart(scope, phone.deviceId, cartId, SCALE);
const releaseOnTablet = (scope) => releaseDeviceCart(scope, tablet.deviceId);
const calibrateCart = (scope) => updateCartSettings(scope, cartId, { calibrationFactor: 1.02 });
const renameCart = (scope) => updateRecord(scope, 'carts', cartId, { name: 'Big Brent' });

function expectOnBothDevices(expectedCart) {
  expect([...tablet.getCatalog().carts, ...phone.getCatalog().carts]).toMatchObject([expectedCart, expectedCart]);
}

test.each([
  ['tare', (scope) => updateRecord(scope, 'carts', cartId, { tareOffsetLb: 1200 })],
  ['rename', renameCart],
  ['release', releaseOnTablet],
])('a later %s on the previous device does not undo a takeover', async (_name, mutation) => {
  await writeConcurrently([phone, takeOverOnPhone], [tablet, mutation]);
  expectOnBothDevices({ recordingDeviceId: phone.deviceId });
});

test('a takeover with an outdated copy keeps the calibration and its tare', async () => {
  await writeConcurrently([tablet, calibrateCart], [phone, takeOverOnPhone]);
  expectOnBothDevices({ recordingDeviceId: phone.deviceId, calibrationFactor: 1.02, tareOffsetLb: 1020 });
});

test('a later rename keeps the calibration of a device that never syncs again', async () => {
  await tablet.write(calibrateCart);
  await syncDevices(tablet);
  advanceClock(1000);
  await phone.write(renameCart);
  await syncDevices(phone);
  expect(phone.getCatalog().carts).toMatchObject([{ name: 'Big Brent', calibrationFactor: 1.02 }]);
});

test('the previous device can take the cart back', async () => {
  const takeOverOnTablet = (scope) => takeOverCart(scope, tablet.deviceId, cartId, SCALE);
  await writeConcurrently([phone, takeOverOnPhone], [tablet, takeOverOnTablet]);
  expectOnBothDevices({ recordingDeviceId: tablet.deviceId });
});

test.each([
  ['calibration', calibrateCart, { calibrationFactor: 1.02 }],
  ['threshold', (scope) => updateCartSettings(scope, cartId, { thresholdLb: 800 }), { thresholdLb: 800 }],
  ['release', releaseOnTablet, { recordingDeviceId: null }],
])('a rename and a later %s on the recording device are both kept', async (_name, mutation, expectedSetup) => {
  await writeConcurrently([phone, renameCart], [tablet, mutation]);
  expectOnBothDevices({ name: 'Big Brent', ...expectedSetup });
});

test('a rename and a later takeover are both kept', async () => {
  await writeConcurrently([tablet, renameCart], [phone, takeOverOnPhone]);
  expectOnBothDevices({ name: 'Big Brent', recordingDeviceId: phone.deviceId });
});

describe('a device that moves to another cart does not get its previous cart back', () => {
  const createSecondCart = (scope) => createDeviceCart(scope, tablet.deviceId, SCALE);

  test('from a later rename', async () => {
    await writeConcurrently([tablet, createSecondCart], [phone, renameCart]);
    expect(getDeviceCart(tablet).name).toBe('Cart 2');
  });

  test('from a rename that it is pulling', async () => {
    await writeConcurrently([phone, renameCart]);
    const removeInterceptor = interceptRequests(tablet.services, '/sync/pull', async (forwardRequest) => {
      removeInterceptor();
      await tablet.write(createSecondCart);
      return forwardRequest();
    });
    await syncDevices(tablet);
    expect(getDeviceCart(tablet).name).toBe('Cart 2');
  });
});
