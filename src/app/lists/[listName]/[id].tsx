import type { ListItem } from '@cartload/domain/entities/lists';
import { useState } from 'react';

import { ListItemForm } from '@/components/lists/list-item-form';
import { ListNotFound } from '@/components/lists/list-not-found';
import { ReadOnlyListItem } from '@/components/lists/read-only-list-item';
import { findById } from '@/db/repositories/catalog';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';
import { useListRoute } from '@/hooks/use-list-route';

export default function ListItemScreen() {
  const { listName, id } = useListRoute();
  const { canEdit } = useCapabilities();
  const catalog = useCatalog();
  const storedItem = listName && findById<ListItem>(catalog[listName], id);
  // The form outlives a deletion, so that it can offer Undo and close itself.
  const [openedItem] = useState(storedItem);
  const item = storedItem ?? openedItem;

  if (!listName || !item || item.id !== id) return <ListNotFound />;
  if (!canEdit) return <ReadOnlyListItem listName={listName} item={item} />;
  return <ListItemForm key={id} listName={listName} item={item} />;
}
