import { groupBy } from 'es-toolkit';

import type { ListedTransaction } from '@/db/repositories/transaction-list';

export type DayGroupItem =
  | { type: 'header'; key: string; day: Date }
  | { type: 'row'; key: string; transaction: ListedTransaction; isFirst: boolean; isLast: boolean };

/** Returns the items of a flat list: a header for each local day, followed by that day's rows in their given order. */
export function groupByLocalDay(transactions: ListedTransaction[]): DayGroupItem[] {
  const groups = groupBy(transactions, (transaction) => new Date(transaction.recordedAt).toDateString());
  return Object.entries(groups).flatMap(([dayKey, group]): DayGroupItem[] => [
    { type: 'header', key: dayKey, day: new Date(group[0]!.recordedAt) },
    ...group.map((transaction, index) => ({
      type: 'row' as const,
      key: transaction.id,
      transaction,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  ]);
}
