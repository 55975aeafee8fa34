import { Screen } from '@/components/ui/screen';

export default function TransactionsScreen() {
  return <Screen title="Transactions">{null}</Screen>;
}
