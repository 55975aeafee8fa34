import { convertFromLb } from '@cartload/domain/units';

import { INDICATOR_FAULT_LABELS } from '@/components/scale/scale-messages';
import { Text } from '@/components/ui/text';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { useLiveValue, useRecordingSetup } from '@/hooks/use-recorder';

import { WeightReadout } from './weight-readout';

/** The cart's weight in the user's unit, or the reason why there is none. */
export function LiveWeight({ maxFontSize, isLarge }: { maxFontSize?: number; isLarge: boolean }) {
  const [unit] = usePreference('unit');
  const crop = findById(useCatalog().crops, useRecordingSetup().selection.cropId);
  const weightLb = useLiveValue((state) => state.weightLb);
  const fault = useLiveValue((state) => state.fault);
  const amount = weightLb === null ? null : convertFromLb(weightLb, unit, crop?.testWeightLbPerBu ?? null);

  function getMissingReason(): string {
    if (fault) return INDICATOR_FAULT_LABELS[fault];
    return weightLb === null ? 'Waiting for a weight from the scale.' : 'Set a crop';
  }

  return (
    <>
      <WeightReadout label="Cart weight" amount={amount} unit={unit} maxFontSize={maxFontSize} />
      {amount === null && (
        <Text variant={isLarge ? 'title' : 'heading'} color="onHeroGrain" isCentered aria-live="polite">
          {getMissingReason()}
        </Text>
      )}
    </>
  );
}
