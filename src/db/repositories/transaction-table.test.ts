import { loadDemoSeason } from '../../../dev/demo/load-demo-season';
import { insertDestination, insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { listIdsOfRows, listSortedRowIds, listTableRows, SORT_COLUMNS } from './transaction-table';

const range = { from: '2026-04-01T00:00:00.000Z', to: '2027-04-01T00:00:00.000Z' };

/** Inserts loads a day apart, oldest first, and returns their ids in the table's order. */
async function listSortedIds(loads, sort, filter = {}) {
  const farmData = await openTestFarmData();
  return farmData.write(async (scope) => {
    await insertDestination(scope, { id: 'bin-10', name: 'Bin 10' });
    await insertDestination(scope, { id: 'bin-2', name: 'bin 2' });
    for (const [index, [id, values]] of Object.entries(loads).entries()) {
      await insertTransaction(scope, { id, recordedAt: `2026-10-0${index + 1}T12:00:00.000Z`, ...values });
    }
    const rowIds = await listSortedRowIds(scope, { range, ...filter }, sort, 'all');
    const rows = await listTableRows(scope, rowIds);
    return rowIds.map((rowId) => rows.find((row) => row.rowId === rowId).id);
  });
}

test.each([
  ['asc', ['old', 'new']],
  ['desc', ['new', 'old']],
])('sorts by time %s', async (direction, expectedIds) => {
  expect(await listSortedIds({ old: {}, new: {} }, { column: 'time', direction })).toEqual(expectedIds);
});

test('sorts names as the lists do, with numbers by value and ignoring case', async () => {
  const loads = { two: { destinationId: 'bin-2' }, ten: { destinationId: 'bin-10' } };
  expect(await listSortedIds(loads, { column: 'destinations', direction: 'asc' })).toEqual(['two', 'ten']);
});

test.each(['asc', 'desc'])('puts empty values last when sorting %s', async (direction) => {
  const loads = { measured: { moisturePct: 17 }, empty: { moisturePct: null } };
  expect(await listSortedIds(loads, { column: 'moisture', direction })).toEqual(['measured', 'empty']);
});

test('puts the oldest of equal values first', async () => {
  expect(await listSortedIds({ old: {}, new: {} }, { column: 'weight', direction: 'desc' })).toEqual(['old', 'new']);
});

test('sorts bushels by each crop’s test weight', async () => {
  const loads = { oats: { cropId: 'crop-oats', weightLb: 20_000 }, corn: { cropId: 'crop-corn', weightLb: 28_000 } };
  expect(await listSortedIds(loads, { column: 'bushels', direction: 'desc' })).toEqual(['oats', 'corn']);
});

test('lists only the loads that match the filter', async () => {
  const loads = { match: { destinationId: 'bin-2' }, other: { destinationId: 'bin-10' } };
  const sort = { column: 'load', direction: 'asc' };
  expect(await listSortedIds(loads, sort, { destinationId: 'bin-2' })).toEqual(['match']);
});

test.each(SORT_COLUMNS)('the top of the order by %s is the start of the full order', async (column) => {
  const farmData = await openTestFarmData();
  const filter = { range: { from: '2000', to: '3000' } };
  await farmData.write(async (scope) => {
    await loadDemoSeason(scope, { transactionCount: 300 });
    const topRowIds = await listSortedRowIds(scope, filter, { column, direction: 'desc' }, 'top');
    const allRowIds = await listSortedRowIds(scope, filter, { column, direction: 'desc' }, 'all');
    expect(topRowIds).toHaveLength(100);
    expect(topRowIds).toEqual(allRowIds.slice(0, 100));
  });
});

test('a row id of another farm selects nothing', async () => {
  const farmData = await openTestFarmData();
  await farmData.write(async (scope) => {
    await insertTransaction(scope, { id: 'load', recordedAt: range.from });
    const rowIds = await listSortedRowIds(scope, { range }, { column: 'time', direction: 'desc' }, 'all');
    expect(await listIdsOfRows(scope, rowIds)).toEqual(['load']);
    expect(await listIdsOfRows({ ...scope, farmId: 'other' }, rowIds)).toEqual([]);
  });
});
