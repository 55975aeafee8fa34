import { MINUTE_MS } from '@cartload/domain/durations';
import type { TimeRange } from '@cartload/domain/season';
import dayjs from 'dayjs';
import { groupBy, keyBy, range as createRange, sumBy } from 'es-toolkit';

import type { FarmScope } from '@/db/farm-scope';
import { listIntervalSums, type IntervalSum } from '@/db/repositories/interval-sums';
import { formatDayParam } from '@/lib/day-interval';
import type { CropWeight } from '@/lib/totals/weight-total';

/** Over more calendar days than this, the days without loads would leave the other bars too narrow to read. */
const MAX_FILLED_DAY_COUNT = 62;

export interface DayTotal {
  /** The local day as "YYYY-MM-DD". */
  day: string;
  loadCount: number;
  cropWeights: CropWeight[];
}

export interface HarvestActivity {
  /** The local days that have a load, oldest first. */
  dayTotals: DayTotal[];
  /** Indexed by the local hour of the day, from 0 to 23. */
  loadCountsByHour: number[];
  /** The number of local clock hours that have a load. */
  activeHourCount: number;
}

export async function getHarvestActivity(scope: FarmScope, range: TimeRange): Promise<HarvestActivity> {
  const sumsByDayStartMs = new Map<number, IntervalSum[]>();
  const loadCountsByHour = Array<number>(24).fill(0);
  const hourStartsMs = new Set<number>();

  for (const sum of await listIntervalSums(scope, range)) {
    const start = new Date(sum.startMs);
    loadCountsByHour[start.getHours()]! += sum.loadCount;
    // setMinutes(0) would merge the two hours that share a clock time when daylight saving time ends.
    hourStartsMs.add(sum.startMs - start.getMinutes() * MINUTE_MS);

    const dayStartMs = start.setHours(0, 0);
    if (!sumsByDayStartMs.has(dayStartMs)) sumsByDayStartMs.set(dayStartMs, []);
    sumsByDayStartMs.get(dayStartMs)!.push(sum);
  }

  const dayTotals = [...sumsByDayStartMs].map(([dayStartMs, sums]) => getDayTotal(dayStartMs, sums));
  return { dayTotals, loadCountsByHour, activeHourCount: hourStartsMs.size };
}

function getDayTotal(dayStartMs: number, sums: IntervalSum[]): DayTotal {
  const cropWeights = Object.values(groupBy(sums, (sum) => sum.cropId ?? '')).map((cropSums) => ({
    cropId: cropSums[0]!.cropId,
    weightLb: sumBy(cropSums, (sum) => sum.weightLb),
  }));
  return { day: formatDayParam(dayStartMs), loadCount: sumBy(sums, (sum) => sum.loadCount), cropWeights };
}

/** Adds an empty total for each day between those of dayTotals. Returns null beyond MAX_FILLED_DAY_COUNT days. */
export function fillIdleDays(dayTotals: DayTotal[]): DayTotal[] | null {
  if (dayTotals.length === 0) return [];
  const firstDay = dayjs(dayTotals[0]!.day);
  const dayCount = Math.round(dayjs(dayTotals.at(-1)!.day).diff(firstDay, 'day', true)) + 1;
  if (dayCount > MAX_FILLED_DAY_COUNT) return null;

  const totalsByDay = keyBy(dayTotals, (total) => total.day);
  return createRange(dayCount)
    .map((dayIndex) => formatDayParam(firstDay.add(dayIndex, 'day')))
    .map((day) => totalsByDay[day] ?? { day, loadCount: 0, cropWeights: [] });
}
