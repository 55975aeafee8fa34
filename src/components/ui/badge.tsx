import { StyleSheet, View } from 'react-native';

import { radii, spacing, TONES, type ColorName, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
}

/** A pill that states a status. Chip is its pressable form. */
export function Badge({ label, tone = 'neutral', icon, iconColor, trailingIcon }: BadgeProps) {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={16} color={iconColor ?? content} />}
      <Text variant="label" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 34,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
