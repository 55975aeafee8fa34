import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { ItemRow } from './item-row';
import { RowGroup } from './row-group';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  /** Undefined marks no option. */
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

/** Radio rows for one choice. */
export function OptionList<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>) {
  return (
    <RowGroup>
      {options.map(({ value, label, ...rowProps }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable key={String(value)} role="radio" aria-checked={isSelected} onPress={() => onSelect(value)}>
            <ItemRow
              title={label}
              {...rowProps}
              trailing={isSelected && <Icon name="check-circle" color="primary" />}
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
