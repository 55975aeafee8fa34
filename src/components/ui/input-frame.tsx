import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

import { Text } from './text';

export interface InputFrameProps {
  label: string;
  /** Shown below the input unless there is an error. */
  hint?: string;
  error?: string;
}

/** The label, border and message around any input. */
export function InputFrame({
  label,
  hint,
  error,
  isFocused,
  children,
}: InputFrameProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="caption" style={styles.text}>
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>{children}</View>
      {error ? (
        <Text variant="caption" color="error" role="alert" style={styles.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  text: { paddingHorizontal: 2 },
  frame: {
    minHeight: layout.cabTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
