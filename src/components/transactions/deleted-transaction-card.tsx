import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { layout, spacing } from '@/constants/theme';
import type { ListedTransaction } from '@/db/repositories/transaction-list';
import { useCapabilities } from '@/hooks/use-capabilities';
import { formatDayAndTime } from '@/lib/format-date';

import { TransactionRowContent } from './transaction-row-content';

interface DeletedTransactionCardProps {
  transaction: ListedTransaction;
  onRestore(): void;
}

export function DeletedTransactionCard({ transaction, onRestore }: DeletedTransactionCardProps) {
  const { canEdit } = useCapabilities();
  const recordedAt = formatDayAndTime(transaction.recordedAt);
  return (
    <View style={styles.card}>
      <RowGroup>
        <TransactionRowContent transaction={transaction} caption={recordedAt} />
        <View style={styles.footer}>
          <Text
            variant="caption"
            style={styles.deletedAt}
          >{`Deleted: ${formatDayAndTime(transaction.updatedAt)}`}</Text>
          {canEdit && (
            <Button
              label="Restore"
              accessibilityLabel={`Restore the load from ${recordedAt}`}
              icon="restore"
              variant="plain"
              isCompact
              onPress={onRestore}
            />
          )}
        </View>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  footer: { minHeight: layout.minTouchTarget, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  deletedAt: { flex: 1 },
});
