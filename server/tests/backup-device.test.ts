import { MINUTE_MS } from '@cartload/domain/durations';

import { setLicenseCount } from '../../dev/server/injected-client';
import { advanceClock } from '../../tests/support/clock';
import { addDevice, createOwner, pullEntity, pullPage, pushBatch } from '../../tests/support/server-clients';
import { buildCart, buildField, buildTransaction, editRecord } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

const getAccess = async (client) => (await client.callRoute('getAccount')).device.access;

describeOnBothStores('backup device', (server) => {
  test("a second phone on the free plan learns the backup device's name and gets no records", async () => {
    const first = await createOwner(server, 0, { deviceName: 'Cab iPad' });
    const { account, records } = await pullPage(await addDevice(server, first));
    expect(account).toMatchObject({ backupDeviceName: 'Cab iPad', device: { access: 'otherBackupDevice' } });
    expect(records).toEqual({});
  });

  test('a phone that never was the backup device can upload nothing', async () => {
    const second = await addDevice(server, await createOwner(server));
    const transactions = [buildTransaction(second, { recordedAt: '2020-10-01T08:00:00.000Z' })];
    expect((await pushBatch(second, { transactions })).rejections).toMatchObject([{ reason: 'accessEnded' }]);
  });

  test('the desktop site does not count as the backup device', async () => {
    const desktop = await createOwner(server, 0, { clientType: 'desktop' });
    await pullPage(desktop);
    expect(await getAccess(await addDevice(server, desktop))).toBe('full');
  });

  test('the desktop site cannot claim the backup', async () => {
    const desktop = await createOwner(server, 0, { clientType: 'desktop' });
    await expect(desktop.callRoute('claimBackupDevice')).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  describe('after the backup moved to a replacement', () => {
    let displaced, replacement, uploaded, unsent;

    beforeEach(async () => {
      displaced = await createOwner(server);
      uploaded = buildTransaction(displaced);
      unsent = buildTransaction(displaced);
      await pushBatch(displaced, { transactions: [uploaded] });
      replacement = await addDevice(server, displaced);
      await replacement.callRoute('claimBackupDevice');
      advanceClock(MINUTE_MS);
    });

    test('the replacement restores the records', async () => {
      expect(await pullEntity(replacement, 'transactions')).toEqual([uploaded]);
    });

    test('the displaced phone uploads a transaction that it recorded before', async () => {
      await pushBatch(displaced, { transactions: [unsent] });
      expect(await pullEntity(replacement, 'transactions')).toEqual([uploaded, unsent]);
    });

    test('a retry of that upload is acknowledged', async () => {
      await pushBatch(displaced, { transactions: [unsent] });
      expect((await pushBatch(displaced, { transactions: [unsent] })).rejections).toEqual([]);
    });

    test.each([
      ['a later transaction', () => ({ transactions: [buildTransaction(displaced)] })],
      ['an edit', () => ({ transactions: [editRecord(uploaded, { deleted: true })] })],
      [
        'a list item that no load references',
        () => ({ fields: [buildField(displaced, { updatedAt: unsent.updatedAt })] }),
      ],
    ])('the displaced phone cannot upload %s', async (_description, buildRecords) => {
      const { cursor } = await pullPage(replacement);
      expect((await pushBatch(displaced, buildRecords())).rejections).toMatchObject([{ reason: 'accessEnded' }]);
      expect((await pullPage(replacement, cursor)).records).toEqual({});
    });

    test.each([
      ['fields', 'fieldId', buildField],
      ['carts', 'cartId', buildCart],
    ])('the displaced phone uploads the new %s that its loads reference', async (entityName, idKey, buildItem) => {
      const item = buildItem(displaced);
      await pushBatch(displaced, { [entityName]: [item], transactions: [{ ...unsent, [idKey]: item.id }] });
      expect(await pullEntity(replacement, entityName)).toEqual([item]);
    });

    test('the displaced phone cannot upload the field of a later transaction', async () => {
      const field = buildField(displaced);
      const transactions = [buildTransaction(displaced, { fieldId: field.id })];
      await pushBatch(displaced, { fields: [field], transactions });
      expect(await pullEntity(replacement, 'fields')).toEqual([]);
    });

    test('the displaced phone cannot edit a field that its load references', async () => {
      const field = buildField(replacement);
      await pushBatch(replacement, { fields: [field] });
      const fields = [editRecord(field, { name: 'Renamed' })];
      await pushBatch(displaced, { fields, transactions: [{ ...unsent, fieldId: field.id }] });
      expect(await pullEntity(replacement, 'fields')).toEqual([field]);
    });

    test('the displaced phone cannot read an edit through a conflict', async () => {
      await pushBatch(replacement, { transactions: [editRecord(uploaded, { notes: 'Private' })] });
      expect(await pushBatch(displaced, { transactions: [uploaded] })).toEqual({
        rejections: [],
        winners: {},
        cursorAdvance: null,
      });
    });

    test("the displaced phone's cursor does not advance", async () => {
      const since = '2020-10-01T08:00:00.000Z';
      expect(await pullPage(displaced, since)).toMatchObject({ cursor: since, hasMore: false });
    });

    test('signing in again does not take the backup back', async () => {
      const signedInAgain = await addDevice(server, displaced, { deviceId: displaced.deviceId });
      expect(await getAccess(signedInAgain)).toBe('otherBackupDevice');
    });

    test('Pro restores access for the displaced phone', async () => {
      expect((await setLicenseCount(displaced, 1)).device).toMatchObject({ access: 'full', accessEndedAt: null });
    });
  });

  describe('after Pro lapsed', () => {
    let lastSynced, other, uploaded, unsent;

    beforeEach(async () => {
      lastSynced = await createOwner(server, 1);
      other = await addDevice(server, lastSynced);
      uploaded = buildTransaction(other);
      unsent = buildTransaction(other);
      await pushBatch(other, { transactions: [uploaded] });
      await pullPage(lastSynced);
      await pullPage(await addDevice(server, other, { clientType: 'desktop' }));
      advanceClock(MINUTE_MS);
      await setLicenseCount(other, 0);
      advanceClock(MINUTE_MS);
    });

    test('the most recently synced phone is the backup device', async () => {
      expect([await getAccess(lastSynced), await getAccess(other)]).toEqual(['full', 'otherBackupDevice']);
    });

    test('nothing is deleted', async () => {
      expect(await pullEntity(lastSynced, 'transactions')).toEqual([uploaded]);
    });

    test('another phone uploads only the transactions from before the lapse', async () => {
      await pushBatch(other, { transactions: [unsent, buildTransaction(other)] });
      expect(await pullEntity(lastSynced, 'transactions')).toEqual([uploaded, unsent]);
    });
  });
});
