export interface WeightAdjustment {
  calibrationFactor: number;
  tareOffsetLb: number;
}

export function calculateDisplayedWeightLb(
  rawLb: number,
  { calibrationFactor, tareOffsetLb }: WeightAdjustment,
): number {
  // Adding 0 converts -0, which a number formatter prints with its sign.
  return Math.round(rawLb * calibrationFactor - tareOffsetLb) + 0;
}

export function calculateRawWeightLb(weightLb: number, { calibrationFactor, tareOffsetLb }: WeightAdjustment): number {
  return (weightLb + tareOffsetLb) / calibrationFactor;
}
