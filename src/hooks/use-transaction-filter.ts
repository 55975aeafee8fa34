import { router, useLocalSearchParams } from 'expo-router';
import { mapValues } from 'es-toolkit';

import { formatDayInterval } from '@/lib/day-interval';
import {
  createTransactionFilter,
  filterParamsSchema,
  getDayInterval,
  type FilterParams,
} from '@/lib/transactions/filter-params';

import { useSeason } from './use-season';

/** The filter of the Transactions screen, which is stored in the URL. */
export function useTransactionFilter() {
  const params = filterParamsSchema.parse(useLocalSearchParams());
  const { seasonYear, range } = useSeason();
  const days = getDayInterval(params);
  return {
    params,
    filter: createTransactionFilter(params, range),
    periodLabel: days ? formatDayInterval(days) : `${seasonYear} harvest`,
    isFiltered: Object.values(params).some((value) => value !== undefined),
    /** Undefined removes a parameter. */
    setParams: (changes: FilterParams) => router.setParams(changes),
    clearParams: () => router.setParams(mapValues(params, () => undefined)),
  };
}
