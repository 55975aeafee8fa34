import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const NUMERIC_VARIANTS: TextVariant[] = ['display', 'figure', 'value'];

/** The largest font scales at which a nine-digit total and the longest tab label fit a 360 dp window. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.05, tab: 1.1 };

export function Text({ variant = 'body', color, isCentered, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' ? 'foregroundMuted' : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color ?? defaultColor] },
        NUMERIC_VARIANTS.includes(variant) && textProps.role !== 'heading' && styles.tabular,
        isCentered && styles.centered,
        textProps.adjustsFontSizeToFit && Platform.OS === 'ios' && styles.naturalLineHeight,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, text in a row is otherwise at least as wide as its longest word.
  text: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  // iOS never shrinks a fixed lineHeight. In a frame that is rounded down, it would reduce the font to 4 pt instead.
  naturalLineHeight: { lineHeight: undefined },
});
