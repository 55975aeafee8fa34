import { insertField, openTestFarmData } from '../../../tests/support/records';
import { activateFarm } from './active-farm';
import { findRecord, listRecords, updateRecord } from './records';

let farmData;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2026-10-14T12:00:00.000Z') });
  farmData = await openTestFarmData();
  await farmData.write((scope) => insertField(scope, { id: 'north' }));
});

test('an edit gets a later updatedAt even after the clock moved backwards', async () => {
  jest.setSystemTime(Date.parse('2020-01-01T00:00:00.000Z'));
  const field = await farmData.write((scope) => updateRecord(scope, 'fields', 'north', { name: 'Renamed' }));
  expect(field.updatedAt).toBe('2026-10-14T12:00:00.001Z');
});

test('a record that the server would reject is not stored', async () => {
  await expect(farmData.write((scope) => insertField(scope, { name: 'x'.repeat(61) }))).rejects.toThrow('at most 60');
});

test('listRecords omits deleted records', async () => {
  await farmData.write((scope) => updateRecord(scope, 'fields', 'north', { deleted: true }));
  expect(await farmData.read((scope) => listRecords(scope, 'fields'))).toEqual([]);
});

test('a record of one farm is not found in another', async () => {
  await farmData.write((scope) => activateFarm(scope, 'other-farm'));
  expect(await farmData.read((scope) => findRecord(scope, 'fields', 'north'))).toBeNull();
});

test('activating a farm again keeps an edited default crop', async () => {
  await farmData.write((scope) => updateRecord(scope, 'crops', 'crop-corn', { standardMoisturePct: 15.5 }));
  await farmData.write((scope) => activateFarm(scope, scope.farmId));
  expect(await farmData.read((scope) => findRecord(scope, 'crops', 'crop-corn'))).toMatchObject({
    standardMoisturePct: 15.5,
  });
});
