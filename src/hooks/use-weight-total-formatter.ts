import { formatWeightTotal, type CropWeight, type FormattedWeightTotal } from '@/lib/totals/weight-total';

import { useCatalog } from './use-catalog';
import { usePreference } from './use-preferences';

/** Returns a function that formats the sum of weights of any crops in the user's unit. */
export function useWeightTotalFormatter(): (weights: CropWeight[]) => FormattedWeightTotal {
  const [unit] = usePreference('unit');
  const { crops } = useCatalog();
  return (weights) => formatWeightTotal(weights, unit, crops);
}
