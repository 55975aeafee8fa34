import type { Destination } from '@cartload/domain/entities/lists';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '@/context/runtime-context';
import { listCropBalances, type CropBalance } from '@/db/repositories/balances';
import { getHistoryPage, type HistoryCursor } from '@/db/repositories/destination-history';
import { getFillLevel, getHoldings, getSingleCrop } from '@/lib/totals/balances';
import { formatWeightTotal } from '@/lib/totals/weight-total';

import { useCatalog } from './use-catalog';
import { FARM_QUERY_KEY, useFarmQuery } from './use-farm-data';
import { usePreference } from './use-preferences';

/** Reads every load, so after a write it runs again only once its screen has focus. */
export function useCropBalances() {
  return useFarmQuery(['cropBalances'], listCropBalances, { subscribed: useIsFocused() });
}

/** What destination holds according to balances, in the user's unit. */
export function useBalanceSummary(destination: Destination, balances: CropBalance[]) {
  const { crops } = useCatalog();
  const [unit] = usePreference('unit');
  const holdings = getHoldings(balances, destination.id);
  return {
    holdings,
    total: formatWeightTotal(holdings, unit, crops),
    singleCropName: getSingleCrop(holdings, crops)?.name,
    fillLevel: getFillLevel(destination, balances, crops, unit),
  };
}

export function useDestinationHistory(destinationId: string) {
  const { farmData } = useRuntime();
  return useInfiniteQuery({
    queryKey: [FARM_QUERY_KEY, 'destinationHistory', destinationId],
    queryFn: ({ pageParam }) => farmData.read((scope) => getHistoryPage(scope, destinationId, pageParam)),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    subscribed: useIsFocused(),
  });
}
