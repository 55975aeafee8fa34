import { getDayRange, type TimeRange } from '@cartload/domain/season';
import dayjs from 'dayjs';

import { formatDay } from './format-date';

/** Local days as "YYYY-MM-DD", both included. */
export interface DayInterval {
  firstDay: string;
  lastDay: string;
}

export function formatDayParam(date: dayjs.ConfigType): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Returns local midnight. `new Date(day)` would return midnight UTC. */
function parseDayParam(day: string): Date {
  return dayjs(day).toDate();
}

export function formatDayInterval({ firstDay, lastDay }: DayInterval): string {
  return firstDay === lastDay ? formatDay(firstDay) : `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
}

export function getDayIntervalRange({ firstDay, lastDay }: DayInterval): TimeRange {
  return getDayRange(parseDayParam(firstDay), parseDayParam(lastDay));
}
