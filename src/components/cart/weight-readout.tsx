import type { WeightUnit } from '@cartload/domain/units';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { fonts, spacing } from '@/constants/theme';
import { formatAmount, formatNumber, NO_VALUE } from '@/lib/format-number';

// Advance widths of Inter Bold with LETTER_SPACING_EM. `adjustsFontSizeToFit` would measure text for every sample.
const DIGIT_WIDTH_EM = 0.62;
const COMMA_WIDTH_EM = 0.26;
const UNIT_WIDTH_EM = 0.42;
const LETTER_SPACING_EM = -0.04;
const UNIT_SIZE_EM = 0.3;
const LINE_HEIGHT_EM = 1.2;

interface WeightReadoutProps {
  /** The accessible name, before the weight. */
  label: string;
  /** Already in unit. Null shows a dash. */
  amount: number | null;
  unit: WeightUnit;
  maxFontSize?: number;
}

/** A large weight on a HeroCard. It shrinks to fit its width, and its height never changes. */
export function WeightReadout({ label, amount, unit, maxFontSize = 76 }: WeightReadoutProps) {
  const [width, setWidth] = useState(0);
  const text = amount === null ? NO_VALUE : formatNumber(amount);
  const widthEm = sumBy([...text], (character) => (character === ',' ? COMMA_WIDTH_EM : DIGIT_WIDTH_EM));
  const fittingFontSize = Math.floor((width - spacing.sm) / (widthEm + UNIT_WIDTH_EM));
  const fontSize = fittingFontSize > 0 ? Math.min(maxFontSize, fittingFontSize) : maxFontSize;
  const figureStyle = { ...getSizeStyle(fontSize), letterSpacing: fontSize * LETTER_SPACING_EM };

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${amount === null ? 'not available' : formatAmount(amount, unit)}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { height: maxFontSize * LINE_HEIGHT_EM }]}
    >
      <View style={styles.line}>
        <Text variant="display" color="onHero" allowFontScaling={false} style={figureStyle}>
          {text}
        </Text>
        <Text color="onHeroMuted" allowFontScaling={false} style={[styles.unit, getSizeStyle(fontSize * UNIT_SIZE_EM)]}>
          {unit}
        </Text>
      </View>
    </View>
  );
}

function getSizeStyle(fontSize: number) {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM };
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.sm },
  unit: { fontFamily: fonts.semibold },
});
