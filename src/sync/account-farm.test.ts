import { getNextLoadNumber, takeOverCart } from '@/db/repositories/carts';
import { updateRecord } from '@/db/repositories/records';

import { enableFakeClock } from '../../tests/support/clock';
import {
  CART_SETUP,
  createCart,
  getDeviceCart,
  listLoadIds,
  recordLoad,
  renameFarm,
  SCALE,
} from '../../tests/support/device-records';
import { createConnectedServices, startDevice, startSignedInDevice, syncDevices } from '../../tests/support/sync';
import { setUpSyncFixture } from '../../tests/support/sync-fixture';
import { grantLicenses, listServerLoadIds, listServerRecords } from '../../tests/support/sync-server';
import { createTestEmail } from '../../tests/support/test-email';

const fixture = setUpSyncFixture();
let tablet;

beforeEach(async () => {
  enableFakeClock();
  tablet = await startDevice(createConnectedServices(fixture.app));
});

describe('the first sign-in', () => {
  test('uploads the records made without an account', async () => {
    await recordLoad(tablet, 'load');
    await tablet.signIn(fixture.email);
    expect(await listServerLoadIds(fixture.app, fixture.email)).toEqual(['load']);
  });

  test('never leaves the device without its cart', async () => {
    const cart = await createCart(tablet);
    const seenCarts = [];
    tablet.farmData.catalog.subscribe(() => seenCarts.push(getDeviceCart(tablet)));
    await tablet.signIn(fixture.email);
    expect(seenCarts).not.toHaveLength(0);
    expect(seenCarts).toMatchObject(seenCarts.map(() => ({ id: cart.id, ...CART_SETUP })));
  });

  test('gives a new account the local farm name', async () => {
    await renameFarm(tablet, 'Olson Farms');
    await tablet.signIn(fixture.email);
    expect(await listServerRecords(fixture.app, fixture.email, 'farms')).toMatchObject([{ name: 'Olson Farms' }]);
  });

  test('changes nothing when the device database cannot commit', async () => {
    await recordLoad(tablet, 'load');
    tablet.services.sqlDriver.isDiskFull = true;
    await expect(tablet.signIn(fixture.email)).rejects.toThrow();
    expect(tablet.signInFlow.attempt.getState().failure).toBe('storage');
    expect(await tablet.listRecords('transactions')).toMatchObject([{ farmId: 'local' }]);
  });
});

describe('a second device on Pro', () => {
  let firstDevice;

  beforeEach(async () => {
    await grantLicenses(fixture.app, fixture.email, 1);
    firstDevice = await startSignedInDevice(fixture.app, fixture.email);
  });

  test('does not overwrite the account’s farm name', async () => {
    await renameFarm(firstDevice, 'Olson Farms');
    await syncDevices(firstDevice);
    await renameFarm(tablet, 'Test');
    await tablet.signIn(fixture.email);
    expect(tablet.getCatalog().farm.name).toBe('Olson Farms');
  });

  test('renames its cart when the farm has one of that name', async () => {
    await createCart(firstDevice);
    await syncDevices(firstDevice);
    await createCart(tablet);
    await tablet.signIn(fixture.email);
    await syncDevices(firstDevice);
    expect(firstDevice.getCatalog().carts).toMatchObject([
      { name: 'Cart 1', recordingDeviceId: firstDevice.deviceId },
      { name: 'Cart 2', recordingDeviceId: tablet.deviceId },
    ]);
  });
});

describe('a second device on the free plan', () => {
  let oldTablet;
  let cart;

  beforeEach(async () => {
    oldTablet = await startSignedInDevice(fixture.app, fixture.email);
    cart = await createCart(oldTablet);
    await recordLoad(oldTablet, 'old', { cartId: cart.id, loadNumber: 41 });
    await syncDevices(oldTablet);
    await tablet.signIn(fixture.email);
  });

  test('neither uploads nor downloads', async () => {
    await recordLoad(tablet, 'new');
    await syncDevices(tablet);
    expect([await listLoadIds(tablet), await listServerLoadIds(fixture.app, fixture.email)]).toEqual([
      ['new'],
      ['old'],
    ]);
  });

  test('can move the backup and continue the cart', async () => {
    await tablet.accountActions.claimBackupDevice();
    await syncDevices(tablet);
    await tablet.write((scope) => takeOverCart(scope, tablet.deviceId, cart.id, SCALE));
    expect(getDeviceCart(tablet)).toMatchObject(CART_SETUP);
    expect(await tablet.farmData.read((scope) => getNextLoadNumber(scope, cart.id))).toBe(42);
  });

  describe('after it took the backup from an offline device', () => {
    beforeEach(async () => {
      oldTablet.services.network.setOnline(false);
      await recordLoad(oldTablet, 'before');
      await tablet.accountActions.claimBackupDevice();
      await recordLoad(oldTablet, 'after');
      oldTablet.services.network.setOnline(true);
      await syncDevices(oldTablet);
    });

    test('the old device keeps its records', async () => {
      expect(await listLoadIds(oldTablet)).toEqual(['after', 'before', 'old']);
    });

    test('the old device uploads only its earlier loads', async () => {
      expect(await listServerLoadIds(fixture.app, fixture.email)).toEqual(['before', 'old']);
    });

    test('an upgrade uploads the refused loads', async () => {
      await grantLicenses(fixture.app, fixture.email, 1);
      await oldTablet.accountActions.applyAccount(await oldTablet.api.callRoute('getAccount', {}));
      await syncDevices(oldTablet);
      expect(await listServerLoadIds(fixture.app, fixture.email)).toEqual(['after', 'before', 'old']);
    });
  });
});

describe('after a sign-out', () => {
  beforeEach(async () => {
    await tablet.signIn(fixture.email);
    await createCart(tablet);
    tablet.services.network.setOnline(false);
    await recordLoad(tablet, 'signed-in');
    await tablet.accountActions.signOut();
    await recordLoad(tablet, 'signed-out');
    tablet.services.network.setOnline(true);
  });

  test('secure storage holds no tokens', () => {
    expect(tablet.services.secureStorage.items.has('cartload.tokens')).toBe(false);
  });

  test('the same account receives every load', async () => {
    await tablet.signIn(fixture.email);
    expect(await listServerLoadIds(fixture.app, fixture.email)).toEqual(['signed-in', 'signed-out']);
  });

  test('another account neither sees nor receives the loads', async () => {
    const otherEmail = createTestEmail();
    await tablet.signIn(otherEmail);
    expect([await listLoadIds(tablet), await listServerLoadIds(fixture.app, otherEmail)]).toEqual([[], []]);
  });

  test('the cart’s latest tare follows the device through another account and back', async () => {
    await tablet.signIn(createTestEmail());
    await tablet.write((scope) => updateRecord(scope, 'carts', getDeviceCart(tablet).id, { tareOffsetLb: 900 }));
    await tablet.accountActions.signOut();
    await tablet.signIn(fixture.email);
    expect(tablet.getCatalog().carts).toMatchObject([{ ...CART_SETUP, tareOffsetLb: 900 }]);
  });
});

test('the records of a deleted account stay on the phone and join the next account', async () => {
  await tablet.signIn(fixture.email);
  await recordLoad(tablet, 'load');
  await syncDevices(tablet);
  await tablet.accountActions.deleteAccount();
  const nextEmail = createTestEmail();
  await tablet.signIn(nextEmail);
  expect([
    await listServerLoadIds(fixture.app, fixture.email),
    await listServerLoadIds(fixture.app, nextEmail),
  ]).toEqual([[], ['load']]);
});
