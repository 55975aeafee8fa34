import type { ListName } from '@cartload/domain/entities/lists';
import type { TimeRange } from '@cartload/domain/season';
import { useIsFocused } from 'expo-router';

import { getListTotals } from '@/lib/totals/totals';

import { useFarmQuery } from './use-farm-data';

/** Reads every load in range, so after a write it runs again only once its screen has focus. */
export function useListTotals(listName: ListName, range: TimeRange) {
  return useFarmQuery(['listTotals', listName, range], (scope) => getListTotals(scope, listName, range), {
    subscribed: useIsFocused(),
  });
}
