import Papa from 'papaparse';

import { getListTotals } from '@/lib/totals/totals';

import { insertField, openTestFarmData } from '../../../tests/support/records';
import { getOctoberTime, insertCornLoads, SEASON_PERIOD, SEASON_YEAR } from '../../../tests/support/reports';
import { getHarvestActivity } from './harvest-activity';
import { formatReportCsv } from './report-csv';
import { getAverageLoad, getLoadsPerHour, listFieldYields } from './report-figures';
import { createDayPeriod } from './report-period';

let farmData;
let catalog;

beforeEach(async () => {
  farmData = await openTestFarmData();
  await farmData.write(async (scope) => {
    await insertField(scope, { id: 'north', name: 'North 80', acres: 5 });
    await insertField(scope, { id: 'south', name: '=South, "lower"', acres: 2 });
    await insertField(scope, { id: 'unmeasured', name: 'Creek' });
  });
  catalog = farmData.catalog.getState();
});

function getReport(loads, period = SEASON_PERIOD) {
  return farmData.write(async (scope) => {
    await insertCornLoads(scope, loads);
    const totals = await getListTotals(scope, 'fields', period.range);
    return { period, totals, activity: await getHarvestActivity(scope, period.range) };
  });
}

describe('getAverageLoad', () => {
  test('counts a split load once', async () => {
    const { totals } = await getReport([{ id: 'original' }, { parentTransactionId: 'original', weightLb: 2000 }]);
    expect(getAverageLoad(totals, 'lb', catalog.crops)).toBe(30_000);
  });

  test('averages bushels over the loads that have a crop', async () => {
    const { totals } = await getReport([{}, { cropId: null }]);
    expect(getAverageLoad(totals, 'bu', catalog.crops)).toBe(500);
  });

  test('returns null for bushels when no load has a crop', async () => {
    const { totals } = await getReport([{ cropId: null }]);
    expect(getAverageLoad(totals, 'bu', catalog.crops)).toBeNull();
  });
});

test('getLoadsPerHour divides by the hours with unloading', async () => {
  expect(getLoadsPerHour(await getReport([{}, {}, { recordedAt: getOctoberTime(30) }]))).toBe(1.5);
});

describe('listFieldYields', () => {
  async function getYields(loads) {
    const { totals } = await getReport(loads);
    return listFieldYields(totals.itemTotals, catalog, SEASON_YEAR).map(({ field, bushelsPerAcre }) => [
      field.id,
      bushelsPerAcre,
    ]);
  }

  test('ranks fields by dry bushels per acre', async () => {
    const loads = [{}, {}, { fieldId: 'south', moisturePct: 32 }, { weightLb: 2800 }];
    expect(await getYields(loads)).toEqual([
      ['north', 210],
      ['south', 200],
    ]);
  });

  test.each([
    ['has no acres', [{ fieldId: 'unmeasured' }]],
    ['has two crops', [{}, { cropId: 'crop-oats' }]],
  ])('omits a field that %s', async (_reason, loads) => {
    expect(await getYields(loads)).toEqual([]);
  });
});

describe('formatReportCsv', () => {
  async function getRows(loads, period) {
    return Papa.parse(formatReportCsv(await getReport(loads, period), catalog), { header: true, skipEmptyLines: true })
      .data;
  }

  test('has the total and one row per crop, field and day', async () => {
    const rows = await getRows([{}, { fieldId: null, weightLb: 5600, recordedAt: getOctoberTime(15) }]);
    expect(rows.map((row) => [row.Group, row.Name, row.Loads, row.Bushels])).toEqual([
      ['Total', 'My farm', '2', '600'],
      ['Crop', 'Corn', '2', '600'],
      ['Field', 'North 80', '1', '500'],
      ['Field', 'No field', '1', '100'],
      ['Day', '2026-10-14', '1', '500'],
      ['Day', '2026-10-15', '1', '100'],
    ]);
  });

  test('gives a field its dry bushels and yield', async () => {
    const [, , fieldRow] = await getRows([{ moisturePct: 32 }]);
    expect(fieldRow).toMatchObject({ 'Dry bushels': '400', 'Moisture (%)': '32', 'Dry bushels per acre': '80' });
  });

  test('gives no yield for part of a season', async () => {
    const [, , fieldRow] = await getRows([{}], createDayPeriod({ firstDay: '2026-10-14', lastDay: '2026-10-14' }));
    expect(fieldRow['Dry bushels per acre']).toBe('');
  });

  test('keeps a name that looks like a formula as text', async () => {
    const [, , fieldRow] = await getRows([{ fieldId: 'south' }]);
    expect(fieldRow.Name).toBe(`'=South, "lower"`);
  });
});
