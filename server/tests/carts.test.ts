import { MINUTE_MS } from '@cartload/domain/durations';

import { advanceClock } from '../../tests/support/clock';
import { createTeam, pullEntity, pullPage, pushBatch } from '../../tests/support/server-clients';
import { buildCart, editRecord, LIVE_READING } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

const params = { id: 'cart-2' };

describeOnBothStores('carts', (server) => {
  let owner, tablet, cart;

  const putReading = (client) => client.callRoute('putLiveReading', { params, body: LIVE_READING });
  const changeSettings = (client, body) => client.callRoute('changeCartSettings', { params, body });
  const acknowledgeSettings = (client, { version }) =>
    client.callRoute('acknowledgeCartSettings', { params, body: { version } });
  const listLiveCarts = async () => (await owner.callRoute('getLiveCarts')).carts;
  const listPendingSettings = async (client) => (await pullPage(client)).pendingCartSettings;

  beforeEach(async () => {
    ({ owner, member: tablet } = await createTeam(server));
    cart = buildCart(tablet, { ...params, name: 'Cart 2' });
    await pushBatch(tablet, { carts: [cart] });
  });

  describe('live grid', () => {
    test("shows a cart's last reading", async () => {
      await putReading(tablet);
      expect(await listLiveCarts()).toMatchObject([
        {
          name: 'Cart 2',
          lastWeightLb: 31_400,
          isUnloading: true,
          moisturePct: 17.2,
          fieldId: 'north',
          truckId: 'red',
        },
      ]);
    });

    test('shows a cart that has never reported', async () => {
      expect(await listLiveCarts()).toMatchObject([{ lastWeightLb: null, lastSeenAt: null }]);
    });

    test('gives the age of a reading in server time', async () => {
      advanceClock(0);
      await putReading(tablet);
      advanceClock(MINUTE_MS);
      const { serverTime, carts } = await owner.callRoute('getLiveCarts');
      expect(Date.parse(serverTime) - Date.parse(carts[0].lastSeenAt)).toBe(MINUTE_MS);
    });

    test('sorts Cart 10 after Cart 2', async () => {
      await pushBatch(owner, { carts: [buildCart(owner, { name: 'Cart 10' })] });
      expect((await listLiveCarts()).map(({ name }) => name)).toEqual(['Cart 2', 'Cart 10']);
    });

    test('omits a deleted cart', async () => {
      await pushBatch(owner, { carts: [editRecord(cart, { deleted: true })] });
      expect(await listLiveCarts()).toEqual([]);
    });

    test('accepts readings only from the recording device', async () => {
      await expect(putReading(owner)).rejects.toMatchObject({ code: 'notRecordingDevice' });
    });
  });

  describe('remote settings', () => {
    test("reach only the cart's recording device", async () => {
      await changeSettings(owner, { thresholdLb: 800 });
      expect(await listPendingSettings(tablet)).toEqual([
        { cartId: cart.id, version: expect.any(Number), settings: { thresholdLb: 800 } },
      ]);
      expect(await listPendingSettings(owner)).toEqual([]);
    });

    test('do not change the cart record', async () => {
      await changeSettings(owner, { thresholdLb: 800 });
      expect(await pullEntity(owner, 'carts')).toEqual([cart]);
    });

    test('stay pending when the tablet pushes an unrelated edit of the cart', async () => {
      await changeSettings(owner, { thresholdLb: 800 });
      await pushBatch(tablet, { carts: [editRecord(cart, { tareOffsetLb: 1200 })] });
      expect(await listLiveCarts()).toMatchObject([
        { settings: { thresholdLb: 500 }, pendingSettings: { thresholdLb: 800 } },
      ]);
    });

    test('are no longer pending once acknowledged', async () => {
      await acknowledgeSettings(tablet, await changeSettings(owner, { thresholdLb: 800 }));
      expect(await listPendingSettings(tablet)).toEqual([]);
      expect(await listLiveCarts()).toMatchObject([{ pendingSettings: null }]);
    });

    test('keep a newer change when an older one is acknowledged', async () => {
      const olderChange = await changeSettings(owner, { thresholdLb: 800 });
      await changeSettings(owner, { unloadMode: 'manual' });
      await acknowledgeSettings(tablet, olderChange);
      expect((await listPendingSettings(tablet))[0].settings).toEqual({ thresholdLb: 800, unloadMode: 'manual' });
    });

    test('do not repeat an acknowledged setting in the next change', async () => {
      await acknowledgeSettings(tablet, await changeSettings(owner, { thresholdLb: 800 }));
      expect((await changeSettings(owner, { calibrationFactor: 1.02 })).settings).toEqual({ calibrationFactor: 1.02 });
    });

    test('can be acknowledged only by the recording device', async () => {
      const change = await changeSettings(owner, { thresholdLb: 800 });
      await expect(acknowledgeSettings(owner, change)).rejects.toMatchObject({ code: 'notRecordingDevice' });
    });

    test('can be changed only by the owner', async () => {
      await expect(changeSettings(tablet, { thresholdLb: 800 })).rejects.toMatchObject({ code: 'ownerRequired' });
    });

    test.each([{ calibrationFactor: 3 }, { thresholdLb: 0 }, { unloadMode: 'off' }, {}])('refuse %j', async (body) => {
      await expect(changeSettings(owner, body)).rejects.toMatchObject({ code: 'invalidRequest' });
    });
  });
});
