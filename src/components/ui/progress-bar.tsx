import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { radii, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'surfaceMuted',
  height = 6,
}: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      <View style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
