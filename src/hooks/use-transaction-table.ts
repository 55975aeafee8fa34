import { keepPreviousData } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import type { FarmScope } from '@/db/farm-scope';
import type { TransactionFilter } from '@/db/repositories/transaction-list';
import {
  countTableRows,
  listSortedRowIds,
  listTableRows,
  SORT_COLUMNS,
  TOP_ROW_COUNT,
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

async function getRowsById(scope: FarmScope, rowIds: number[]): Promise<Record<number, TableRow>> {
  return keyBy(await listTableRows(scope, rowIds), (row) => row.rowId);
}

/** The row ids in order, with the first rows. The previous order stays until the next is ready. */
export function useRowOrder(filter: TransactionFilter, extent: 'top' | 'all') {
  const [{ sort: column, order }] = useSortParams();
  const [unit] = usePreference('unit');
  const sort: TableSort = { column: column === 'weight' && unit === 'bu' ? 'bushels' : column, direction: order };
  return useFarmQuery(
    ['rowOrder', filter, sort, extent],
    async (scope) => {
      const rowIds = await listSortedRowIds(scope, filter, sort, extent);
      return { rowIds, topRowsById: await getRowsById(scope, rowIds.slice(0, TOP_ROW_COUNT)) };
    },
    { placeholderData: keepPreviousData, subscribed: useIsFocused() },
  );
}

/** Returns the rows below the first ones by row id, for the indexes from startIndex to endIndex and a page on either side. */
export function useTableRows(rowIds: number[], startIndex: number, endIndex: number) {
  const firstPageIndex = Math.floor(startIndex / PAGE_ROW_COUNT) - 1;
  const endPageIndex = Math.ceil(endIndex / PAGE_ROW_COUNT) + 1;
  const pageRowIds = rowIds.slice(
    Math.max(firstPageIndex * PAGE_ROW_COUNT, TOP_ROW_COUNT),
    endPageIndex * PAGE_ROW_COUNT,
  );
  return useFarmQuery(['tableRows', pageRowIds], (scope) => getRowsById(scope, pageRowIds), {
    enabled: pageRowIds.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
