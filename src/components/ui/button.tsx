import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'primary' },
  secondary: { container: 'surfaceMuted', content: 'foreground' },
  bannerSecondary: { container: 'surface', content: 'foreground' },
  destructive: { container: 'errorContainer', content: 'error' },
  plain: { container: null, content: 'primary' },
  heroPrimary: { container: 'onHero', content: 'heroEnd' },
  heroSecondary: { container: 'heroControl', content: 'onHero' },
} satisfies Record<string, { container: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 48 dp high instead of 56. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { container, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, container && { backgroundColor: colors[container] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={content} />}
      <Text variant={isCompact ? 'label' : 'heading'} color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.cabTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: layout.minTouchTarget },
  label: { flexShrink: 1 },
});
