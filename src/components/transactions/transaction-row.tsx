import { router } from 'expo-router';

import { Touchable } from '@/components/ui/touchable';
import type { ListedTransaction } from '@/db/repositories/transaction-list';
import { formatDayAndTime, formatTime } from '@/lib/format-date';

import { TransactionRowContent } from './transaction-row-content';

interface TransactionRowProps {
  transaction: Omit<ListedTransaction, 'updatedAt'>;
  /** For a list without day headers. */
  showsDay?: boolean;
  onLongPress?(): void;
}

export function TransactionRow({ transaction, showsDay, onLongPress }: TransactionRowProps) {
  const formatCaption = showsDay ? formatDayAndTime : formatTime;
  return (
    <Touchable onPress={() => router.push(`/transactions/${transaction.id}`)} onLongPress={onLongPress}>
      <TransactionRowContent transaction={transaction} caption={formatCaption(transaction.recordedAt)} />
    </Touchable>
  );
}
