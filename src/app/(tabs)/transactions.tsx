import { TransactionsScreen } from '@/components/transactions/transactions-screen';

export default function TransactionsRoute() {
  return <TransactionsScreen />;
}
