import { useIsWideDesktop } from '@/hooks/use-is-desktop';

import { TransactionTableScreen } from './table/transaction-table-screen';
import { TransactionListScreen } from './transaction-list-screen';

export function TransactionsScreen() {
  return useIsWideDesktop() ? <TransactionTableScreen /> : <TransactionListScreen />;
}
