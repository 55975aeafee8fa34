import type { Crop } from '@cartload/domain/entities/lists';
import { convertFromLb, type WeightUnit } from '@cartload/domain/units';

import { getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { formatAmount } from '@/lib/format-number';

export const NO_CROP_HINT = 'Set a crop';

export interface CropWeight {
  cropId: string | null;
  weightLb: number;
}

interface WeightTotal {
  /** The sum in the requested unit, or null when there are weights and none of them converts to it. */
  amount: number | null;
  /** The weight that amount excludes: in bushels, the weight without a crop. */
  unconvertedLb: number;
}

export interface FormattedWeightTotal {
  /** For example "1,500 bu", or "—". */
  text: string;
  /** Not null when text excludes weight without a crop. It must then be shown with text. */
  hint: string | null;
}

/** Sums weights in unit. Each weight converts to bushels with the test weight of its own crop. */
export function sumWeights(weights: CropWeight[], unit: WeightUnit, crops: Crop[]): WeightTotal {
  let amount = weights.length === 0 ? 0 : null;
  let unconvertedLb = 0;
  for (const { cropId, weightLb } of weights) {
    const converted = convertFromLb(weightLb, unit, getTestWeightLbPerBu(crops, cropId));
    if (converted === null) unconvertedLb += weightLb;
    else amount = (amount ?? 0) + converted;
  }
  return { amount, unconvertedLb };
}

export function formatWeightTotal(weights: CropWeight[], unit: WeightUnit, crops: Crop[]): FormattedWeightTotal {
  const { amount, unconvertedLb } = sumWeights(weights, unit, crops);
  const text = formatAmount(amount, unit);
  if (amount === null) return { text, hint: NO_CROP_HINT };
  if (unconvertedLb === 0) return { text, hint: null };
  return { text, hint: `${NO_CROP_HINT} to count ${formatAmount(unconvertedLb, 'lb')}` };
}
