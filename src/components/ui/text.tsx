import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const NUMERIC_VARIANTS: TextVariant[] = ['display', 'figure', 'value'];

export function Text({ variant = 'body', color, isCentered, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' ? 'foregroundMuted' : 'foreground';
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        NUMERIC_VARIANTS.includes(variant) && styles.tabular,
        isCentered && styles.centered,
        textProps.adjustsFontSizeToFit && Platform.OS === 'ios' && styles.naturalLineHeight,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  // iOS never shrinks a fixed lineHeight. In a frame that is rounded down, it would reduce the font to 4 pt instead.
  naturalLineHeight: { lineHeight: undefined },
});
