import { range } from 'es-toolkit';

import { insertField, insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { transactions } from '../schema';
import { getRecord, updateRecord } from './records';
import { applyBulkEdit, deleteLoads, restoreLoads } from './transaction-bulk-edits';

let farmData;

beforeEach(async () => {
  farmData = await openTestFarmData();
  await farmData.write(async (scope) => {
    await insertField(scope, { id: 'north' });
    await insertTransaction(scope, { id: 'a', fieldId: 'north' });
    await insertTransaction(scope, { id: 'b' });
  });
});

function editTransactions(ids, changes) {
  return farmData.write((scope) => applyBulkEdit(scope, { ids, changes }));
}

function listRows() {
  return farmData.read((scope) => scope.db.select().from(transactions).orderBy(transactions.id));
}

test('changes only the given transactions', async () => {
  await editTransactions(['b'], { moisturePct: 17.2 });
  expect(await listRows()).toMatchObject([{ moisturePct: null }, { moisturePct: 17.2 }]);
});

test('an edit is pending and later than a synced record from a clock that runs ahead', async () => {
  await farmData.write((scope) =>
    scope.db.update(transactions).set({ updatedAt: '2099-12-31T23:59:59.999Z', syncState: 'synced' }),
  );
  await editTransactions(['a'], { fieldId: null });
  expect((await listRows())[0]).toMatchObject({ updatedAt: '2100-01-01T00:00:00.000Z', syncState: 'pending' });
});

test('a transaction that already has the value is not rewritten', async () => {
  const expectedRows = await listRows();
  await editTransactions(['a'], { fieldId: 'north' });
  expect(await listRows()).toEqual(expectedRows);
});

test('the returned edits give each transaction its own previous value', async () => {
  const undoEdits = await editTransactions(['a', 'b'], { fieldId: 'south' });
  for (const { ids, changes } of undoEdits) await editTransactions(ids, changes);
  expect(await listRows()).toMatchObject([{ fieldId: 'north' }, { fieldId: null }]);
});

test('rejects a value that the server would reject', async () => {
  await expect(editTransactions(['a'], { moisturePct: 90 })).rejects.toThrow('moisturePct');
});

test('accepts more ids than SQLite allows parameters', async () => {
  await editTransactions([...range(40_000).map(String), 'a'], { truckId: 'red' });
  expect((await listRows())[0].truckId).toBe('red');
});

test('restoring a load restores its deleted field as archived', async () => {
  await farmData.write(async (scope) => {
    await deleteLoads(scope, ['a']);
    await updateRecord(scope, 'fields', 'north', { deleted: true });
    await restoreLoads(scope, ['a']);
  });
  expect(await farmData.read((scope) => getRecord(scope, 'fields', 'north'))).toMatchObject({
    deleted: false,
    archived: true,
  });
});
