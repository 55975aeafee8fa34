import type { FarmScope } from '@/db/farm-scope';
import { saveScaleCalibration } from '@/db/repositories/calibrations';
import { calculateFactor, findFactorProblem, type CartMeasurement } from '@/lib/calibration/factor';
import { formatFactor } from '@/lib/format-number';

import { useReferenceWeightForm } from './use-reference-weight-form';

/** Turns the true weight of measurement into the cart's factor. onSave runs in the same transaction. */
export function useFactorForm(
  cartId: string,
  measurement: CartMeasurement | null,
  onSave?: (scope: FarmScope) => Promise<void>,
) {
  const form = useReferenceWeightForm({
    findProblem: (referenceWeightLb) => measurement && findFactorProblem(referenceWeightLb, measurement),
    async saveWeight(scope, referenceWeightLb) {
      if (!measurement) throw new Error('Cannot save a factor while measurement is null');
      const { cartWeightLb } = measurement;
      const calibrationFactor = calculateFactor(referenceWeightLb, measurement);
      await saveScaleCalibration(scope, { cartId, cartWeightLb, referenceWeightLb, calibrationFactor });
      await onSave?.(scope);
      return `Factor saved as ${formatFactor(calibrationFactor)}.`;
    },
  });
  const newFactor = measurement && form.weightLb !== null ? calculateFactor(form.weightLb, measurement) : null;
  return { ...form, newFactor };
}
