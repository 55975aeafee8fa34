import { convertFromLb } from '@cartload/domain/units';

import { Text } from '@/components/ui/text';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { useLiveValue, useRecordingSetup } from '@/hooks/use-recorder';
import type { IndicatorFault } from '@/scale/scale-events';

import { WeightReadout } from './weight-readout';

const FAULT_MESSAGES: Record<IndicatorFault, string> = {
  overload: 'The scale is overloaded.',
  notZeroed: 'The indicator needs to be zeroed.',
  menuOpen: 'A menu is open on the indicator.',
  calibrating: 'The indicator is calibrating.',
  displayHeld: 'The indicator’s display is on hold.',
  invalid: 'The indicator reports an error.',
};

/** The cart's weight in the user's unit, or the reason why there is none. */
export function LiveWeight({ maxFontSize }: { maxFontSize?: number }) {
  const [unit] = usePreference('unit');
  const crop = findById(useCatalog().crops, useRecordingSetup().selection.cropId);
  const weightLb = useLiveValue((state) => state.weightLb);
  const fault = useLiveValue((state) => state.fault);
  const amount = weightLb === null ? null : convertFromLb(weightLb, unit, crop?.testWeightLbPerBu ?? null);

  function getMissingReason(): string {
    if (fault) return FAULT_MESSAGES[fault];
    return weightLb === null ? 'Waiting for a weight from the scale.' : 'Set a crop';
  }

  return (
    <>
      <WeightReadout label="Cart weight" amount={amount} unit={unit} maxFontSize={maxFontSize} />
      {amount === null && (
        <Text variant="heading" color="onHeroGrain" isCentered aria-live="polite">
          {getMissingReason()}
        </Text>
      )}
    </>
  );
}
