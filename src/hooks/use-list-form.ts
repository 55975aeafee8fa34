import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useServices } from '@/context/runtime-context';
import type { FarmScope } from '@/db/farm-scope';
import { findById } from '@/db/repositories/catalog';
import { updateRecord } from '@/db/repositories/records';
import type { ListFormContext } from '@/lib/list-forms';
import { getNameKey } from '@/lib/list-names';

import { useCatalog } from './use-catalog';
import { useFarmMutation } from './use-farm-data';
import { useFormExit } from './use-form-exit';

interface ListFormOptions<Input extends FieldValues, Output> {
  listName: ListName;
  /** Null for a new item. */
  item: ListItem | null;
  defaultValues: NoInfer<Input>;
  createSchema(context: ListFormContext): z.ZodType<Output, Input>;
  insertItem(scope: FarmScope, values: Output): Promise<unknown>;
  /** changes holds only the edited inputs, so a save neither rounds the others nor undoes a synced edit of them. */
  updateItem(scope: FarmScope, id: string, changes: Partial<Output>): Promise<unknown>;
}

export interface ListForm {
  listName: ListName;
  item: ListItem | null;
  isSaving: boolean;
  saveForm(): void;
  closeForm(): void;
}

export function useListForm<Input extends FieldValues, Output extends FieldValues>(
  options: ListFormOptions<Input, Output>,
) {
  const { listName, item } = options;
  const { decimalSeparator } = useServices();
  const items: ListItem[] = useCatalog()[listName];
  // Two offline devices can add the same name, and either item must remain editable.
  const otherItems = items.filter((other) => !item || getNameKey(other.name) !== getNameKey(item.name));
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting, dirtyFields },
  } = useForm({
    resolver: zodResolver(options.createSchema({ otherItems, decimalSeparator })),
    defaultValues: options.defaultValues as DefaultValues<Input>,
  });
  const closeForm = useFormExit(isDirty);

  const insert = useFarmMutation(options.insertItem);
  const update = useFarmMutation(async (scope, { id, changes }: { id: string; changes: Partial<Output> }) => {
    // Another device may have deleted the item while this form was open.
    if (!findById(items, id)) await updateRecord(scope, listName, id, { deleted: false });
    await options.updateItem(scope, id, changes);
  });

  function saveValues(values: Output) {
    if (!item) return insert.mutate(values, { onSuccess: closeForm });
    const changes = pickBy(values, (_value, key) => key in dirtyFields) as Partial<Output>;
    update.mutate({ id: item.id, changes }, { onSuccess: closeForm });
  }

  // Stays true after a save, so that a second press during the closing transition does not go back twice.
  const isSaving = isSubmitting || [insert, update].some((mutation) => mutation.isPending || mutation.isSuccess);
  const form: ListForm = { listName, item, isSaving, saveForm: handleSubmit(saveValues), closeForm };
  return { form, control };
}
