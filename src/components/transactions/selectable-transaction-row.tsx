import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { ListedTransaction } from '@/db/repositories/transaction-list';
import { formatTime } from '@/lib/format-date';

import { TransactionRowContent } from './transaction-row-content';

interface SelectableTransactionRowProps {
  transaction: ListedTransaction;
  isSelected: boolean;
  onToggle(): void;
}

export function SelectableTransactionRow({ transaction, isSelected, onToggle }: SelectableTransactionRowProps) {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={styles.row}>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'primary' : 'foregroundMuted'}
      />
      <View style={styles.content}>
        <TransactionRowContent transaction={transaction} caption={formatTime(transaction.recordedAt)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  content: { flex: 1 },
});
