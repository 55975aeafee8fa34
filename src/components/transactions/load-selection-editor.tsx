import type { Selection } from '@cartload/domain/entities/lists';
import { getSeasonYear } from '@cartload/domain/season';
import { useFormContext, useWatch } from 'react-hook-form';

import { SelectionEditor } from '@/components/lists/selection-editor';
import { getSelection } from '@/db/repositories/loads';
import { useCatalog } from '@/hooks/use-catalog';
import type { LoadFormValues } from '@/lib/transactions/transaction-forms';

/** The field, crop, truck and destination of the enclosing FormProvider. */
export function LoadSelectionEditor({ recordedAt }: { recordedAt: string }) {
  const { seasonStartMonth } = useCatalog().farm;
  const { control, setValue, trigger, formState } = useFormContext<LoadFormValues>();
  const selection = useWatch({ control, compute: getSelection });

  function applyChanges(changes: Partial<Selection>) {
    for (const [key, id] of Object.entries(changes)) setValue(key as keyof Selection, id, { shouldDirty: true });
    // The crop decides whether a weight in bushels is valid.
    if (formState.isSubmitted) void trigger();
  }

  return (
    <SelectionEditor
      selection={selection}
      seasonYear={getSeasonYear(new Date(recordedAt), seasonStartMonth)}
      onChange={applyChanges}
    />
  );
}
