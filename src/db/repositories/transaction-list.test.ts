import { getSeasonRange } from '@cartload/domain/season';
import { range } from 'es-toolkit';

import { insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { splitTransaction } from './loads';
import { deleteLoads } from './transaction-bulk-edits';
import { listDeletedTransactionPage, listTransactionPage } from './transaction-list';
import { summarizeTransactions } from './transaction-summary';

const SEASON_RANGE = getSeasonRange(2026, 4);
const recordedAt = '2026-10-14T12:00:00.000Z';
let farmData;

beforeEach(async () => {
  farmData = await openTestFarmData();
});

function insertTransactions(...overrides) {
  return farmData.write(async (scope) => {
    for (const values of overrides) await insertTransaction(scope, { recordedAt, ...values });
  });
}

async function readAllPageIds(listPage, cursor) {
  const page = await farmData.read((scope) => listPage(scope, cursor));
  return page.length === 0 ? [] : [...page.map((row) => row.id), ...(await readAllPageIds(listPage, page.at(-1)))];
}

function listIds(filter = {}) {
  return readAllPageIds((scope, cursor) => listTransactionPage(scope, { range: SEASON_RANGE, ...filter }, cursor));
}

function readSummary(filter = {}) {
  return farmData.read((scope) => summarizeTransactions(scope, { range: SEASON_RANGE, ...filter }));
}

test('lists the latest load first', async () => {
  await insertTransactions({ id: 'a' }, { id: 'b', recordedAt: '2026-10-13T12:00:00.000Z' });
  expect(await listIds()).toEqual(['a', 'b']);
});

test('pages neither skip nor repeat loads with equal times', async () => {
  const ids = range(350, 100, -1).map(String);
  await insertTransactions(...ids.map((id, index) => ({ id, weightLb: 1000 + index })));
  expect(await listIds()).toEqual(ids);
});

test('pages of deleted loads neither skip nor repeat loads that were deleted together', async () => {
  const ids = range(100, 250).map(String);
  await insertTransactions(...ids.map((id) => ({ id })));
  await farmData.write((scope) => deleteLoads(scope, ids));
  expect((await readAllPageIds(listDeletedTransactionPage)).sort()).toEqual(ids);
});

test('the range includes its start and excludes its end', async () => {
  await insertTransactions({ id: 'start', recordedAt: SEASON_RANGE.from }, { id: 'end', recordedAt: SEASON_RANGE.to });
  expect(await listIds()).toEqual(['start']);
});

describe.each(['fieldId', 'truckId', 'destinationId', 'cropId'])('the %s filter', (key) => {
  beforeEach(() => insertTransactions({ id: 'match', [key]: 'a' }, { id: 'other', [key]: 'b' }, { id: 'unassigned' }));

  test('matches one item', async () => {
    expect(await listIds({ [key]: 'a' })).toEqual(['match']);
  });

  test('matches unassigned loads when null', async () => {
    expect(await listIds({ [key]: null })).toEqual(['unassigned']);
  });
});

test('omits loads of another farm', async () => {
  await farmData.write((scope) => insertTransaction({ ...scope, farmId: 'other' }, { recordedAt }));
  expect(await listIds()).toEqual([]);
});

test('the summary sums each crop separately', async () => {
  await insertTransactions({ weightLb: 100 }, { weightLb: 20, cropId: 'corn' }, { weightLb: 3, cropId: 'corn' });
  expect(await readSummary()).toMatchObject({
    loadCount: 3,
    cropWeights: [
      { cropId: null, weightLb: 100 },
      { cropId: 'corn', weightLb: 23 },
    ],
  });
});

test.each([
  ['all of its records', {}, 28_000],
  ['only its original', { fieldId: 'north' }, 25_000],
  ['only its two parts', { fieldId: 'south' }, 3000],
])('a split load counts once when the filter matches %s', async (_description, filter, weightLb) => {
  await insertTransactions({ id: 'load', fieldId: 'north' });
  await farmData.write(async (scope) => {
    await splitTransaction(scope, 'load', { weightLb: 1000, fieldId: 'south' });
    await splitTransaction(scope, 'load', { weightLb: 2000, fieldId: 'south' });
  });
  expect(await readSummary(filter)).toMatchObject({ loadCount: 1, cropWeights: [{ weightLb }] });
});
