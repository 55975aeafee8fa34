// Applies random edits through the repositories, then compares the SQL aggregates with plain sums over the records.
import { createDefaultCrops } from '@cartload/domain/default-crops';
import { LIST_ID_KEYS } from '@cartload/domain/entities/lists';
import { calculateDryWeightLb } from '@cartload/domain/moisture';
import { sumBy, uniqBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { listCropBalances } from '@/db/repositories/balances';
import { findById } from '@/db/repositories/catalog';
import { getHistoryPage } from '@/db/repositories/destination-history';
import { revertLoad, splitTransaction } from '@/db/repositories/loads';
import { findRecord, listRecords, updateRecord } from '@/db/repositories/records';
import { applyBulkEdit, deleteLoads, restoreLoads } from '@/db/repositories/transaction-bulk-edits';
import { saveTransfer, setTransferDeleted } from '@/db/repositories/transfers';

import { insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { getListTotals } from './totals';

const RUN_OPTIONS = { seed: 20_261_014, numRuns: 25 };
const SEASON = { from: '2026-04-01T00:00:00.000Z', to: '2027-04-01T00:00:00.000Z' };
const GROUPED_LISTS = ['fields', 'trucks', 'destinations'];
const DESTINATION_IDS = ['bin', 'bag', 'elevator'];
const CROP_IDS = ['crop-corn', 'crop-soybeans', null];
const crops = createDefaultCrops('farm');

const loadId = fc.constantFrom('load-1', 'load-2', 'load-3', 'load-4', 'load-5', 'load-6');
const transferId = fc.constantFrom('transfer-1', 'transfer-2', 'transfer-3', 'transfer-4');
const fieldId = fc.constantFrom('north', 'south', null);
const truckId = fc.constantFrom('red', 'white', null);
const destinationId = fc.constantFrom(...DESTINATION_IDS, null);
const cropId = fc.constantFrom(...CROP_IDS);
const moisturePct = fc.constantFrom(null, 11.5, 13, 14.2, 15, 18.7, 26);
const weightLb = fc.integer({ min: 1000, max: 600_000 }).map((tenths) => tenths / 10);
const timestamp = fc.constantFrom(
  '2025-10-14T12:00:00.000Z',
  SEASON.from,
  '2026-10-14T12:00:00.000Z',
  '2026-10-15T12:00:00.000Z',
);
const load = fc.record({ fieldId, truckId, destinationId, cropId, moisturePct, weightLb, recordedAt: timestamp });
const transfer = fc
  .record({
    fromDestinationId: destinationId,
    toDestinationId: destinationId,
    cropId,
    amountLb: weightLb,
    at: timestamp,
  })
  .filter((values) => values.fromDestinationId !== values.toDestinationId);

async function saveLoad(scope, { id, values }) {
  if (await findRecord(scope, 'transactions', id)) await updateRecord(scope, 'transactions', id, values);
  else await insertTransaction(scope, { id, ...values });
}

async function splitLoadInHalf(scope, { id, changes }) {
  const original = await findRecord(scope, 'transactions', id);
  if (!original || original.deleted) return;
  await splitTransaction(scope, id, { ...changes, weightLb: original.weightLb / 2 });
}

async function revertStoredLoad(scope, id) {
  if (await findRecord(scope, 'transactions', id)) await revertLoad(scope, id);
}

async function saveOrDeleteTransfer(scope, { id, values, deleted }) {
  await saveTransfer(scope, id, { ...values, note: '' });
  await setTransferDeleted(scope, { id, deleted });
}

function defineEdit(apply, input) {
  return fc.record({ apply: fc.constant(apply), input });
}

const editSequence = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: defineEdit(saveLoad, fc.record({ id: loadId, values: load })) },
    {
      weight: 2,
      arbitrary: defineEdit(
        splitLoadInHalf,
        fc.record({ id: loadId, changes: fc.record({ fieldId, truckId, destinationId, cropId }) }),
      ),
    },
    defineEdit(applyBulkEdit, fc.record({ ids: fc.uniqueArray(loadId), changes: fc.record({ truckId, cropId }) })),
    defineEdit(revertStoredLoad, loadId),
    defineEdit(deleteLoads, fc.tuple(loadId)),
    defineEdit(restoreLoads, fc.tuple(loadId)),
    {
      weight: 2,
      arbitrary: defineEdit(
        saveOrDeleteTransfer,
        fc.record({ id: transferId, values: transfer, deleted: fc.boolean() }),
      ),
    },
  ),
  { maxLength: 45, size: 'max' },
);

function assertAfterAnyEdits(assertState) {
  const property = fc.asyncProperty(editSequence, async (edits) => {
    const farmData = await openTestFarmData();
    await farmData.write(async (scope) => {
      for (const { apply, input } of edits) await apply(scope, input);
      await assertState(scope);
    });
  });
  return fc.assert(property, RUN_OPTIONS);
}

async function listSeasonRecords(scope) {
  const records = await listRecords(scope, 'transactions');
  return records.filter(({ recordedAt }) => recordedAt >= SEASON.from && recordedAt < SEASON.to);
}

function getDryWeightLb(record) {
  const crop = findById(crops, record.cropId);
  return crop ? calculateDryWeightLb(record.weightLb, record.moisturePct, crop.standardMoisturePct) : record.weightLb;
}

function sumProperty(items, key, condition = {}) {
  const matches = items.filter((item) => Object.keys(condition).every((name) => item[name] === condition[name]));
  return sumBy(matches, (item) => item[key]);
}

function expectTotalOfRecords(total, records) {
  expect(total.weightLb).toBeCloseTo(sumProperty(records, 'weightLb'));
  expect(total.loadCount).toBe(uniqBy(records, (record) => record.parentTransactionId ?? record.id).length);
  expect(sumProperty(total.cropTotals, 'dryWeightLb')).toBeCloseTo(sumBy(records, getDryWeightLb));
}

test('the rows by field, truck and destination add up to the same season total', () =>
  assertAfterAnyEdits(async (scope) => {
    const records = await listSeasonRecords(scope);
    for (const listName of GROUPED_LISTS) {
      const totals = await getListTotals(scope, listName, SEASON);
      expectTotalOfRecords(totals, records);
      expect(sumProperty(totals.itemTotals, 'weightLb')).toBeCloseTo(totals.weightLb);
    }
  }));

test('each row has the weight, dry weight and load count of its own records', () =>
  assertAfterAnyEdits(async (scope) => {
    const records = await listSeasonRecords(scope);
    for (const listName of GROUPED_LISTS) {
      for (const total of (await getListTotals(scope, listName, SEASON)).itemTotals) {
        const itemRecords = records.filter((record) => record[LIST_ID_KEYS[listName]] === total.itemId);
        expectTotalOfRecords(total, itemRecords);
      }
    }
  }));

test('each balance equals loads plus transfers in minus transfers out, over all seasons', () =>
  assertAfterAnyEdits(async (scope) => {
    const loads = await listRecords(scope, 'transactions');
    const transfers = await listRecords(scope, 'transfers');
    const balances = await listCropBalances(scope);
    for (const id of DESTINATION_IDS) {
      for (const cropId of CROP_IDS) {
        const expectedLb =
          sumProperty(loads, 'weightLb', { destinationId: id, cropId }) +
          sumProperty(transfers, 'amountLb', { toDestinationId: id, cropId }) -
          sumProperty(transfers, 'amountLb', { fromDestinationId: id, cropId });
        expect(sumProperty(balances, 'weightLb', { destinationId: id, cropId })).toBeCloseTo(expectedLb);
      }
    }
  }));

test('the history of each destination adds up to its balance', () =>
  assertAfterAnyEdits(async (scope) => {
    const balances = await listCropBalances(scope);
    for (const id of DESTINATION_IDS) {
      const { entries } = await getHistoryPage(scope, id, null);
      expect(sumProperty(entries, 'changeLb')).toBeCloseTo(sumProperty(balances, 'weightLb', { destinationId: id }));
    }
  }));
