import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '@/context/runtime-context';
import { insertListItem, type NewListItem } from '@/db/repositories/list-items';
import { updateRecord } from '@/db/repositories/records';
import { createQuickAddSchema, type QuickAddValues } from '@/lib/list-forms';
import { findByName } from '@/lib/list-names';

import { useCatalog } from './use-catalog';
import { useFarmMutation } from './use-farm-data';

const EMPTY_VALUES: QuickAddValues = { name: '', type: 'bin', testWeightLbPerBu: '', standardMoisturePct: '' };

export type QuickAdd = ReturnType<typeof useQuickAdd>;

/** The form that adds an item from a picker, or restores the archived item that has the typed name. */
export function useQuickAdd(listName: ListName, onSaved: (id: string) => void) {
  const { decimalSeparator } = useServices();
  const items: ListItem[] = useCatalog()[listName];
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(createQuickAddSchema(listName, { otherItems: items, decimalSeparator })),
    defaultValues: EMPTY_VALUES,
  });
  const duplicate = findByName(items, useWatch({ control, name: 'name' }) ?? '');
  const insert = useFarmMutation((scope, values: NewListItem<ListName>) => insertListItem(scope, listName, values));
  const restore = useFarmMutation((scope, id: string) => updateRecord(scope, listName, id, { archived: false }));
  const callbacks = { onSuccess: (item: ListItem) => onSaved(item.id) };

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting || insert.isPending || restore.isPending,
    hasFailed: insert.isError || restore.isError,
    archivedDuplicate: duplicate?.archived ? duplicate : null,
    addItem: handleSubmit((values) => insert.mutate(values, callbacks)),
    restoreItem: (id: string) => restore.mutate(id, callbacks),
    resetForm(name: string) {
      reset({ ...EMPTY_VALUES, name });
      insert.reset();
      restore.reset();
    },
  };
}
