// The Transactions tab stays mounted, so its queries subscribe only while it has focus. Otherwise each recorded unload
// would read every loaded page and total again.
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '@/context/runtime-context';
import type { FarmScope } from '@/db/farm-scope';
import { findLoad } from '@/db/repositories/loads';
import {
  listDeletedTransactionPage,
  listTransactionPage,
  TRANSACTION_PAGE_SIZE,
  type ListedTransaction,
  type TransactionFilter,
} from '@/db/repositories/transaction-list';
import { summarizeTransactions } from '@/db/repositories/transaction-summary';

import { FARM_QUERY_KEY, useFarmQuery } from './use-farm-data';

function flattenPages({ pages }: InfiniteData<ListedTransaction[]>): ListedTransaction[] {
  return pages.flat();
}

function useTransactionPages(
  key: unknown[],
  listPage: (scope: FarmScope, cursor?: ListedTransaction) => Promise<ListedTransaction[]>,
) {
  const { farmData } = useRuntime();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [FARM_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => farmData.read((scope) => listPage(scope, pageParam)),
    initialPageParam: undefined as ListedTransaction | undefined,
    getNextPageParam: (page) => page[TRANSACTION_PAGE_SIZE - 1],
    select: flattenPages,
    subscribed: useIsFocused(),
  });

  function loadNextPage() {
    // Cancelling a refetch would leave the earlier pages stale.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, refetch, loadNextPage };
}

export function useTransactionList(filter: TransactionFilter) {
  return useTransactionPages(['transactionList', filter], (scope, cursor) =>
    listTransactionPage(scope, filter, cursor),
  );
}

export function useDeletedTransactionList() {
  return useTransactionPages(['deletedTransactionList'], listDeletedTransactionPage);
}

export function useTransactionSummary(filter: TransactionFilter) {
  return useFarmQuery(['transactionSummary', filter], (scope) => summarizeTransactions(scope, filter), {
    subscribed: useIsFocused(),
  });
}

/** Not cached after its screen closes, so that a form never opens with stale values. */
export function useLoad(id: string) {
  return useFarmQuery(['load', id], (scope) => findLoad(scope, id), { gcTime: 0 });
}
