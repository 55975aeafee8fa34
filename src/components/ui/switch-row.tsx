import { Switch } from 'react-native';

import { useTheme } from '@/context/theme-context';

import type { IconName } from './icon';
import { ItemRow } from './item-row';

interface SwitchRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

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
  return <ItemRow {...rowProps} trailing={control} />;
}
