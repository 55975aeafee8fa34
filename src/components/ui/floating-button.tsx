import { StyleSheet } from 'react-native';

import { layout, radii, shadows, spacing } from '@/constants/theme';
import { useIsWideDesktop } from '@/hooks/use-is-desktop';

import { Button } from './button';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = layout.cabTouchTarget + 2 * spacing.lg;

interface FloatingButtonProps {
  accessibilityLabel: string;
  onPress(): void;
}

export function FloatingButton({ accessibilityLabel, onPress }: FloatingButtonProps) {
  if (useIsWideDesktop()) {
    return <Button label={accessibilityLabel} icon="plus" isCompact onPress={onPress} style={styles.headerButton} />;
  }
  return (
    <Button label="Add" icon="plus" accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  headerButton: { minHeight: 36, marginLeft: spacing.xs, borderRadius: radii.pill },
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
