import { MAX_BATCH_RECORD_COUNT } from '@cartload/domain/api/sync';

import { updateRecord } from '@/db/repositories/records';
import { countOtherFarmUnsyncedLoads } from '@/db/repositories/sync-outbox';

import { enableFakeClock } from '../../tests/support/clock';
import {
  CART_SETUP,
  createCart,
  getDeviceCart,
  listLoadIds,
  recordLoad,
  renameFarm,
} from '../../tests/support/device-records';
import { insertField, insertTransaction } from '../../tests/support/records';
import {
  createConnectedServices,
  dropRequest,
  dropResponse,
  interceptRequests,
  startDevice,
  startSignedInDevice,
  syncDevices,
} from '../../tests/support/sync';
import { setUpSyncFixture } from '../../tests/support/sync-fixture';
import { grantLicenses, listServerLoadIds } from '../../tests/support/sync-server';
import { createTestEmail } from '../../tests/support/test-email';

const fixture = setUpSyncFixture();

describe('a team', () => {
  let owner;
  let ownerEmail;
  let tablet;

  beforeEach(async () => {
    enableFakeClock();
    ownerEmail = createTestEmail();
    await grantLicenses(fixture.app, ownerEmail, 3);
    owner = await startSignedInDevice(fixture.app, ownerEmail);
    await createCart(owner);
    await recordLoad(owner, 'team');
    await syncDevices(owner);
    tablet = await startDevice(createConnectedServices(fixture.app));
    await createCart(tablet);
    await recordLoad(tablet, 'own');
    await tablet.signIn(fixture.email);
  });

  async function joinTeam(shouldMoveRecords) {
    const { code } = await owner.api.callRoute('createInvite', {});
    await tablet.accountActions.joinTeam(code, { shouldMoveRecords });
    await syncDevices(tablet, owner);
  }

  function removeMember() {
    return owner.api.callRoute('removeMember', { params: { uid: tablet.session.getState().account.uid } });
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
    expect(await listServerLoadIds(fixture.app, ownerEmail)).toEqual(['own', 'team']);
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
    expect([await listLoadIds(tablet), await listServerLoadIds(fixture.app, ownerEmail)]).toEqual([
      ['own'],
      ['last', 'team'],
    ]);
  });

  test('is joined only after a load that is saved during the last push is backed up', async () => {
    interceptRequests(tablet.services, '/team/join', (forwardRequest) =>
      recordLoad(tablet, 'first').then(forwardRequest),
    );
    const removeInterceptor = interceptRequests(tablet.services, '/sync/push', (forwardRequest) => {
      removeInterceptor();
      return forwardRequest().finally(() => recordLoad(tablet, 'last'));
    });
    await joinTeam(false);
    expect(await tablet.farmData.read(countOtherFarmUnsyncedLoads)).toBe(0);
  });

  test.each([
    ['arrives', (forwardRequest) => forwardRequest()],
    ['is lost', dropResponse],
  ])(
    'is joined only after a load from during the switch is backed up, when the response %s',
    async (_outcome, send) => {
      const removeInterceptor = interceptRequests(tablet.services, '/me/switch-farm', (forwardRequest) => {
        removeInterceptor();
        return send(forwardRequest).finally(() => recordLoad(tablet, 'last'));
      });
      await joinTeam(false);
      expect(await listLoadIds(tablet)).toEqual(['team']);
      expect(await tablet.farmData.read(countOtherFarmUnsyncedLoads)).toBe(0);
    },
  );

  test('keeps the waiting loads of a member who deletes the account', async () => {
    await joinTeam(false);
    const restoreRequests = interceptRequests(tablet.services, '/sync/push', dropRequest);
    await recordLoad(tablet, 'last');
    await tablet.sync.syncNow();
    restoreRequests();
    await tablet.accountActions.deleteAccount();
    expect(await listServerLoadIds(fixture.app, ownerEmail)).toEqual(['last', 'team']);
  });

  test('receives the refused loads of a member without a license who leaves', async () => {
    await joinTeam(false);
    await grantLicenses(fixture.app, ownerEmail, 0);
    await recordLoad(tablet, 'refused');
    await syncDevices(tablet);
    await tablet.accountActions.leaveTeam();
    expect(await listServerLoadIds(fixture.app, ownerEmail)).toEqual(['refused', 'team']);
  });

  test('receives a removed member’s new field when its load is in a later batch', async () => {
    await joinTeam(false);
    tablet.services.network.setOnline(false);
    await tablet.write(async (scope) => {
      for (let index = 0; index < MAX_BATCH_RECORD_COUNT; index += 1) await insertTransaction(scope);
      await insertTransaction(scope, { fieldId: (await insertField(scope, { name: 'Airport' })).id });
    });
    await removeMember();
    tablet.services.network.setOnline(true);
    await syncDevices(tablet, owner);
    expect(owner.getCatalog().fields).toMatchObject([{ name: 'Airport' }]);
  });

  describe('that removes an offline member', () => {
    beforeEach(async () => {
      await joinTeam(false);
      tablet.services.network.setOnline(false);
      await recordLoad(tablet, 'before');
      await removeMember();
      await recordLoad(tablet, 'after');
      tablet.services.network.setOnline(true);
      await syncDevices(tablet);
    });

    test('receives the loads recorded before the removal', async () => {
      expect(await listServerLoadIds(fixture.app, ownerEmail)).toEqual(['before', 'team']);
    });

    test('leaves none of its loads in the member’s own farm', async () => {
      expect([await listLoadIds(tablet), await listServerLoadIds(fixture.app, fixture.email)]).toEqual([
        ['own'],
        ['own'],
      ]);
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
