import { ListNotFound } from '@/components/lists/list-not-found';
import { ListScreen } from '@/components/lists/list-screen';
import { useListRoute } from '@/hooks/use-list-route';

export default function ManageListScreen() {
  const { listName } = useListRoute();
  return listName ? <ListScreen key={listName} listName={listName} /> : <ListNotFound />;
}
