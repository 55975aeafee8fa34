import type { Transaction } from '@cartload/domain/entities/transaction';
import type { MassUnit } from '@cartload/domain/units';
import { getWeightSource, WEIGHT_SOURCE_LABELS } from '@cartload/domain/weight-source';
import { StyleSheet, View } from 'react-native';

import { WeightCurveChart } from '@/components/charts/weight-curve-chart';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useMassUnit } from '@/hooks/use-preferences';
import { formatNumber, formatWeight } from '@/lib/format-number';

const SOURCE_TONES = { scale: 'primary', estimated: 'warning', typed: 'neutral' } as const;

function describeMeasurement({ kind, weightCurve, measuredWeightLb }: Transaction, unit: MassUnit): string {
  if (kind === 'manual') return 'Added by hand';
  if (measuredWeightLb === null) return 'Added after the scale reconnected';
  if (weightCurve === null) return 'Weighed by the cart’s scale';

  const { weightsLb, durationMs } = weightCurve;
  const weights = [weightsLb[0]!, weightsLb.at(-1)!].map((weightLb) => formatWeight(weightLb, unit));
  return `${weights.join(' → ')} in ${formatNumber(durationMs / 1000)} s`;
}

function formatCoordinates({ lat, lon }: Transaction): string {
  return lat === null || lon === null ? 'No GPS position' : `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** How and where a load was weighed. */
export function MeasurementCard({ original }: { original: Transaction }) {
  const unit = useMassUnit();
  const source = getWeightSource(original);
  return (
    <Card>
      <View style={styles.row}>
        <Text variant="caption" style={styles.text}>
          {describeMeasurement(original, unit)}
        </Text>
        <Badge label={WEIGHT_SOURCE_LABELS[source]} tone={SOURCE_TONES[source]} />
      </View>
      {original.weightCurve && <WeightCurveChart weightsLb={original.weightCurve.weightsLb} />}
      {original.kind === 'unload' && (
        <View style={styles.row}>
          <Icon name={original.lat === null ? 'map-marker-off' : 'map-marker'} size={18} color="foregroundMuted" />
          <Text variant="caption" selectable style={styles.text}>
            {formatCoordinates(original)}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
