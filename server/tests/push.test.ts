import { MAX_BATCH_RECORD_COUNT } from '@cartload/domain/api/sync';
import { range } from 'es-toolkit';

import { createDemoSeason } from '../../dev/demo/demo-season';
import { createOwner, pullEntity, pullPage, pushBatch } from '../../tests/support/server-clients';
import { buildField, buildTransaction, editRecord } from '../../tests/support/server-records';
import { describeOnBothStores } from '../../tests/support/server-suite';

describeOnBothStores('push', (server) => {
  let owner;
  let transaction;
  const pushTransactions = (...transactions) => pushBatch(owner, { transactions });

  beforeEach(async () => {
    owner = await createOwner(server);
    transaction = buildTransaction(owner);
  });

  describe('conflicts', () => {
    test('a later edit replaces the stored record', async () => {
      const edited = editRecord(transaction, { weightLb: 27_500 });
      await pushTransactions(transaction);
      expect((await pushTransactions(edited)).winners).toEqual({});
      expect(await pullEntity(owner, 'transactions')).toEqual([edited]);
    });

    test('an earlier edit loses, and the response returns the stored record', async () => {
      const edited = editRecord(transaction, { weightLb: 27_500 });
      await pushTransactions(edited);
      expect((await pushTransactions(transaction)).winners).toEqual({ transactions: [edited] });
      expect(await pullEntity(owner, 'transactions')).toEqual([edited]);
    });

    test('the stored record wins a tie', async () => {
      await pushTransactions(transaction);
      expect((await pushTransactions({ ...transaction, notes: 'Tie' })).winners).toEqual({
        transactions: [transaction],
      });
    });

    test('a retried push changes nothing', async () => {
      await pushTransactions(transaction);
      const { cursor } = await pullPage(owner);
      expect(await pushTransactions(transaction)).toEqual({
        rejections: [],
        winners: {},
        cursorAdvance: { from: cursor, to: cursor },
      });
    });

    test('the later of two versions in one batch is stored', async () => {
      const edited = editRecord(transaction, { deleted: true });
      await pushTransactions(edited, transaction);
      expect(await pullEntity(owner, 'transactions')).toEqual([edited]);
    });

    test('large winners are left to the next pull', async () => {
      const fields = range(5).map(() => buildField(owner));
      await pushBatch(owner, {
        fields: fields.map((field) => editRecord(field, { boundaryGeoJson: '1'.repeat(100_000) })),
      });
      const { winners, cursorAdvance } = await pushBatch(owner, { fields });
      expect(winners.fields).toHaveLength(1);
      expect(cursorAdvance).toBeNull();
    });

    test('cursorAdvance spans exactly the pushed records', async () => {
      const from = (await pullPage(owner)).cursor;
      const { cursorAdvance } = await pushTransactions(transaction);
      expect(cursorAdvance).toEqual({ from, to: (await pullPage(owner, from)).cursor });
    });
  });

  describe('immutable values', () => {
    test('an edit cannot change measuredWeightLb or calibrationFactor', async () => {
      await pushTransactions(transaction);
      const response = await pushTransactions(
        editRecord(transaction, { weightLb: 9, measuredWeightLb: 9, calibrationFactor: 2 }),
      );
      const expected = [editRecord(transaction, { weightLb: 9 })];
      expect(response).toEqual({ rejections: [], winners: { transactions: expected }, cursorAdvance: null });
      expect(await pullEntity(owner, 'transactions')).toEqual(expected);
    });

    test("an edit cannot change the farm's owner or delete the farm", async () => {
      const [farm] = await pullEntity(owner, 'farms');
      const farms = [editRecord(farm, { name: 'Hill Farm', ownerUid: 'someone-else', deleted: true })];
      expect((await pushBatch(owner, { farms })).winners).toEqual({ farms: [editRecord(farm, { name: 'Hill Farm' })] });
    });
  });

  describe('invalid records', () => {
    test.each([
      ['a negative weight', { weightLb: -1 }, /^weightLb:/],
      ['a NUL character', { notes: 'a\0b' }, /^notes:/],
      ['a date that does not exist', { recordedAt: '2026-02-30T00:00:00.000Z' }, /^recordedAt:/],
      ['a date in the year 0', { recordedAt: '0000-01-01T00:00:00.000Z' }, /year 0001/],
    ])('a record with %s is rejected and does not block the others', async (_description, values, messagePattern) => {
      const { rejections } = await pushTransactions(buildTransaction(owner, { id: 'bad', ...values }), transaction);
      expect(rejections).toEqual([
        { entityName: 'transactions', id: 'bad', reason: 'invalid', message: expect.stringMatching(messagePattern) },
      ]);
      expect(await pullEntity(owner, 'transactions')).toEqual([transaction]);
    });

    test('a record that is not an object is rejected', async () => {
      expect((await pushTransactions(null)).rejections).toMatchObject([{ id: '', reason: 'invalid' }]);
    });

    test('a second farm record is rejected', async () => {
      const [farm] = await pullEntity(owner, 'farms');
      expect((await pushBatch(owner, { farms: [{ ...farm, id: 'second' }] })).rejections).toMatchObject([
        { id: 'second' },
      ]);
    });

    test('a note that ends in half an emoji is stored with a replacement character', async () => {
      await pushTransactions({ ...transaction, notes: 'Wet \ud83c' });
      expect(await pullEntity(owner, 'transactions')).toMatchObject([{ notes: 'Wet \ufffd' }]);
    });

    test('a batch above the record limit is refused', async () => {
      const transactions = range(MAX_BATCH_RECORD_COUNT + 1).map(() => buildTransaction(owner));
      await expect(pushTransactions(...transactions)).rejects.toThrow(/invalidRequest.*at most 500 records/);
    });
  });

  describe('deleted list items', () => {
    let tombstone;
    beforeEach(() => {
      tombstone = buildField(owner, { deleted: true });
      transaction.fieldId = tombstone.id;
    });

    test('a deleted field returns as archived when a transaction that references it arrives', async () => {
      await pushBatch(owner, { fields: [tombstone] });
      const { cursor } = await pullPage(owner);
      expect((await pushTransactions(transaction)).cursorAdvance).toBeNull();
      expect((await pullPage(owner, cursor)).records.fields).toEqual([
        { ...tombstone, deleted: false, archived: true },
      ]);
    });

    test('deleting a referenced field archives it', async () => {
      await pushTransactions(transaction);
      const { winners } = await pushBatch(owner, { fields: [tombstone] });
      expect(winners).toEqual({ fields: [{ ...tombstone, deleted: false, archived: true }] });
    });

    test('deleting the source of a transfer archives it', async () => {
      const { transfers, destinations } = createDemoSeason(owner.account.farmId, { transactionCount: 0 });
      const sale = transfers.find((transfer) => transfer.toDestinationId === null);
      const source = destinations.find(({ id }) => id === sale.fromDestinationId);
      await pushBatch(owner, { transfers: [sale], destinations: [{ ...source, deleted: true }] });
      expect(await pullEntity(owner, 'destinations')).toEqual([{ ...source, archived: true }]);
    });

    test('a field stays deleted when its only transaction is deleted in the same batch', async () => {
      await pushTransactions(transaction);
      await pushBatch(owner, { fields: [tombstone], transactions: [editRecord(transaction, { deleted: true })] });
      expect(await pullEntity(owner, 'fields')).toEqual([tombstone]);
    });
  });
});
