import { getDayRange } from '@cartload/domain/season';

import { listLastUnloads, summarizeCartLoads } from '@/db/repositories/cart-activity';
import { formatCount } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import { useFarmQuery } from './use-farm-data';
import { useToday } from './use-today';
import { useWeightTotalFormatter } from './use-weight-total-formatter';

export function useLastUnloads(cartId: string | null) {
  return useFarmQuery(['lastUnloads', cartId], (scope) => listLastUnloads(scope, cartId));
}

/** For example "14 loads today · 668,400 lb". */
export function useTodayCaption(cartId: string | null): string | undefined {
  const range = getDayRange(useToday());
  const formatTotal = useWeightTotalFormatter();
  const { data } = useFarmQuery(['cartLoads', cartId, range], (scope) => summarizeCartLoads(scope, cartId, range));
  if (!data) return undefined;
  if (data.loadCount === 0) return 'No loads today';
  const { text, hint } = formatTotal(data.cropWeights);
  return joinCaption(`${formatCount(data.loadCount, 'load')} today`, text, hint);
}
