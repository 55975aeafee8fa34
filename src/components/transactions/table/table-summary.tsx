import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { TransactionFilter } from '@/db/repositories/transaction-list';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useTransactionSummary } from '@/hooks/use-transactions';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { formatCount, NO_VALUE } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

export function TableSummary({ filter }: { filter: TransactionFilter }) {
  const { canEdit } = useCapabilities();
  const { data: summary } = useTransactionSummary(filter);
  const formatTotal = useWeightTotalFormatter();
  const total = summary && formatTotal(summary.cropWeights);

  return (
    <View style={styles.bar}>
      <Text variant="caption" numberOfLines={1} style={styles.keys}>
        {joinCaption(
          '↑ ↓ to move',
          'Enter to open',
          canEdit && 'Space to select',
          canEdit && 'Shift-click for a range',
        )}
      </Text>
      {total?.hint ? (
        <Text variant="caption" color="warning">
          {total.hint}
        </Text>
      ) : null}
      <Text variant="label" color="foregroundMuted">
        {summary ? formatCount(summary.loadCount, 'load') : 'Total'}
      </Text>
      <Text variant="value">{total?.text ?? NO_VALUE}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  keys: { flex: 1 },
});
