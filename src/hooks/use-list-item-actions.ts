import type { ListItem, ListName } from '@cartload/domain/entities/lists';

import { useConfirmation } from '@/context/confirmation-context';
import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { deleteUnusedListItem, isListItemInUse } from '@/db/repositories/list-items';
import { updateRecord } from '@/db/repositories/records';
import { navigateBack } from '@/lib/navigation';
import { CURRENT_ID_KEYS } from '@/lib/preferences';

import { useFarmMutation } from './use-farm-data';
import { usePreference } from './use-preferences';

export function useListItemActions(listName: ListName, { id, name, archived }: ListItem, closeForm: () => void) {
  const { farmData } = useRuntime();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const [currentId, setCurrentId] = usePreference(CURRENT_ID_KEYS[listName]);
  const update = useFarmMutation((scope, changes: { archived?: boolean; deleted?: boolean }) =>
    updateRecord(scope, listName, id, changes),
  );
  const deletion = useFarmMutation((scope) => deleteUnusedListItem(scope, listName, id));

  function handleArchived() {
    // Otherwise restoring the item would also assign the next loads to it.
    if (currentId === id) setCurrentId(null);
    showToast({ message: `${name} archived` });
    navigateBack();
  }

  function archiveItem() {
    update.mutate({ archived: true }, { onSuccess: handleArchived });
  }

  function restoreItem() {
    update.mutate({ archived: false }, { onSuccess: () => showToast({ message: `${name} restored` }) });
  }

  async function refuseDeletion() {
    const title = `${name} can’t be deleted`;
    if (archived) {
      const message = 'Your harvest records use it, so it stays archived.';
      await requestConfirmation({ title, message, confirmLabel: 'OK', cancelLabel: null });
      return;
    }
    const message = 'Your harvest records use it. Archive it to hide it from your choices and keep its history.';
    if (await requestConfirmation({ title, message, confirmLabel: 'Archive' })) archiveItem();
  }

  function handleDeleted() {
    showToast({
      message: `${name} deleted`,
      action: { label: 'Undo', onPress: () => update.mutate({ deleted: false }) },
    });
    closeForm();
  }

  async function deleteItem() {
    if (await farmData.read((scope) => isListItemInUse(scope, listName, id))) return refuseDeletion();
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'None of your harvest records use it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    // An unload can be recorded while the dialog is open, so the deletion checks again.
    if (isConfirmed)
      deletion.mutate(undefined, { onSuccess: (isDeleted) => (isDeleted ? handleDeleted() : refuseDeletion()) });
  }

  return { archiveItem, restoreItem, deleteItem };
}
