import { getSeasonRange } from '@cartload/domain/season';
import { range } from 'es-toolkit';
import Papa from 'papaparse';

import { splitTransaction } from '@/db/repositories/loads';
import { deleteLoads } from '@/db/repositories/transaction-bulk-edits';

import {
  insertDestination,
  insertField,
  insertTransaction,
  insertTransfer,
  insertTruck,
  openTestFarmData,
} from '../../../tests/support/records';
import { buildTransactionsCsv, buildTransfersCsv } from './csv-export';

const SEASON_RANGE = getSeasonRange(2026, 4);
const recordedAt = new Date(2026, 9, 14, 14, 41).toISOString();

async function exportRows(buildCsv, seed) {
  const farmData = await openTestFarmData();
  await farmData.write(seed);
  const csv = await buildCsv(farmData, SEASON_RANGE);
  return csv && Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test('a transaction row has names, local time, every unit and coordinates', async () => {
  const [row] = await exportRows(buildTransactionsCsv, async (scope) => {
    await insertTransaction(scope, {
      id: 'load',
      recordedAt,
      loadNumber: 312,
      cropId: 'crop-corn',
      moisturePct: 23.5,
      lat: 41.5868,
      lon: -93.625,
      notes: 'Wet,\nsouth end',
      fieldId: (await insertField(scope, { name: 'Côté', archived: true })).id,
      truckId: (await insertTruck(scope)).id,
      destinationId: (await insertDestination(scope)).id,
    });
  });
  expect(row).toEqual({
    Date: '2026-10-14',
    Time: '14:41:00',
    'Timestamp (UTC)': recordedAt,
    Cart: '',
    'Load number': '312',
    Field: 'Côté',
    Crop: 'Corn',
    Truck: 'Red semi',
    Destination: 'Bin A',
    'Weight (lb)': '28000',
    'Weight (kg)': '12700.59',
    Bushels: '500',
    'Dry bushels': '450',
    'Moisture (%)': '23.5',
    Latitude: '41.5868',
    Longitude: '-93.625',
    Source: 'Scale',
    'Scale weight (lb)': '28000',
    Notes: 'Wet,\nsouth end',
    'Load ID': 'load',
  });
});

test('bushels are empty without a crop', async () => {
  const rows = await exportRows(buildTransactionsCsv, (scope) => insertTransaction(scope, { recordedAt }));
  expect(rows).toMatchObject([{ 'Weight (lb)': '28000', Bushels: '', 'Dry bushels': '' }]);
});

test('the parts of a split load share a load ID', async () => {
  const rows = await exportRows(buildTransactionsCsv, async (scope) => {
    await insertTransaction(scope, { id: 'load', recordedAt });
    await splitTransaction(scope, 'load', { weightLb: 8000 });
  });
  expect(rows.map((row) => row['Load ID'])).toEqual(['load', 'load']);
});

test('deleted loads and other seasons are not exported', async () => {
  const rows = await exportRows(buildTransactionsCsv, async (scope) => {
    await insertTransaction(scope, { recordedAt: SEASON_RANGE.to });
    await insertTransaction(scope, { id: 'deleted', recordedAt });
    await deleteLoads(scope, ['deleted']);
  });
  expect(rows).toBeNull();
});

test('loads with equal times are each exported once across pages', async () => {
  const ids = range(1000, 2050).map(String);
  const rows = await exportRows(buildTransactionsCsv, async (scope) => {
    for (const id of ids) await insertTransaction(scope, { id, recordedAt });
  });
  expect(rows.map((row) => row['Load ID'])).toEqual(ids);
});

test('transfer rows name an opening balance and a sale', async () => {
  const rows = await exportRows(buildTransfersCsv, async (scope) => {
    await insertDestination(scope, { id: 'bin' });
    await insertTransfer(scope, {
      id: 'a',
      at: recordedAt,
      toDestinationId: 'bin',
      amountLb: 5600,
      cropId: 'crop-corn',
    });
    await insertTransfer(scope, { id: 'b', at: recordedAt, fromDestinationId: 'bin', amountLb: 1000 });
  });
  expect(rows).toMatchObject([
    { Date: '2026-10-14', From: 'Opening balance', To: 'Bin A', Crop: 'Corn', Bushels: '100' },
    { From: 'Bin A', To: 'Sold or out', 'Weight (lb)': '1000', 'Weight (kg)': '453.59' },
  ]);
});
