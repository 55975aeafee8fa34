import { insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { updateRecord } from './records';
import { listUnloadPositions } from './unload-positions';

const RANGE = { from: '2026-04-01T00:00:00.000Z', to: '2027-04-01T00:00:00.000Z' };
const BOUNDS = { west: -93.01, south: 41.99, east: -92.99, north: 42.01 };
const UNLOAD = { fieldId: 'north', lat: 42, lon: -93, recordedAt: '2026-10-14T12:00:00.000Z' };

async function listPositionsOf(...unloads) {
  const farmData = await openTestFarmData();
  return farmData.write(async (scope) => {
    for (const changes of unloads) {
      const { id } = await insertTransaction(scope, UNLOAD);
      await updateRecord(scope, 'transactions', id, changes);
    }
    return listUnloadPositions(scope, 'north', RANGE, BOUNDS);
  });
}

test('lists separate positions', async () => {
  expect(await listPositionsOf({}, { lat: 42.005 })).toEqual([
    { lat: 42, lon: -93 },
    { lat: 42.005, lon: -93 },
  ]);
});

test('merges positions that would be drawn on top of each other', async () => {
  expect(await listPositionsOf({}, { lat: 42.00001 })).toHaveLength(1);
});

test.each([
  ['of another field', { fieldId: 'south' }],
  ['of another season', { recordedAt: '2025-10-14T12:00:00.000Z' }],
  ['without coordinates', { lat: null, lon: null }],
  ['outside the bounds', { lat: 43 }],
  ['that is deleted', { deleted: true }],
])('leaves out a load %s', async (_description, changes) => {
  expect(await listPositionsOf(changes)).toEqual([]);
});
