import { calibrationFactorSchema } from '@cartload/domain/entities/cart';

import { formatFactor } from '@/lib/format-number';

/** What the cart measured for a weight that is also known from another source. */
export interface CartMeasurement {
  rawLb: number;
  /** rawLb as the cart displayed or recorded it. */
  cartWeightLb: number;
}

export function calculateFactor(referenceWeightLb: number, { rawLb }: CartMeasurement): number {
  return referenceWeightLb / rawLb;
}

/** Returns why the factor for these weights is rejected, or null when it can be saved. */
export function findFactorProblem(referenceWeightLb: number, measurement: CartMeasurement): string | null {
  const factor = calculateFactor(referenceWeightLb, measurement);
  if (calibrationFactorSchema.safeParse(factor).success) return null;
  return `That gives a factor of ${formatFactor(factor)}, which is out of range (0.5 to 2.0). Check the weight and its unit.`;
}
