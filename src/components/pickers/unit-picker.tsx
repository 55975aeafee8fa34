import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { usePreference } from '@/hooks/use-preferences';

export const UNIT_OPTIONS = [
  { value: 'lb', label: 'Pounds' },
  { value: 'kg', label: 'Kilograms' },
  { value: 'bu', label: 'Bushels' },
] as const;

/** The header chip that switches the weight unit. */
export function UnitPicker() {
  const [unit, setUnit] = usePreference('unit');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={unit}
        accessibilityLabel={`Unit: ${unit}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Show weights in"
          options={UNIT_OPTIONS}
          selectedValue={unit}
          onSelect={setUnit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
