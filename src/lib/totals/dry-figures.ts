import type { Crop } from '@cartload/domain/entities/lists';

import type { CropTotal } from './totals';
import { sumWeights } from './weight-total';

/** Each figure is null when it is unknown or would mislead. */
interface DryFigures {
  dryBushels: number | null;
  moisturePct: number | null;
  dryBushelsPerAcre: number | null;
}

/**
 * Moisture and yield are given for a single crop only: the acres of each crop within a field are not recorded, and an
 * average across crops describes none of them. Weight without a crop counts as another crop.
 */
export function getDryFigures(cropTotals: CropTotal[], crops: Crop[], acres: number | null = null): DryFigures {
  const dryWeights = cropTotals.map(({ cropId, dryWeightLb }) => ({ cropId, weightLb: dryWeightLb }));
  const dryBushels = sumWeights(dryWeights, 'bu', crops).amount;
  const singleCropTotal = cropTotals.length === 1 ? cropTotals[0] : undefined;
  return {
    dryBushels,
    moisturePct: singleCropTotal?.moisturePct ?? null,
    dryBushelsPerAcre: singleCropTotal && dryBushels !== null && acres !== null ? dryBushels / acres : null,
  };
}
