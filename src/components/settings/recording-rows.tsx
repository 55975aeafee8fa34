import type { Cart, CartSettings } from '@cartload/domain/entities/cart';
import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { updateCartSettings } from '@/db/repositories/carts';
import { useFarmMutation } from '@/hooks/use-farm-data';
import { useMassUnit, usePreference } from '@/hooks/use-preferences';
import { formatWeight } from '@/lib/format-number';

import { ChoiceRow } from './choice-row';
import { ThresholdSheet } from './threshold-sheet';

export const UNLOAD_MODE_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'manual', label: 'Manual' },
] as const;

export function RecordingRows({ cart }: { cart: Cart }) {
  const unit = useMassUnit();
  const [isAlarmEnabled, setIsAlarmEnabled] = usePreference('isTruckAlarmEnabled');
  const [isThresholdOpen, setIsThresholdOpen] = useState(false);
  const saveSettings = useFarmMutation((scope, settings: Partial<CartSettings>) =>
    updateCartSettings(scope, cart.id, settings),
  );

  function closeThreshold() {
    setIsThresholdOpen(false);
    saveSettings.reset();
  }

  return (
    <>
      <RowGroup>
        <ChoiceRow
          label="Unload recording"
          caption={
            cart.unloadMode === 'auto' ? 'Every unload records itself' : 'Press Record before and after each unload'
          }
          options={UNLOAD_MODE_OPTIONS}
          value={cart.unloadMode}
          onChange={(unloadMode) => saveSettings.mutate({ unloadMode })}
        />
        <ItemRow
          title="Detection threshold"
          caption="The smallest drop that is an unload"
          value={formatWeight(cart.thresholdLb, unit)}
          trailing={<Icon name="chevron-right" color="foregroundMuted" />}
          onPress={() => setIsThresholdOpen(true)}
        />
        <SwitchRow
          title="Truck fill sound"
          caption="Warns before a truck is full, even in silent mode"
          value={isAlarmEnabled}
          onChange={setIsAlarmEnabled}
        />
      </RowGroup>
      {isThresholdOpen && (
        <ThresholdSheet
          thresholdLb={cart.thresholdLb}
          hasSaveFailed={saveSettings.isError}
          onSave={(settings) => saveSettings.mutate(settings, { onSuccess: closeThreshold })}
          onClose={closeThreshold}
        />
      )}
    </>
  );
}
