import { DAY_MS } from '@cartload/domain/durations';

import { insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { splitTransaction } from './loads';
import { getTruckLoad, saveTruckEmptiedAt } from './truck-loads';

async function getRedTruckWeightLb(mutation) {
  const farmData = await openTestFarmData();
  await farmData.write((scope) => insertTransaction(scope, { id: 'load', truckId: 'red', weightLb: 28_000 }));
  await farmData.write(mutation);
  return (await farmData.read((scope) => getTruckLoad(scope, 'red'))).weightLb;
}

test('excludes a part that was split off to another truck', async () => {
  const splitLoad = (scope) => splitTransaction(scope, 'load', { weightLb: 8000, truckId: 'blue' });
  expect(await getRedTruckWeightLb(splitLoad)).toBe(20_000);
});

test('an emptiedAt from a clock that was a day ahead hides no load', async () => {
  const emptiedAt = new Date(Date.now() + DAY_MS).toISOString();
  expect(await getRedTruckWeightLb((scope) => saveTruckEmptiedAt(scope, { truckId: 'red', emptiedAt }))).toBe(28_000);
});
