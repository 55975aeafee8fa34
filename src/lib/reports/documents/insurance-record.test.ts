import { insertRecord } from '@/db/repositories/records';

import { loadDemoSeason } from '../../../../dev/demo/load-demo-season';
import { insertDestination, openTestFarmData } from '../../../../tests/support/records';
import {
  getDocumentText,
  getOctoberTime,
  insertCornLoads,
  insertFieldAndSeason,
  MARKUP_NAME,
  SEASON_YEAR,
} from '../../../../tests/support/reports';
import { buildInsuranceRecord } from './insurance-record';

const PART = { parentTransactionId: 'original', measuredWeightLb: null, weightLb: 2000, fieldId: 'south' };

let farmData;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(getOctoberTime(20)) });
  farmData = await openTestFarmData();
  await farmData.write(async (scope) => {
    await insertFieldAndSeason(scope, { id: 'north' }, { insuranceUnit: '0001-0002', acres: 80 });
    await insertFieldAndSeason(scope, { id: 'south', name: MARKUP_NAME }, { insuranceUnit: '0001-0002' });
    await insertDestination(scope, { id: 'bin', locationDescription: 'Home yard' });
  });
});

async function getRecordText(loads, coverage = { name: 'Whole farm' }) {
  await farmData.write((scope) => insertCornLoads(scope, loads));
  return getDocumentText(await buildInsuranceRecord(farmData, coverage, SEASON_YEAR, 'lb'));
}

test('names the farm, crop, unit and field', async () => {
  expect(await getRecordText([{}])).toMatch(/My farm .* Corn · Unit 0001-0002 · North 80 · 80 ac/);
});

test('lists the number, date, weight, moisture, destination and location of a load', async () => {
  const text = await getRecordText([{ loadNumber: 312, moisturePct: 32, destinationId: 'bin' }]);
  expect(text).toContain('312 Oct 14, 2026 12:00 PM 28,000 32.0% 400.0 Bin A Home yard Total');
});

test('sums the fields of a unit, with a load split between them counted once', async () => {
  const text = await getRecordText([{ id: 'original', weightLb: 26_000 }, PART]);
  expect(text).toContain(`Corn 0001-0002 North 80 · ${MARKUP_NAME} 1 28,000 500.0`);
});

test.each([
  ['Typed in', { kind: 'manual', measuredWeightLb: null }],
  ['Estimated', { isEstimated: true }],
  ['Edited from 27,000 lb', { measuredWeightLb: 27_000 }],
])('marks a load as "%s"', async (expectedMark, values) => {
  expect(await getRecordText([values])).toContain(`500.0 — ${expectedMark} Total`);
});

test('does not mark a split load as edited when its other part is outside the record', async () => {
  const text = await getRecordText([{ id: 'original', measuredWeightLb: 30_000 }, PART], {
    name: 'North 80',
    fieldId: 'north',
  });
  expect(text).toContain('500.0 — Split from 30,000 lb Total 28,000');
});

test('marks a part as edited when its load no longer adds up to the scale weight', async () => {
  const text = await getRecordText([{ id: 'original', measuredWeightLb: 29_000 }, PART], {
    name: 'South',
    fieldId: 'south',
  });
  expect(text).toContain('Edited from 29,000 lb Split from 30,000 lb Total 2,000');
});

test('says how many loads have no moisture', async () => {
  expect(await getRecordText([{}, {}, { moisturePct: 17 }])).toContain('2 loads without moisture');
});

function insertCalibration(year, values) {
  const calibration = {
    kind: 'scale',
    calibratedAt: `${year}-09-15T12:00:00.000Z`,
    cartId: 'cart',
    fieldId: null,
    cropId: null,
    cartWeightLb: 10_000,
    referenceWeightLb: 10_200,
  };
  return farmData.write((scope) => insertRecord(scope, 'calibrationRecords', { ...calibration, ...values }));
}

test('lists the calibrations of the season and the last one before it', async () => {
  for (const [year, calibrationFactor] of Object.entries({ 2024: 1.01, 2025: 1.02, 2026: 1.03, 2027: 1.04 })) {
    await insertCalibration(year, { calibrationFactor });
  }
  expect((await getRecordText([{}])).match(/1\.0\d00/g)).toEqual(['1.0200', '1.0300']);
});

test('lists a factor that was set remotely before the season', async () => {
  await insertCalibration(2025, { kind: 'remote', cartWeightLb: 0, referenceWeightLb: 0, calibrationFactor: 1.05 });
  expect(await getRecordText([{}])).toMatch(/Factor set remotely by the owner[ —|]+1\.0500/);
});

test('rejects a season without loads', async () => {
  await expect(getRecordText([])).rejects.toThrow('There are no loads to export.');
});

test('rejects more loads than its limit, and says what to do', async () => {
  await farmData.write((scope) => loadDemoSeason(scope, { transactionCount: 5000 }));
  await expect(getRecordText([{}])).rejects.toThrow(
    'One file holds up to 5,000 loads, and this would have 5,001. Make one record for each field.',
  );
});
