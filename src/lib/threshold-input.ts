import { cartSettingsSchema } from '@cartload/domain/entities/cart';
import type { MassUnit } from '@cartload/domain/units';

import { createWeightInputSchema } from './weight-input';

/** A form schema from a threshold typed in unit to pounds. */
export function createThresholdInputSchema(storedThresholdLb: number, unit: MassUnit, decimalSeparator: string) {
  return createWeightInputSchema({
    unit,
    decimalSeparator,
    storedWeightLb: storedThresholdLb,
    testWeightLbPerBu: null,
    maxWeightLb: Infinity,
  }).pipe(cartSettingsSchema.shape.thresholdLb);
}
