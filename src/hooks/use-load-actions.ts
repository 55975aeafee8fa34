// Edits of loads with their confirmation, message and Undo. Each calls onDone only after its write is committed.
import { useConfirmation } from '@/context/confirmation-context';
import { useToast } from '@/context/toast-context';
import {
  applyBulkEdit,
  countLoadRecords,
  deleteLoads,
  restoreLoads,
  type BulkEdit,
} from '@/db/repositories/transaction-bulk-edits';
import { formatCount } from '@/lib/format-number';

import { useFarmMutation } from './use-farm-data';

export function useDeleteLoads(): (ids: string[], onDone: () => void) => void {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const counting = useFarmMutation(countLoadRecords);
  const deletion = useFarmMutation(deleteLoads);
  const restoration = useFarmMutation(restoreLoads);

  return (ids, onDone) => {
    async function confirmDeletion({ loadCount, recordCount }: { loadCount: number; recordCount: number }) {
      const splitWarning = recordCount > loadCount ? 'A split load is deleted with all of its parts. ' : '';
      const isConfirmed = await requestConfirmation({
        title: loadCount === 1 ? 'Delete this load?' : `Delete ${formatCount(loadCount, 'load')}?`,
        message: `${splitWarning}Deleted loads leave your totals and can be restored from Recently deleted.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) deletion.mutate(ids, { onSuccess: () => offerUndo(loadCount) });
    }

    function offerUndo(loadCount: number) {
      const action = { label: 'Undo', onPress: () => restoration.mutate(ids) };
      showToast({ message: `${formatCount(loadCount, 'load')} deleted.`, action });
      onDone();
    }

    counting.mutate(ids, { onSuccess: confirmDeletion });
  };
}

export function useRestoreLoad(): (id: string) => void {
  const showToast = useToast();
  const restoration = useFarmMutation(restoreLoads);
  return (id) => restoration.mutate([id], { onSuccess: () => showToast({ message: 'Load restored.' }) });
}

export function useBulkEdit(): (edit: BulkEdit, message: string, onDone: () => void) => void {
  const showToast = useToast();
  const editing = useFarmMutation(applyBulkEdit);
  const undoing = useFarmMutation(async (scope, undoEdits: BulkEdit[]) => {
    for (const undoEdit of undoEdits) await applyBulkEdit(scope, undoEdit);
  });

  return (edit, message, onDone) =>
    editing.mutate(edit, {
      onSuccess(undoEdits) {
        showToast({ message, action: { label: 'Undo', onPress: () => undoing.mutate(undoEdits) } });
        onDone();
      },
    });
}
