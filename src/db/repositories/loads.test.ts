import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { editTransaction, findLoad, revertLoad, splitTransaction } from './loads';
import { getRecord, listRecords, updateRecord } from './records';
import { deleteLoads, restoreLoads } from './transaction-bulk-edits';
import { listDeletedTransactionPage } from './transaction-list';

const PART_ID = 'original_2';

let farmData;

beforeEach(async () => {
  farmData = await openTestFarmData();
});

/** Splits the 28,000 lb record "original" into 20,000 lb and the 8,000 lb record PART_ID. */
function insertSplitLoad(values = {}) {
  return farmData.write(async (scope) => {
    await insertTransaction(scope, { id: 'original', loadNumber: 7, fieldId: 'north', ...values });
    await splitTransaction(scope, 'original', { weightLb: 8000, fieldId: 'south' });
  });
}

async function listLiveRecords() {
  const records = await farmData.read((scope) => listRecords(scope, 'transactions'));
  return records.sort((left, right) => right.weightLb - left.weightLb);
}

test('a split divides the weight between two records with one load number', async () => {
  await insertSplitLoad({ moisturePct: 17 });
  expect(await listLiveRecords()).toMatchObject([
    { weightLb: 20_000, measuredWeightLb: 28_000, loadNumber: 7, fieldId: 'north' },
    { weightLb: 8000, measuredWeightLb: null, loadNumber: 7, fieldId: 'south', moisturePct: 17 },
  ]);
});

test('a part split off a part references the original', async () => {
  await insertSplitLoad();
  const part = await farmData.write((scope) => splitTransaction(scope, PART_ID, { weightLb: 1000 }));
  expect(part.parentTransactionId).toBe('original');
});

test('a split that leaves no remainder is rejected', async () => {
  await insertSplitLoad();
  await expect(farmData.write((scope) => splitTransaction(scope, PART_ID, { weightLb: 8000 }))).rejects.toThrow(
    'weightLb',
  );
});

test.each(['original', PART_ID])('reverting %s merges the whole load', async (id) => {
  await insertSplitLoad();
  await farmData.write((scope) => revertLoad(scope, id));
  expect(await listLiveRecords()).toMatchObject([{ id: 'original', weightLb: 28_000 }]);
});

test('reverting a load without a scale weight keeps the sum of its parts', async () => {
  await insertSplitLoad({ measuredWeightLb: null });
  await farmData.write((scope) => editTransaction(scope, PART_ID, { weightLb: 9000 }));
  await farmData.write((scope) => revertLoad(scope, PART_ID));
  expect(await listLiveRecords()).toMatchObject([{ id: 'original', weightLb: 29_000 }]);
});

test('reverting a part restores an original that another device deleted', async () => {
  await insertSplitLoad();
  await farmData.write((scope) => updateRecord(scope, 'transactions', 'original', { deleted: true }));
  await farmData.write((scope) => revertLoad(scope, PART_ID));
  expect(await listLiveRecords()).toMatchObject([{ id: 'original', weightLb: 28_000 }]);
});

test('a merged part is not offered for restoring', async () => {
  await insertSplitLoad();
  await farmData.write((scope) => revertLoad(scope, 'original'));
  expect(await farmData.read(listDeletedTransactionPage)).toEqual([]);
});

test.each(['original', PART_ID])('deleting %s deletes the whole load', async (id) => {
  await insertSplitLoad();
  await farmData.write((scope) => deleteLoads(scope, [id]));
  expect(await listLiveRecords()).toEqual([]);
});

test('a new time applies to every part', async () => {
  const recordedAt = '2026-10-01T12:00:00.000Z';
  await insertSplitLoad();
  await farmData.write((scope) => editTransaction(scope, PART_ID, { recordedAt }));
  expect(await listLiveRecords()).toMatchObject([{ recordedAt }, { recordedAt }]);
});

test('an edit without changes keeps updatedAt', async () => {
  const { id, updatedAt } = await farmData.write(insertTransaction);
  await farmData.write((scope) => editTransaction(scope, id, {}));
  expect(await listLiveRecords()).toMatchObject([{ updatedAt }]);
});

test('a part opens before its original has been synced', async () => {
  await farmData.write((scope) => insertTransaction(scope, { id: PART_ID, parentTransactionId: 'missing' }));
  expect(await farmData.read((scope) => findLoad(scope, PART_ID))).toMatchObject({ records: [{ id: PART_ID }] });
});

test('after any splits, reverts, deletions and restorations, a load counts in full or not at all', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom('split', 'revert', 'delete', 'restore'), fc.nat());
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12 }), async (steps) => {
    farmData = await openTestFarmData();
    const ids = [(await farmData.write(insertTransaction)).id];

    for (const [operation, index] of steps) {
      await farmData.write(async (scope) => {
        const { id, deleted, weightLb } = await getRecord(scope, 'transactions', ids[index % ids.length]);
        if (operation === 'delete') await deleteLoads(scope, [id]);
        if (operation === 'restore') await restoreLoads(scope, [id]);
        if (operation === 'revert' && !deleted) await revertLoad(scope, id);
        if (operation === 'split' && !deleted)
          ids.push((await splitTransaction(scope, id, { weightLb: weightLb / 2 })).id);
      });
      expect([0, 28_000]).toContain(sumBy(await listLiveRecords(), (record) => record.weightLb));
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 15 });
});
