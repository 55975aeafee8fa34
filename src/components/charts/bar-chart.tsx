import { maxBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

import { BarPlot, type Bar } from './bar-plot';

interface BarChartProps {
  label: string;
  bars: Bar[];
  /** Marks the highest bar while it is selected. */
  peakLabel: string;
  /** Notes below the plot. */
  children?: ReactNode;
}

/** A card with bars and the figure of the selected one, which is the highest until the user touches another. */
export function BarChart({ label, bars, peakLabel, children }: BarChartProps) {
  const [selectedCaption, setSelectedCaption] = useState<string | null>(null);
  const peakBar = maxBy(bars, (bar) => bar.value);
  const selectedBar = bars.find((bar) => bar.caption === selectedCaption) ?? peakBar;
  if (!selectedBar) return null;

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.readout}>
          <Text variant="caption">{selectedBar.caption}</Text>
          <Text variant="figure">{selectedBar.valueText}</Text>
        </View>
        {selectedBar === peakBar && peakBar.value > 0 && bars.length > 1 && <Badge label={peakLabel} tone="primary" />}
      </View>
      <BarPlot
        label={label}
        bars={bars}
        selectedBar={selectedBar}
        onSelect={(bar) => setSelectedCaption(bar.caption)}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  readout: { flex: 1 },
});
