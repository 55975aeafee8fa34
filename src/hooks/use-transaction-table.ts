import { keepPreviousData } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import type { TransactionFilter } from '@/db/repositories/transaction-list';
import {
  countTableRows,
  listSortedRowIds,
  listTableRows,
  SORT_COLUMNS,
  type TableRow,
  type TableSort,
} from '@/db/repositories/transaction-table';

import { useFarmQuery } from './use-farm-data';
import { usePreference } from './use-preferences';

const PAGE_ROW_COUNT = 50;

const sortParamsSchema = z.object({
  sort: z.enum(SORT_COLUMNS).catch('time'),
  order: z.enum(['asc', 'desc']).catch('desc'),
});
type SortParams = z.infer<typeof sortParamsSchema>;

/** The table's sort, which is stored in the URL. */
export function useSortParams(): [SortParams, (params: SortParams) => void] {
  return [sortParamsSchema.parse(useLocalSearchParams()), (params) => router.setParams(params)];
}

export function useTableRowCount(filter: TransactionFilter) {
  return useFarmQuery(['tableRowCount', filter], (scope) => countTableRows(scope, filter), {
    subscribed: useIsFocused(),
  });
}

/** The previous order stays until the next is ready, so the table never flashes empty. */
export function useSortedRowIds(filter: TransactionFilter, extent: 'top' | 'all') {
  const [{ sort: column, order }] = useSortParams();
  const [unit] = usePreference('unit');
  const sort: TableSort = { column: column === 'weight' && unit === 'bu' ? 'bushels' : column, direction: order };
  return useFarmQuery(
    ['sortedRowIds', filter, sort, extent],
    (scope) => listSortedRowIds(scope, filter, sort, extent),
    {
      placeholderData: keepPreviousData,
      subscribed: useIsFocused(),
    },
  );
}

/** Returns the rows by row id, for the indexes from startIndex to endIndex and a page on either side. */
export function useTableRows(rowIds: number[], startIndex: number, endIndex: number) {
  const firstPageIndex = Math.max(Math.floor(startIndex / PAGE_ROW_COUNT) - 1, 0);
  const endPageIndex = Math.ceil(endIndex / PAGE_ROW_COUNT) + 1;
  const pageRowIds = rowIds.slice(firstPageIndex * PAGE_ROW_COUNT, endPageIndex * PAGE_ROW_COUNT);
  return useFarmQuery<Record<number, TableRow>>(
    ['tableRows', pageRowIds],
    async (scope) => keyBy(await listTableRows(scope, pageRowIds), (row) => row.rowId),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
