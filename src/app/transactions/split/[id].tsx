import { LoadRoute } from '@/components/transactions/load-route';
import { SplitForm } from '@/components/transactions/split-form';

export default function SplitScreen() {
  return <LoadRoute>{(load) => <SplitForm source={load.transaction} />}</LoadRoute>;
}
