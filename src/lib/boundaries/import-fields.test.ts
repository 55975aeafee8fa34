import { getFieldSeasonTerms } from '@cartload/domain/field-season';

import { updateRecord } from '@/db/repositories/records';

import { createGeoJson, createShapes, readFields } from '../../../tests/support/boundary-files';
import { insertField, openTestFarmData } from '../../../tests/support/records';
import { getFieldBoundary } from './field-boundary';
import { importFields, matchCandidates } from './import-fields';

let farmData;

beforeEach(async () => {
  farmData = await openTestFarmData();
});

const getFields = () => farmData.catalog.getState().fields;

function getAcres(seasonYear) {
  return getFieldSeasonTerms(getFields()[0], farmData.catalog.getState().fieldSeasons, seasonYear).acres;
}

/** Each name is a 40-acre outline. */
async function createPreview(...names) {
  const candidates = await readFields(createGeoJson(createShapes(...names.map((name) => ({ name })))));
  return matchCandidates(candidates, farmData.catalog.getState(), 2026);
}

function applyPreview(candidates) {
  return farmData.write((scope) => importFields(scope, candidates, 2026));
}

async function importOutlines(...names) {
  await applyPreview(await createPreview(...names));
}

test('adds a field with its acres and a MultiPolygon boundary', async () => {
  await importOutlines('North');
  expect(getFields()).toMatchObject([{ name: 'North', acres: 40 }]);
  expect(getFieldBoundary(getFields()[0]).type).toBe('MultiPolygon');
});

test('a repeated import changes no record', async () => {
  await importOutlines('North', 'South');
  const catalog = farmData.catalog.getState();
  await importOutlines('North', 'South');
  expect(farmData.catalog.getState()).toEqual(catalog);
});

test('a repeated import does not duplicate a field that was renamed', async () => {
  await importOutlines('North');
  await farmData.write((scope) => updateRecord(scope, 'fields', getFields()[0].id, { name: 'Home' }));
  await importOutlines('North');
  expect(getFields()).toMatchObject([{ name: 'Home' }]);
});

test('gives the boundary to the field with that name, and keeps its spelling', async () => {
  await farmData.write((scope) => insertField(scope, { name: 'Dad’s 80' }));
  await importOutlines("DAD'S 80");
  expect(getFields()).toMatchObject([{ name: 'Dad’s 80', boundaryGeoJson: expect.any(String) }]);
});

test('matches a field that was added after the preview', async () => {
  const preview = await createPreview('North');
  await farmData.write((scope) => insertField(scope, { name: 'North' }));
  await applyPreview(preview);
  expect(getFields()).toHaveLength(1);
});

test('keeps acres that the user typed', async () => {
  await farmData.write((scope) => insertField(scope, { name: 'North', acres: 38.5 }));
  await importOutlines('North');
  expect(getAcres(2026)).toBe(38.5);
});

test('fills in missing acres from this season on', async () => {
  await farmData.write((scope) => insertField(scope, { name: 'North' }));
  await importOutlines('North');
  expect([getAcres(2025), getAcres(2026)]).toEqual([null, 40]);
});

test('a new boundary replaces measured acres without changing an earlier season', async () => {
  await importOutlines('North');
  await importOutlines('North', 'North');
  expect([getAcres(2025), getAcres(2026)]).toEqual([40, 80]);
});

test('imports nothing when one field fails', async () => {
  const [north, south] = await createPreview('North', 'South');
  await expect(applyPreview([north, { ...south, acres: -1 }])).rejects.toThrow();
  expect(getFields()).toEqual([]);
});
