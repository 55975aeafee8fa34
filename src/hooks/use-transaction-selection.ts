import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import type { FarmScope } from '@/db/farm-scope';
import { listTransactionIds, type TransactionFilter } from '@/db/repositories/transaction-list';

export interface TransactionSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode and selects ids, or deselects them when all of them are selected. */
  toggleIds(ids: string[]): void;
  /** toggleIds for every match of filter, including those on pages that are not loaded. */
  toggleMatches(filter: TransactionFilter): void;
  /** toggleIds for the result of listIds. */
  toggleQueriedIds(listIds: (scope: FarmScope) => Promise<string[]>): void;
  endSelection(): void;
}

/** Multi-select state. It ends when listFilter changes, so that a bulk action never reaches loads that are not listed. */
export function useTransactionSelection(listFilter: TransactionFilter): TransactionSelection {
  const { farmData } = useRuntime();
  const showToast = useToast();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const filterKey = JSON.stringify(listFilter);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    setSelectedIds(null);
  }

  const isSelecting = selectedIds !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function toggleIds(ids: string[]) {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      const areAllSelected = ids.every((id) => nextIds.has(id));
      for (const id of ids) {
        if (areAllSelected) nextIds.delete(id);
        else nextIds.add(id);
      }
      return nextIds;
    });
  }

  function toggleQueriedIds(listIds: (scope: FarmScope) => Promise<string[]>) {
    farmData
      .read(listIds)
      .then(toggleIds)
      .catch(() => showToast({ message: 'Those loads could not be selected. Try again.', isError: true }));
  }

  return {
    selectedIds,
    toggleIds,
    toggleQueriedIds,
    toggleMatches: (filter) => toggleQueriedIds((scope) => listTransactionIds(scope, filter)),
    endSelection: () => setSelectedIds(null),
  };
}
