import type { Crop } from '@cartload/domain/entities/lists';
import type { Transaction } from '@cartload/domain/entities/transaction';

import { formatNumber } from '@/lib/format-number';
import { sumDryWeightLb } from '@/lib/totals/totals';

/** Sums records of one crop. Returns null without a crop. */
export function sumDryBushels(
  records: Pick<Transaction, 'weightLb' | 'moisturePct'>[],
  crop: Crop | null,
): number | null {
  return crop && sumDryWeightLb(records, crop) / crop.testWeightLbPerBu;
}

/** The note from which a reader can check the dry bushels of crop. */
export function describeDryBushels({ name, testWeightLbPerBu, standardMoisturePct }: Crop): string {
  return (
    `${name}: a dry bushel is ${formatNumber(testWeightLbPerBu, 2)} lb at ${formatNumber(standardMoisturePct, 2)}% ` +
    `moisture. Wetter grain is multiplied by (100 − moisture) ÷ ${formatNumber(100 - standardMoisturePct, 2)}.`
  );
}
