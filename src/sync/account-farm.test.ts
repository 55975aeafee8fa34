import { createDeviceCart, findDeviceCart, getNextLoadNumber, takeOverCart } from '@/db/repositories/carts';
import { updateRecord } from '@/db/repositories/records';
import { countOtherFarmUnsyncedLoads } from '@/db/repositories/sync-outbox';

import { enableFakeClock } from '../../tests/support/clock';
import { insertTransaction } from '../../tests/support/records';
import {
  createConnectedServices,
  dropResponse,
  interceptRequests,
  startDevice,
  startSignedInDevice,
  syncDevices,
} from '../../tests/support/sync';
import { setUpSyncFixture } from '../../tests/support/sync-fixture';
import { grantLicenses, listServerRecords } from '../../tests/support/sync-server';
import { createTestEmail } from '../../tests/support/test-email';

const SCALE = { scaleDeviceId: 'scale-1', scaleName: 'Scale' };
const CART_SETUP = { ...SCALE, calibrationFactor: 1.02, tareOffsetLb: 1200 };

const fixture = setUpSyncFixture();
let tablet;

beforeEach(async () => {
  enableFakeClock();
  tablet = await startDevice(createConnectedServices(fixture.app));
});

function createCart(device) {
  return device.write(async (scope) => {
    const { id } = await createDeviceCart(scope, device.deviceId, SCALE);
    return updateRecord(scope, 'carts', id, CART_SETUP);
  });
}

function getDeviceCart(device) {
  return findDeviceCart(device.getCatalog().carts, device.deviceId);
}

function recordLoad(device, id, values) {
  jest.setSystemTime(Date.now() + 1000);
  return device.write((scope) => insertTransaction(scope, { id, ...values }));
}

function renameFarm(device, name) {
  jest.setSystemTime(Date.now() + 1000);
  return device.write((scope) => updateRecord(scope, 'farms', scope.farmId, { name }));
}

async function listLoadIds(device) {
  return (await device.listRecords('transactions')).map(({ id }) => id).sort();
}

async function listServerLoadIds(email = fixture.email) {
  return (await listServerRecords(fixture.app, email, 'transactions')).map(({ id }) => id).sort();
}

describe('the first sign-in', () => {
  test('uploads the records made without an account', async () => {
    await recordLoad(tablet, 'load');
    await tablet.signIn(fixture.email);
    expect(await listServerLoadIds()).toEqual(['load']);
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
    expect([await listLoadIds(tablet), await listServerLoadIds()]).toEqual([['new'], ['old']]);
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
      expect(await listServerLoadIds()).toEqual(['before', 'old']);
    });

    test('an upgrade uploads the refused loads', async () => {
      await grantLicenses(fixture.app, fixture.email, 1);
      await oldTablet.accountActions.applyAccount(await oldTablet.api.callRoute('getAccount', {}));
      await syncDevices(oldTablet);
      expect(await listServerLoadIds()).toEqual(['after', 'before', 'old']);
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
    expect(await listServerLoadIds()).toEqual(['signed-in', 'signed-out']);
  });

  test('another account neither sees nor receives the loads', async () => {
    const otherEmail = createTestEmail();
    await tablet.signIn(otherEmail);
    expect([await listLoadIds(tablet), await listServerLoadIds(otherEmail)]).toEqual([[], []]);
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
  expect([await listServerLoadIds(), await listServerLoadIds(nextEmail)]).toEqual([[], ['load']]);
});

describe('a team', () => {
  let owner;
  let ownerEmail;

  beforeEach(async () => {
    ownerEmail = createTestEmail();
    await grantLicenses(fixture.app, ownerEmail, 3);
    owner = await startSignedInDevice(fixture.app, ownerEmail);
    await createCart(owner);
    await recordLoad(owner, 'team');
    await syncDevices(owner);
    await createCart(tablet);
    await recordLoad(tablet, 'own');
    await tablet.signIn(fixture.email);
  });

  async function joinTeam(shouldMoveRecords) {
    const { code } = await owner.api.callRoute('createInvite', {});
    await tablet.accountActions.joinTeam(code, { shouldMoveRecords });
    await syncDevices(tablet, owner);
  }

  test('receives none of a new member’s records unless asked', async () => {
    await joinTeam(false);
    expect([await listLoadIds(tablet), await listLoadIds(owner)]).toEqual([['team'], ['team']]);
  });

  test('receives the records that a new member moves', async () => {
    await joinTeam(true);
    expect(await listLoadIds(owner)).toEqual(['own', 'team']);
  });

  test.each([true, false])(
    'gets the member’s cart under its own name when shouldMoveRecords is %s',
    async (shouldMoveRecords) => {
      await joinTeam(shouldMoveRecords);
      expect(owner.getCatalog().carts).toMatchObject([
        { name: 'Cart 1' },
        { name: 'Cart 2', recordingDeviceId: tablet.deviceId, ...CART_SETUP },
      ]);
    },
  );

  test('keeps its farm name and test weights when records are moved', async () => {
    await renameFarm(tablet, 'Hired hand');
    await tablet.write((scope) => updateRecord(scope, 'crops', 'crop-corn', { testWeightLbPerBu: 50 }));
    await joinTeam(true);
    expect(owner.getCatalog().farm.name).toBe('My farm');
    expect(owner.getCatalog().crops.find(({ id }) => id === 'crop-corn').testWeightLbPerBu).toBe(56);
  });

  test.each(['/team/join', '/me/switch-farm'])('receives moved records after a lost response of %s', async (path) => {
    const removeInterceptor = interceptRequests(tablet.services, path, dropResponse);
    await expect(joinTeam(true)).rejects.toThrow();
    removeInterceptor();
    await syncDevices(await startDevice(tablet.services));
    expect(await listServerLoadIds(ownerEmail)).toEqual(['own', 'team']);
  });

  test('is not joined with a wrong code', async () => {
    await expect(tablet.accountActions.joinTeam('AAAA-AAAA', { shouldMoveRecords: true })).rejects.toMatchObject({
      code: 'invalidInvite',
    });
    expect(await listLoadIds(tablet)).toEqual(['own']);
  });

  test('keeps the last loads of a member who leaves, whose own farm returns', async () => {
    await joinTeam(false);
    await recordLoad(tablet, 'last');
    await tablet.accountActions.leaveTeam();
    expect([await listLoadIds(tablet), await listServerLoadIds(ownerEmail)]).toEqual([['own'], ['last', 'team']]);
  });

  describe('that removes an offline member', () => {
    beforeEach(async () => {
      await joinTeam(false);
      tablet.services.network.setOnline(false);
      await recordLoad(tablet, 'before');
      await owner.api.callRoute('removeMember', { params: { uid: tablet.session.getState().account.uid } });
      await recordLoad(tablet, 'after');
      tablet.services.network.setOnline(true);
      await syncDevices(tablet);
    });

    test('receives the loads recorded before the removal', async () => {
      expect(await listServerLoadIds(ownerEmail)).toEqual(['before', 'team']);
    });

    test('leaves none of its loads in the member’s own farm', async () => {
      expect([await listLoadIds(tablet), await listServerLoadIds()]).toEqual([['own'], ['own']]);
    });

    test('leaves the member’s cart recording', () => {
      expect(getDeviceCart(tablet)).toMatchObject(CART_SETUP);
    });

    test('receives the later loads when the member returns', async () => {
      expect(await tablet.farmData.read(countOtherFarmUnsyncedLoads)).toBe(1);
      await joinTeam(false);
      expect(await listLoadIds(owner)).toEqual(['after', 'before', 'team']);
    });
  });
});
