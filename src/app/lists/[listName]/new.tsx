import { Redirect } from 'expo-router';

import { ListItemForm } from '@/components/lists/list-item-form';
import { ListNotFound } from '@/components/lists/list-not-found';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useListRoute } from '@/hooks/use-list-route';

export default function NewListItemScreen() {
  const { listName } = useListRoute();
  const { canEdit } = useCapabilities();
  if (!listName) return <ListNotFound />;
  if (!canEdit) return <Redirect href={`/lists/${listName}`} />;
  return <ListItemForm listName={listName} item={null} />;
}
