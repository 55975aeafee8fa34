import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { TransactionFilter } from '@/db/repositories/transaction-list';
import { useCapabilities } from '@/hooks/use-capabilities';
import type { TransactionSelection } from '@/hooks/use-transaction-selection';
import { useTransactionSummary } from '@/hooks/use-transactions';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { formatCount, NO_VALUE } from '@/lib/format-number';

interface TransactionSummaryCardProps {
  filter: TransactionFilter;
  selection: TransactionSelection;
}

/** The count and total of the filtered loads, with the actions on the whole list. */
export function TransactionSummaryCard({ filter, selection }: TransactionSummaryCardProps) {
  const { canEdit } = useCapabilities();
  const { data: summary } = useTransactionSummary(filter);
  const formatTotal = useWeightTotalFormatter();
  const total = summary && formatTotal(summary.cropWeights);
  const isSelecting = selection.selectedIds !== null;

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Text variant="caption">{summary ? formatCount(summary.loadCount, 'load') : 'Total'}</Text>
        <Text variant="figure">{total?.text ?? NO_VALUE}</Text>
      </View>
      <View style={styles.actions}>
        {isSelecting && (
          <Button label="Select all" variant="tonal" isCompact onPress={() => selection.toggleMatches(filter)} />
        )}
        {!isSelecting && (
          <IconButton
            icon="delete-clock-outline"
            label="Recently deleted"
            color="foregroundMuted"
            onPress={() => router.push('/transactions/deleted')}
          />
        )}
        {!isSelecting && canEdit && (
          <Button label="Select" variant="tonal" isCompact onPress={() => selection.toggleIds([])} />
        )}
      </View>
      {total?.hint ? (
        <Text variant="caption" color="warning" style={styles.hint}>
          {total.hint}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  figures: { flexGrow: 1, flexShrink: 1, gap: 2 },
  hint: { width: '100%' },
  actions: { flexDirection: 'row', gap: spacing.xs, marginLeft: 'auto' },
});
