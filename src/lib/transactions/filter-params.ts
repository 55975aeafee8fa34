import { LIST_ID_KEYS } from '@cartload/domain/entities/lists';
import type { TimeRange } from '@cartload/domain/season';
import { z } from 'zod';

import type { TransactionFilter } from '@/db/repositories/transaction-list';
import { getDayIntervalRange, type DayInterval } from '@/lib/day-interval';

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

export function getDayInterval({ firstDay, lastDay }: FilterParams): DayInterval | null {
  return firstDay && lastDay ? { firstDay, lastDay } : null;
}

/** A day interval in params replaces seasonRange. */
export function createTransactionFilter(params: FilterParams, seasonRange: TimeRange): TransactionFilter {
  const days = getDayInterval(params);
  const filter: TransactionFilter = {
    range: days ? getDayIntervalRange(days) : seasonRange,
  };
  for (const key of Object.values(LIST_ID_KEYS)) {
    filter[key] = params[key] === UNASSIGNED_PARAM ? null : params[key];
  }
  return filter;
}
