import { getSeasonRange, type TimeRange } from '@cartload/domain/season';

import { formatDayInterval, getDayIntervalRange, type DayInterval } from '@/lib/day-interval';

export interface ReportPeriod {
  range: TimeRange;
  label: string;
  /** Identifies the period in a file name. */
  slug: string;
  /** Set only when range is this whole season, because part of a field's loads would understate its yield. */
  seasonYear?: number;
}

export function createSeasonPeriod(seasonYear: number, seasonStartMonth: number): ReportPeriod {
  const range = getSeasonRange(seasonYear, seasonStartMonth);
  return { range, label: `${seasonYear} harvest`, slug: String(seasonYear), seasonYear };
}

export function createDayPeriod(days: DayInterval): ReportPeriod {
  const { firstDay, lastDay } = days;
  return {
    range: getDayIntervalRange(days),
    label: formatDayInterval(days),
    slug: firstDay === lastDay ? firstDay : `${firstDay}-to-${lastDay}`,
  };
}
