import { useState } from 'react';

import { TypedMoistureSheet } from '@/components/cart/typed-moisture-sheet';
import { WeightControls } from '@/components/cart/weight-controls';
import { Text } from '@/components/ui/text';

/** Grain that is unloaded to be weighed is a real load, which manual mode records only on a press of Record. */
export function ManualModeControls() {
  const [isEditingMoisture, setIsEditingMoisture] = useState(false);
  return (
    <>
      <WeightControls onEditMoisture={() => setIsEditingMoisture(true)} />
      <Text variant="label" color="onHeroGrain" isCentered>
        Unloading grain? Record its start and end, or it won’t count in your totals.
      </Text>
      {isEditingMoisture && <TypedMoistureSheet onClose={() => setIsEditingMoisture(false)} />}
    </>
  );
}
