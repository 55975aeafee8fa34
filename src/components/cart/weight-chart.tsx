import { MINUTE_MS } from '@cartload/domain/durations';
import { isNotNil } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useRuntime } from '@/context/runtime-context';
import { useTheme } from '@/context/theme-context';
import { useLiveValue } from '@/hooks/use-recorder';

const DURATION_MS = 5 * MINUTE_MS;
const INTERVAL_MS = 2000;
const INTERVAL_COUNT = DURATION_MS / INTERVAL_MS;
const CHART_HEIGHT = 104;
const VERTICAL_MARGIN = 6;
/** Keeps the noise of a parked cart from filling the chart. */
const MIN_SPAN_LB = 10_000;

interface Point {
  x: number;
  y: number;
}

/** Returns one run of points for each period in which the scale sent weights. */
function buildSegments(weightsLb: (number | null)[]): Point[][] {
  const knownWeightsLb = weightsLb.filter(isNotNil);
  const minLb = Math.min(0, ...knownWeightsLb);
  const spanLb = Math.max(MIN_SPAN_LB, Math.max(...knownWeightsLb) - minLb);
  const segments: Point[][] = [[]];
  weightsLb.forEach((weightLb, x) => {
    if (weightLb === null) return void segments.push([]);
    const y = VERTICAL_MARGIN + (1 - (weightLb - minLb) / spanLb) * (CHART_HEIGHT - 2 * VERTICAL_MARGIN);
    segments.at(-1)!.push({ x, y });
  });
  return segments.filter((points) => points.length > 1);
}

export function WeightChart() {
  const { colors } = useTheme();
  const { recorder } = useRuntime();
  const endMs = useLiveValue(({ timeMs }) => timeMs - (timeMs % INTERVAL_MS));
  const segments = buildSegments(recorder.resampleRawWeights(endMs - DURATION_MS, endMs, INTERVAL_COUNT));

  return (
    <View accessible role="img" aria-label="Chart of the cart’s weight over the last 5 minutes" style={styles.chart}>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${INTERVAL_COUNT - 1} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={`M0 ${CHART_HEIGHT}H${INTERVAL_COUNT}`} stroke={colors.heroControl} strokeWidth={2} />
        {segments.map((points, index) => {
          const line = `M${points.map(({ x, y }) => `${x} ${y.toFixed(1)}`).join('L')}`;
          return (
            <G key={index}>
              <Path d={`${line}V${CHART_HEIGHT}H${points[0]!.x}Z`} fill={colors.heroControl} />
              <Path
                d={line}
                fill="none"
                stroke={colors.grain}
                strokeWidth={2.5}
                strokeLinejoin="round"
                vectorEffect="non-scaling-stroke"
              />
            </G>
          );
        })}
      </Svg>
      <Text variant="caption" color="onHeroMuted">
        Last 5 minutes
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: 2 } });
