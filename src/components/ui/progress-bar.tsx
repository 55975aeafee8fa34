import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { radii, type ColorName } from '@/constants/theme';
import { createStyles, useTheme } from '@/context/theme-context';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = 'primary', height = 6 }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
}));
