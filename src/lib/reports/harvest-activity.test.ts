import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { splitTransaction } from '@/db/repositories/loads';
import { updateRecord } from '@/db/repositories/records';
import { getListTotals } from '@/lib/totals/totals';

import { openTestFarmData } from '../../../tests/support/records';
import { getOctoberTime, insertCornLoads, SEASON_PERIOD } from '../../../tests/support/reports';
import { setTimeZone } from '../../../tests/support/time-zone';
import { fillIdleDays, getHarvestActivity } from './harvest-activity';

async function getActivity(loads) {
  const farmData = await openTestFarmData();
  await farmData.write((scope) => insertCornLoads(scope, loads));
  return farmData.read((scope) => getHarvestActivity(scope, SEASON_PERIOD.range));
}

function getActivityAt(...timestamps) {
  return getActivity(timestamps.map((recordedAt) => ({ recordedAt })));
}

describe('getHarvestActivity', () => {
  test('sums each crop of a day separately', async () => {
    const { dayTotals } = await getActivity([{}, { recordedAt: getOctoberTime(14, 20) }, { cropId: 'crop-oats' }]);
    const cropWeights = [
      { cropId: 'crop-corn', weightLb: 56_000 },
      { cropId: 'crop-oats', weightLb: 28_000 },
    ];
    expect(dayTotals).toEqual([{ day: '2026-10-14', loadCount: 3, cropWeights }]);
  });

  test('counts only the hours that have a load', async () => {
    const activity = await getActivityAt(getOctoberTime(1, 9, 5), getOctoberTime(1, 9, 55), getOctoberTime(20, 9));
    expect(activity.activeHourCount).toBe(2);
  });

  test('excludes loads outside the range', async () => {
    expect((await getActivityAt(SEASON_PERIOD.range.to)).dayTotals).toEqual([]);
  });

  test('counts a load with two parts and no original once', async () => {
    const { dayTotals } = await getActivity([{ parentTransactionId: 'unsynced' }, { parentTransactionId: 'unsynced' }]);
    expect(dayTotals[0].loadCount).toBe(1);
  });

  test('keeps the 25 hours of the day on which daylight saving time ends together', async () => {
    setTimeZone('America/Chicago');
    const { dayTotals } = await getActivityAt('2026-11-01T05:00:00.000Z', '2026-11-02T05:59:59.999Z');
    expect(dayTotals).toMatchObject([{ day: '2026-11-01', loadCount: 2 }]);
  });

  test('counts the repeated hour of that day as two hours with one clock time', async () => {
    setTimeZone('America/Chicago');
    const activity = await getActivityAt('2026-11-01T06:30:00.000Z', '2026-11-01T07:30:00.000Z');
    expect([activity.activeHourCount, activity.loadCountsByHour[1]]).toEqual([2, 2]);
  });

  test.each(['America/St_Johns', 'Australia/Adelaide', 'Asia/Kathmandu'])(
    'splits days and hours at midnight in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const { dayTotals, loadCountsByHour } = await getActivityAt(getOctoberTime(14, 23, 59), getOctoberTime(15, 0));
      expect(dayTotals.map(({ day }) => day)).toEqual(['2026-10-14', '2026-10-15']);
      expect([loadCountsByHour[23], loadCountsByHour[0]]).toEqual([1, 1]);
    },
  );

  test('adds up to Totals for any loads, splits and deletions', async () => {
    const loadArbitrary = fc.record({
      weightLb: fc.integer({ min: 1000, max: 60_000 }),
      cropId: fc.constantFrom('crop-corn', 'crop-oats', null),
      recordedAt: fc.nat(5000).map((minute) => getOctoberTime(1, 0, minute)),
      isSplit: fc.boolean(),
      isDeleted: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(loadArbitrary), async (loads) => {
      const farmData = await openTestFarmData();
      await farmData.write(async (scope) => {
        for (const [index, { isSplit, isDeleted, ...values }] of loads.entries()) {
          const id = `load-${index}`;
          await insertCornLoads(scope, [{ id, ...values }]);
          if (isSplit) await splitTransaction(scope, id, { weightLb: 400, cropId: 'crop-rye' });
          if (isDeleted) await updateRecord(scope, 'transactions', id, { deleted: true });
        }
        const totals = await getListTotals(scope, 'fields', SEASON_PERIOD.range);
        const { dayTotals, loadCountsByHour } = await getHarvestActivity(scope, SEASON_PERIOD.range);
        const weights = dayTotals.flatMap((total) => total.cropWeights);

        expect(sumBy(weights, (weight) => weight.weightLb)).toBe(totals.weightLb);
        expect(sumBy(dayTotals, (total) => total.loadCount)).toBe(totals.loadCount);
        expect(sum(loadCountsByHour)).toBe(totals.loadCount);
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('fillIdleDays', () => {
  const createTotals = (...days) => days.map((day) => ({ day, loadCount: 1, cropWeights: [] }));

  test('adds the days without loads, also when daylight saving time begins', () => {
    setTimeZone('Australia/Adelaide');
    expect(fillIdleDays(createTotals('2026-10-03', '2026-10-05'))).toMatchObject([
      { day: '2026-10-03', loadCount: 1 },
      { day: '2026-10-04', loadCount: 0 },
      { day: '2026-10-05', loadCount: 1 },
    ]);
  });

  test('returns null for harvests that are months apart', () => {
    expect(fillIdleDays(createTotals('2026-07-04', '2026-10-14'))).toBeNull();
  });
});
