import { LIST_ID_KEYS } from '@cartload/domain/entities/lists';
import { getDayRange, type TimeRange } from '@cartload/domain/season';
import dayjs from 'dayjs';
import { z } from 'zod';

import type { TransactionFilter } from '@/db/repositories/transaction-list';
import { formatDay } from '@/lib/format-date';

/** The id parameter that matches loads without a field, truck, destination or crop. */
export const UNASSIGNED_PARAM = 'none';

const idParamSchema = z.string().min(1).optional().catch(undefined);
const dayParamSchema = z.iso.date().optional().catch(undefined);

/** The query parameters of /transactions. A malformed value counts as absent. */
export const filterParamsSchema = z.object({
  fieldId: idParamSchema,
  truckId: idParamSchema,
  destinationId: idParamSchema,
  cropId: idParamSchema,
  firstDay: dayParamSchema,
  lastDay: dayParamSchema,
});
export type FilterParams = z.infer<typeof filterParamsSchema>;

/** Local days as "YYYY-MM-DD", both included. */
export interface DayInterval {
  firstDay: string;
  lastDay: string;
}

export function formatDayParam(date: dayjs.ConfigType): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Returns local midnight. `new Date(day)` would return midnight UTC. */
export function parseDayParam(day: string): Date {
  return dayjs(day).toDate();
}

export function getDayInterval({ firstDay, lastDay }: FilterParams): DayInterval | null {
  return firstDay && lastDay ? { firstDay, lastDay } : null;
}

export function formatDayInterval({ firstDay, lastDay }: DayInterval): string {
  return firstDay === lastDay ? formatDay(firstDay) : `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
}

/** A day interval in params replaces seasonRange. */
export function createTransactionFilter(params: FilterParams, seasonRange: TimeRange): TransactionFilter {
  const days = getDayInterval(params);
  const filter: TransactionFilter = {
    range: days ? getDayRange(parseDayParam(days.firstDay), parseDayParam(days.lastDay)) : seasonRange,
  };
  for (const key of Object.values(LIST_ID_KEYS)) {
    filter[key] = params[key] === UNASSIGNED_PARAM ? null : params[key];
  }
  return filter;
}
