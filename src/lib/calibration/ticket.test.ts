import { listTicketLoads } from '@/db/repositories/calibration-loads';
import { splitTransaction } from '@/db/repositories/loads';
import { deleteLoads } from '@/db/repositories/transaction-bulk-edits';

import { insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { findExclusionReason, findTicketWarning, measureTicketLoads } from './ticket';

const UNWEIGHED = { measuredWeightLb: null, calibrationFactor: null };

/** Records one load per entry with the ids load-1, load-2 and so on, runs editLoads, and lists the ticket's loads. */
async function listLoads(entries, editLoads?) {
  const farmData = await openTestFarmData();
  return farmData.write(async (scope) => {
    for (const [index, entry] of entries.entries()) {
      await insertTransaction(scope, {
        id: `load-${index + 1}`,
        loadNumber: index + 1,
        cartId: 'cart',
        truckId: 'red',
        ...entry,
      });
    }
    await editLoads?.(scope);
    return listTicketLoads(scope, 'cart', 3);
  });
}

function splitOntoTruck(truckId) {
  const selection = { truckId, fieldId: null, cropId: null, destinationId: null };
  return (scope) => splitTransaction(scope, 'load-1', { ...selection, weightLb: 8000 });
}

describe('the listed loads', () => {
  test('are the latest, up to maxCount', async () => {
    expect(await listLoads([{}, {}, {}, {}])).toMatchObject([{ loadNumber: 4 }, { loadNumber: 3 }, { loadNumber: 2 }]);
  });

  test('omit the loads of another cart', async () => {
    expect(await listLoads([{ cartId: 'other' }])).toEqual([]);
  });

  test('omit deleted loads', async () => {
    expect(await listLoads([{}], (scope) => deleteLoads(scope, ['load-1']))).toEqual([]);
  });
});

describe('the measurement', () => {
  test('removes the factor that each load was recorded with', async () => {
    const loads = await listLoads([{ weightLb: 25_000, calibrationFactor: 1.25 }, { weightLb: 30_000 }]);
    expect(measureTicketLoads(loads)).toEqual({ rawLb: 50_000, cartWeightLb: 55_000 });
  });

  test('ignores an edit of the weight', async () => {
    const loads = await listLoads([{ weightLb: 20_000, measuredWeightLb: 28_000 }]);
    expect(measureTicketLoads(loads).rawLb).toBe(28_000);
  });

  test('counts a split load once, with its whole weight', async () => {
    expect(measureTicketLoads(await listLoads([{}], splitOntoTruck('red'))).rawLb).toBe(28_000);
  });
});

describe('the exclusion reason', () => {
  test.each([
    ['a typed load', { ...UNWEIGHED, kind: 'manual', cartId: null, loadNumber: null }, undefined, /^Typed in/],
    ['a recovered load', { ...UNWEIGHED, isEstimated: true }, undefined, /interruption/],
    ['a load split between trucks', {}, splitOntoTruck('white'), /between trucks/],
  ])('names %s', async (_description, entry, editLoads, expectedPattern) => {
    const [load] = await listLoads([entry], editLoads);
    expect(findExclusionReason(load)).toMatch(expectedPattern);
  });

  test('is null for a split load on one truck', async () => {
    const [load] = await listLoads([{}], splitOntoTruck('red'));
    expect(findExclusionReason(load)).toBeNull();
  });
});

test.each([
  ['another truck', { truckId: 'white' }, /different trucks/],
  ['an estimate', { isEstimated: true }, /estimated/],
])('warns about a selection that includes %s', async (_description, entry, expectedPattern) => {
  expect(findTicketWarning(await listLoads([{}, entry]))).toMatch(expectedPattern);
});
