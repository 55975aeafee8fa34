import { getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { formatWeight } from '@/lib/format-number';

import { useCatalog } from './use-catalog';
import { usePreference } from './use-preferences';

/** Returns a function that formats a weight of one crop in the user's unit. */
export function useWeightFormatter(): (weightLb: number, cropId: string | null) => string {
  const [unit] = usePreference('unit');
  const { crops } = useCatalog();
  return (weightLb, cropId) => formatWeight(weightLb, unit, getTestWeightLbPerBu(crops, cropId));
}
