import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/motion';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durationsMs.skeletonPulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.list, pulseStyle]}>
      {range(rowCount).map((index) => (
        <View key={index} style={styles.row} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  row: { height: 66, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
}));
