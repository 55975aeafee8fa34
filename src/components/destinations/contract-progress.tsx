import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/lib/format-number';
import type { FillLevel } from '@/lib/totals/balances';

export function ContractProgress({ fillLevel: { fraction, capacity, unit } }: { fillLevel: FillLevel }) {
  if (fraction === null) return null;
  const delivered = fraction * capacity;
  const remaining = Math.round(capacity - delivered);

  return (
    <View style={styles.container}>
      <ProgressBar fraction={fraction} color="grain" height={12} />
      <View style={styles.figures}>
        <Text variant="caption">{`${formatAmount(delivered, unit)} delivered`}</Text>
        <Text variant="caption">{`${formatAmount(Math.abs(remaining), unit)} ${remaining < 0 ? 'over' : 'to go'}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
