import { LoadEditor } from '@/components/transactions/load-editor';
import { LoadRoute } from '@/components/transactions/load-route';
import { LoadViewer } from '@/components/transactions/load-viewer';
import { useCapabilities } from '@/hooks/use-capabilities';

export default function TransactionScreen() {
  const { canEdit } = useCapabilities();
  return <LoadRoute>{(load) => (canEdit ? <LoadEditor load={load} /> : <LoadViewer load={load} />)}</LoadRoute>;
}
