import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatAcres } from '@/lib/boundaries/acres';
import { formatNumber } from '@/lib/format-number';
import type { FieldYield } from '@/lib/reports/report-figures';
import { formatDryCaptions } from '@/lib/totals/total-captions';

/** Ranked bars of one crop's fields. fieldYields is not empty, and has the highest yield first. */
export function YieldChart({ fieldYields }: { fieldYields: FieldYield[] }) {
  const { crop, bushelsPerAcre: maxBushelsPerAcre } = fieldYields[0]!;
  const totalAcres = sumBy(fieldYields, ({ acres }) => acres);
  const totalBushels = sumBy(fieldYields, ({ acres, bushelsPerAcre }) => acres * bushelsPerAcre);

  return (
    <Card>
      <View>
        <Text variant="caption">{`${crop.name} average on ${formatAcres(totalAcres)}`}</Text>
        <Text variant="figure">{`${formatNumber(totalBushels / totalAcres)} bu/ac`}</Text>
      </View>
      {fieldYields.map(({ field, total, acres, bushelsPerAcre }) => (
        <View key={field.id} style={styles.bar}>
          <View style={styles.labels}>
            <Text variant="label" style={styles.name}>
              {field.name}
            </Text>
            <Text variant="label">{formatDryCaptions(total, [crop], acres).bushelsPerAcre}</Text>
          </View>
          <ProgressBar fraction={bushelsPerAcre / maxBushelsPerAcre} color="grain" height={10} />
          {formatDryCaptions(total, [crop]).notes.map((note) => (
            <Text key={note} variant="caption">
              {note}
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  name: { flex: 1 },
});
