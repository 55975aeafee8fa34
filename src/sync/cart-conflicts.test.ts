import { createDeviceCart, releaseDeviceCart, takeOverCart, updateCartSettings } from '@/db/repositories/carts';
import { updateRecord } from '@/db/repositories/records';

import { advanceClock, enableFakeClock } from '../../tests/support/clock';
import { startSignedInDevice, syncDevices } from '../../tests/support/sync';
import { setUpSyncFixture, writeConcurrently } from '../../tests/support/sync-fixture';
import { grantLicenses } from '../../tests/support/sync-server';

const SCALE = { scaleDeviceId: 'scale-1', scaleName: 'Brent' };

const fixture = setUpSyncFixture();
let tablet;
let phone;
let cartId;

beforeEach(async () => {
  enableFakeClock();
  await grantLicenses(fixture.app, fixture.email, 1);
  tablet = await startSignedInDevice(fixture.app, fixture.email);
  phone = await startSignedInDevice(fixture.app, fixture.email);
  cartId = (await tablet.write((scope) => createDeviceCart(scope, tablet.deviceId, SCALE))).id;
  await tablet.write((scope) => updateRecord(scope, 'carts', cartId, { tareOffsetLb: 1000 }));
  await syncDevices(tablet, phone);
});

const takeOverOnPhone = (scope) => takeOverCart(scope, phone.deviceId, cartId, SCALE);
const calibrateCart = (scope) => updateCartSettings(scope, cartId, { calibrationFactor: 1.02 });
const renameCart = (scope) => updateRecord(scope, 'carts', cartId, { name: 'Big Brent' });

function expectOnBothDevices(expectedCart) {
  expect([...tablet.getCatalog().carts, ...phone.getCatalog().carts]).toMatchObject([expectedCart, expectedCart]);
}

test.each([
  ['tare', (scope) => updateRecord(scope, 'carts', cartId, { tareOffsetLb: 1200 })],
  ['rename', renameCart],
  ['release', (scope) => releaseDeviceCart(scope, tablet.deviceId)],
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
