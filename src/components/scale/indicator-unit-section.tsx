import type { MassUnit } from '@cartload/domain/units';

import { OptionList, type Option } from '@/components/ui/option-list';
import { Section } from '@/components/ui/section';

const UNIT_OPTIONS: Option<MassUnit>[] = [
  { value: 'lb', label: 'Pounds', icon: 'weight-pound' },
  { value: 'kg', label: 'Kilograms', icon: 'weight-kilogram' },
];

export function IndicatorUnitSection({
  unit,
  onSelect,
}: {
  unit: MassUnit | undefined;
  onSelect(unit: MassUnit): void;
}) {
  return (
    <Section title="Which unit does the indicator show?">
      <OptionList options={UNIT_OPTIONS} selectedValue={unit} onSelect={onSelect} />
    </Section>
  );
}
