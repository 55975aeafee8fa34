import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/context/theme-context';

const HEIGHT = 104;
const STROKE_WIDTH = 2.5;
/** The height of the filled area below the lowest weight. */
const BASE_HEIGHT = 10;

/** The cart's weight during one unload. weightsLb has at least two values, at equal intervals. */
export function WeightCurveChart({ weightsLb }: { weightsLb: number[] }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const maxLb = Math.max(...weightsLb);
  const spanLb = Math.max(maxLb - Math.min(...weightsLb), 1);
  const points = weightsLb
    .map((weightLb, index) => {
      const x = (width * index) / (weightsLb.length - 1);
      const y = STROKE_WIDTH + ((HEIGHT - STROKE_WIDTH - BASE_HEIGHT) * (maxLb - weightLb)) / spanLb;
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label="Cart weight during the unload"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon points={`${points} ${width},${HEIGHT} 0,${HEIGHT}`} fill={colors.primaryContainer} />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
