import { openTestFarmData } from '../../../../tests/support/records';
import {
  getDocumentText,
  insertCornLoads,
  insertFieldAndSeason,
  MARKUP_NAME,
  SEASON_YEAR,
} from '../../../../tests/support/reports';
import { buildLandlordStatement } from './landlord-statement';
import { listLandlords } from './landlords';

const ANNA_TERMS = { landlordName: 'Anna Berg', landlordSharePct: 50, acres: 2 };

let farmData;

beforeEach(async () => {
  farmData = await openTestFarmData();
  await farmData.write((scope) => insertFieldAndSeason(scope, { id: 'north' }, ANNA_TERMS));
});

function insertSouthField(terms, seasonYear) {
  return farmData.write((scope) => insertFieldAndSeason(scope, { id: 'south', name: 'South 40' }, terms, seasonYear));
}

async function buildStatement(loads, landlordIndex = 0) {
  await farmData.write((scope) => insertCornLoads(scope, loads));
  const landlord = listLandlords(farmData.catalog.getState(), SEASON_YEAR)[landlordIndex];
  return buildLandlordStatement(farmData, landlord, SEASON_YEAR, 'lb');
}

async function getStatementText(loads, landlordIndex) {
  return getDocumentText(await buildStatement(loads, landlordIndex));
}

test('states the dry bushels of a field and the share of them', async () => {
  expect(await getStatementText([{ moisturePct: 32 }])).toContain(
    'North 80 Corn 2 1 28,000 32.0% 400.0 200.0 50% 200.0',
  );
});

test('adds up different shares of one crop', async () => {
  await insertSouthField({ ...ANNA_TERMS, landlordSharePct: 10 });
  expect(await getStatementText([{}, { fieldId: 'south' }])).toContain('Corn share 300.0 of 1,000.0 dry bushels');
});

test('keeps the shares of different crops apart', async () => {
  const text = await getStatementText([{}, { cropId: 'crop-soybeans', weightLb: 6000 }]);
  expect(text).toContain('Corn share 250.0 of 500.0 dry bushels Soybeans share 50.0 of 100.0 dry bushels');
});

test('contains nothing of another landlord', async () => {
  await insertSouthField({ landlordName: 'Zane Ford', landlordSharePct: 37 });
  expect((await buildStatement([{}, { fieldId: 'south', weightLb: 12_345 }])).html).not.toMatch(
    /Zane|South 40|12,345|37%/,
  );
});

test('treats names that differ in case and spacing as one landlord', async () => {
  await insertSouthField({ ...ANNA_TERMS, landlordName: 'anna  berg' });
  expect(listLandlords(farmData.catalog.getState(), SEASON_YEAR)).toMatchObject([
    { name: 'Anna Berg', leases: [{}, {}] },
  ]);
});

test('carries the terms of an earlier season forward', async () => {
  await insertSouthField({ landlordName: 'Zane Ford', landlordSharePct: 20 }, SEASON_YEAR - 2);
  expect(await getStatementText([{ fieldId: 'south' }], 1)).toContain('Zane Ford Corn share 100.0');
});

test('states only the harvest when no share is set', async () => {
  await insertSouthField({ landlordName: 'Zane Ford' });
  expect(await getStatementText([{ fieldId: 'south' }], 1)).toContain('Corn harvested 500.0 dry bushels');
});

test.each([
  [[{}, {}, { moisturePct: 17 }], 'North 80, Corn: 2 loads without moisture counted at wet weight.'],
  [[{ moisturePct: 17 }], 'Every load has a moisture reading.'],
  [[{ cropId: null }], 'North 80: 1 load without a crop left out of the bushels and the share.'],
  [[], 'North 80: no loads this season.'],
])('explains the loads %j with "%s"', async (loads, expectedNote) => {
  expect(await getStatementText(loads)).toContain(expectedNote);
});

test('keeps markup in a name as text', async () => {
  await insertSouthField({ landlordName: MARKUP_NAME });
  expect(await getStatementText([], 1)).toContain(`Prepared for ${MARKUP_NAME}`);
});

test('removes path separators from the file name', async () => {
  await insertSouthField({ landlordName: 'Zane c/o ../Müller: Trust' });
  expect((await buildStatement([], 1)).fileName).toBe('landlord-statement-2026-zane-c-o-müller-trust.pdf');
});
