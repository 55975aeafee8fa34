import { Switch } from 'react-native';

import { useTheme } from '@/context/theme-context';

import type { IconName } from './icon';
import { ItemRow } from './item-row';
import { Touchable } from './touchable';

interface SwitchRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the touch target. A screen reader and the keyboard reach only the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  // react-native-web reads the color of an enabled thumb from its own prop.
  const thumbColors = { thumbColor: colors.onHero, activeThumbColor: colors.onHero };
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: colors.primary, false: colors.foregroundMuted }}
      {...thumbColors}
    />
  );
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ItemRow {...rowProps} trailing={control} />
    </Touchable>
  );
}
