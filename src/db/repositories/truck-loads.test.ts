import { DAY_MS } from '@cartload/domain/durations';

import { insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { splitTransaction } from './loads';
import { upsertRecord } from './records';
import { getTruckLoad } from './truck-loads';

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

test('an emptiedAt from a device whose clock is a day ahead hides no load', async () => {
  const emptiedAt = new Date(Date.now() + DAY_MS).toISOString();
  const saveStatus = (scope) => upsertRecord(scope, 'truckStatuses', 'red', { truckId: 'red', emptiedAt });
  expect(await getRedTruckWeightLb(saveStatus)).toBe(28_000);
});
