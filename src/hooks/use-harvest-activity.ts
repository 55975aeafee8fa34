import type { TimeRange } from '@cartload/domain/season';
import { useIsFocused } from 'expo-router';

import { getHarvestActivity } from '@/lib/reports/harvest-activity';

import { useFarmQuery } from './use-farm-data';

/** The loads in range by local day and hour. After a write, it runs again only once its screen has focus. */
export function useHarvestActivity(range: TimeRange) {
  return useFarmQuery(['harvestActivity', range], (scope) => getHarvestActivity(scope, range), {
    subscribed: useIsFocused(),
  });
}
