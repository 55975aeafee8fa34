import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { fonts, spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { formatAxisTick, listAxisTicks } from '@/lib/reports/chart-axis';

export interface Bar {
  value: number;
  /** The short text below the bar. */
  label: string;
  /** The value with its unit. */
  valueText: string;
  /** What the bar stands for, in full. It is unique within a chart. */
  caption: string;
}

interface BarPlotProps {
  /** The accessible name, which the values follow. */
  label: string;
  bars: Bar[];
  selectedBar: Bar;
  onSelect(bar: Bar): void;
}

const PLOT_HEIGHT = 150;
const FONT_SIZE = 12;
const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;

/** Vertical bars over a value axis. Touching or dragging selects a bar. */
export function BarPlot({ label, bars, selectedBar, onSelect }: BarPlotProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // SVG text does not follow the system's font scale by itself.
  const fontSize = FONT_SIZE * useWindowDimensions().fontScale;
  const textProps = { fontSize, fontFamily: fonts.medium, fill: colors.foregroundMuted };

  const ticks = listAxisTicks(Math.max(...bars.map((bar) => bar.value)));
  const axisWidth = 3.4 * fontSize;
  const labelWidth = 4.2 * fontSize;
  const baselineY = fontSize + PLOT_HEIGHT;
  const slotWidth = Math.max(width - axisWidth, 1) / bars.length;
  const barWidth = Math.min(0.7 * slotWidth, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(labelWidth / slotWidth);
  const getHeight = (value: number) => (PLOT_HEIGHT * value) / ticks.at(-1)!;

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent) {
    onSelect(bars[clamp(Math.floor((nativeEvent.locationX - axisWidth) / slotWidth), 0, bars.length - 1)]!);
  }

  function renderTick(tick: number) {
    const y = baselineY - getHeight(tick);
    return (
      <G key={tick}>
        <Line x1={axisWidth} x2={width} y1={y} y2={y} stroke={colors.border} />
        <SvgText {...textProps} x={axisWidth - spacing.sm} y={y + fontSize / 3} textAnchor="end">
          {formatAxisTick(tick)}
        </SvgText>
      </G>
    );
  }

  function renderBar(bar: Bar, index: number) {
    const centerX = axisWidth + (index + 0.5) * slotWidth;
    const height = bar.value > 0 ? Math.max(getHeight(bar.value), MIN_BAR_HEIGHT) : 0;
    const hasLabel = index % labelInterval === 0 && centerX + 0.4 * labelWidth <= width;
    return (
      <G key={bar.caption}>
        <Rect
          x={centerX - barWidth / 2}
          y={baselineY - height}
          width={barWidth}
          height={height}
          rx={Math.min(barWidth / 4, spacing.xs)}
          fill={bar === selectedBar ? colors.primary : colors.grain}
        />
        {hasLabel && (
          <SvgText {...textProps} x={centerX} y={baselineY + 1.5 * fontSize} textAnchor="middle">
            {bar.label}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...bars.map((bar) => `${bar.caption}: ${bar.valueText}`)].join('. ')}
      style={styles.plot}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedBar}
      onResponderMove={selectTouchedBar}
    >
      <Svg width="100%" height={baselineY + 2 * fontSize}>
        {width > 0 && ticks.map(renderTick)}
        {width > 0 && bars.map(renderBar)}
      </Svg>
    </View>
  );
}

// With box-only, locationX is relative to the plot instead of the touched bar.
const styles = StyleSheet.create({ plot: { pointerEvents: 'box-only', userSelect: 'none' } });
