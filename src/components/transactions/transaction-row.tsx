import { router } from 'expo-router';

import { Touchable } from '@/components/ui/touchable';
import type { ListedTransaction } from '@/db/repositories/transaction-list';
import { formatTime } from '@/lib/format-date';

import { TransactionRowContent } from './transaction-row-content';

interface TransactionRowProps {
  transaction: Omit<ListedTransaction, 'updatedAt'>;
  onLongPress?(): void;
}

export function TransactionRow({ transaction, onLongPress }: TransactionRowProps) {
  return (
    <Touchable onPress={() => router.push(`/transactions/${transaction.id}`)} onLongPress={onLongPress}>
      <TransactionRowContent transaction={transaction} caption={formatTime(transaction.recordedAt)} />
    </Touchable>
  );
}
