import { getFieldSeasonTerms } from '@cartload/domain/field-season';

import { insertField, openTestFarmData } from '../../../tests/support/records';
import { saveFieldSeason, updateFieldWithTerms } from './field-seasons';

const TERMS = { cropId: 'crop-corn', acres: 78, landlordName: 'Berg', landlordSharePct: 40, insuranceUnit: '0001' };
let farmData;

beforeEach(async () => {
  farmData = await openTestFarmData();
  await farmData.write((scope) => insertField(scope, { id: 'north', acres: 80 }));
});

function saveTerms(seasonYear, changes) {
  return farmData.write((scope) => saveFieldSeason(scope, 'north', seasonYear, changes));
}

function getTerms(seasonYear) {
  const { fields, fieldSeasons } = farmData.catalog.getState();
  return getFieldSeasonTerms(fields[0], fieldSeasons, seasonYear);
}

test('every term but the crop carries forward', async () => {
  await saveTerms(2024, TERMS);
  expect(getTerms(2026)).toEqual({ ...TERMS, cropId: null });
});

test('setting the crop keeps the terms that were carried forward', async () => {
  await saveTerms(2025, TERMS);
  await saveTerms(2026, { cropId: 'crop-oats' });
  expect(getTerms(2026)).toEqual({ ...TERMS, cropId: 'crop-oats' });
});

test('a change leaves an earlier season as it was', async () => {
  await saveTerms(2025, TERMS);
  await saveTerms(2026, { acres: 60, landlordName: 'Olson', landlordSharePct: 50, insuranceUnit: '0002' });
  expect(getTerms(2025)).toEqual(TERMS);
});

test('new acres leave an earlier season without a record as it was', async () => {
  await farmData.write((scope) => updateFieldWithTerms(scope, 'north', 2026, { acres: 60 }));
  expect([getTerms(2025).acres, getTerms(2026).acres]).toEqual([80, 60]);
});

test('cleared acres do not fall back to the acres that the field was created with', async () => {
  await saveTerms(2026, { acres: null });
  expect(getTerms(2026).acres).toBeNull();
});

test('a rename writes no season record', async () => {
  await farmData.write((scope) => updateFieldWithTerms(scope, 'north', 2026, { name: 'Home' }));
  expect(farmData.catalog.getState()).toMatchObject({ fields: [{ name: 'Home' }], fieldSeasons: [] });
});
