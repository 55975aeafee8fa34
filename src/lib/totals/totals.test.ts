import { createDefaultCrops } from '@cartload/domain/default-crops';

import { activateFarm } from '@/db/repositories/active-farm';
import { updateRecord } from '@/db/repositories/records';

import { insertTransaction, openTestFarmData } from '../../../tests/support/records';
import { formatDryCaptions } from './total-captions';
import { getListTotals } from './totals';

const RANGE = { from: '2026-10-01T00:00:00.000Z', to: '2026-11-01T00:00:00.000Z' };
const CORN_LOAD = { fieldId: 'north', cropId: 'crop-corn', weightLb: 28_000, recordedAt: RANGE.from };
const crops = createDefaultCrops('farm');

let farmData;

beforeEach(async () => {
  farmData = await openTestFarmData();
});

/** Stores CORN_LOAD once with each set of overrides. */
function getFieldTotals(...overrides) {
  return farmData.write(async (scope) => {
    for (const values of overrides) await insertTransaction(scope, { ...CORN_LOAD, ...values });
    return getListTotals(scope, 'fields', RANGE);
  });
}

describe('getListTotals', () => {
  test('ranks the items by weight, with one total for unassigned loads', async () => {
    const { itemTotals } = await getFieldTotals(
      {},
      { fieldId: 'south', weightLb: 30_000 },
      { fieldId: null, weightLb: 9 },
    );
    expect(itemTotals.map((total) => total.itemId)).toEqual(['south', 'north', null]);
  });

  test('includes the start of the range and excludes its end', async () => {
    const totals = await getFieldTotals({ weightLb: 100 }, { weightLb: 200, recordedAt: RANGE.to });
    expect(totals.weightLb).toBe(100);
  });

  test('excludes the loads of another farm', async () => {
    await getFieldTotals({});
    await farmData.write((scope) => activateFarm(scope, 'other-farm'));
    expect(await getFieldTotals()).toMatchObject({ loadCount: 0, itemTotals: [] });
  });

  test('counts a split load once overall and once in each of its fields', async () => {
    const totals = await getFieldTotals({ id: 'load' }, { parentTransactionId: 'load', fieldId: 'south' });
    expect(totals).toMatchObject({ loadCount: 1, itemTotals: [{ loadCount: 1 }, { loadCount: 1 }] });
  });

  test('averages moisture by weight over the loads that have one', async () => {
    const { cropTotals } = await getFieldTotals(
      { weightLb: 30_000, moisturePct: 20 },
      { weightLb: 10_000, moisturePct: 12 },
      {},
    );
    expect(cropTotals[0].moisturePct).toBeCloseTo(18);
  });

  test('does not offset the shrink of a wet load with a load below the standard moisture', async () => {
    const { cropTotals } = await getFieldTotals(
      { weightLb: 8500, moisturePct: 20 },
      { weightLb: 8500, moisturePct: 10 },
    );
    expect(cropTotals[0].dryWeightLb).toBeCloseTo(8000 + 8500);
  });

  test.each([
    [25, 11.24],
    [25.5, 11.83],
  ])('shrinks %d%% moisture to a standard of 15.5%% by %d%%', async (moisturePct, shrinkPct) => {
    await farmData.write((scope) => updateRecord(scope, 'crops', 'crop-corn', { standardMoisturePct: 15.5 }));
    const { cropTotals } = await getFieldTotals({ weightLb: 100, moisturePct });
    expect(100 - cropTotals[0].dryWeightLb).toBeCloseTo(shrinkPct, 2);
  });
});

describe('formatDryCaptions', () => {
  test('gives dry bushels, yield and moisture for one crop', async () => {
    const totals = await getFieldTotals({ weightLb: 47_600, moisturePct: 20 });
    expect(formatDryCaptions(totals, crops, 4)).toEqual({
      bushels: '800 dry bu',
      bushelsPerAcre: '200 dry bu/ac',
      moisture: '20.0%',
      notes: [],
    });
  });

  test('gives no yield or moisture for two crops', async () => {
    const totals = await getFieldTotals(
      { moisturePct: 15 },
      { cropId: 'crop-soybeans', weightLb: 6000, moisturePct: 13 },
    );
    expect(formatDryCaptions(totals, crops, 4)).toMatchObject({
      bushels: '600 dry bu',
      bushelsPerAcre: null,
      moisture: null,
    });
  });

  test('gives no yield while a load has no crop, and says that dry bushels exclude it', async () => {
    const totals = await getFieldTotals({ moisturePct: 15 }, { cropId: null, moisturePct: 15 });
    expect(formatDryCaptions(totals, crops, 4)).toMatchObject({
      bushelsPerAcre: null,
      notes: ['Dry bushels leave out 1 load without a crop'],
    });
  });

  test('says how many loads count at wet weight', async () => {
    const totals = await getFieldTotals({ moisturePct: 20 }, {}, {});
    expect(formatDryCaptions(totals, crops).notes).toEqual(['2 loads without moisture counted at wet weight']);
  });

  test('labels the yield wet when no load has a moisture', async () => {
    expect(formatDryCaptions(await getFieldTotals({}), crops, 2)).toMatchObject({
      bushels: null,
      bushelsPerAcre: '250 wet bu/ac',
    });
  });
});
