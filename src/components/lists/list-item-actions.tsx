import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { useToast } from '@/context/toast-context';
import { useListItemActions } from '@/hooks/use-list-item-actions';

interface ListItemActionsProps {
  listName: ListName;
  item: ListItem;
  closeForm(): void;
}

export function ListItemActions({ listName, item, closeForm }: ListItemActionsProps) {
  const { archiveItem, restoreItem, deleteItem } = useListItemActions(listName, item, closeForm);
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: deleteItem,
    onError: () => showToast({ message: `${item.name} could not be deleted. Try again.`, isError: true }),
  });
  return (
    <Grid columnCount={2}>
      {item.archived ? (
        <Button label="Restore" icon="archive-arrow-up-outline" variant="tonal" isCompact onPress={restoreItem} />
      ) : (
        <Button label="Archive" icon="archive-outline" variant="secondary" isCompact onPress={archiveItem} />
      )}
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="destructive"
        isCompact
        onPress={() => deletion.mutate()}
      />
    </Grid>
  );
}
