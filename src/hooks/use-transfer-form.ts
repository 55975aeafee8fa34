import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '@/context/runtime-context';
import type { RecordValues } from '@/db/repositories/records';
import { createAmountSchema, createDraftSchema, type TransferDraft } from '@/lib/totals/transfer-draft';

import { useCatalog } from './use-catalog';

/** When isStored is true and initialDraft changes, the inputs that the user has not edited follow it. */
export function useTransferForm(initialDraft: TransferDraft, isStored: boolean) {
  const { crops } = useCatalog();
  const { decimalSeparator } = useServices();
  const [defaultValues] = useState(initialDraft);
  const { control, formState, handleSubmit, setValue, trigger } = useForm<
    TransferDraft,
    unknown,
    RecordValues<'transfers'>
  >({
    defaultValues,
    // Another unit would change the meaning of a typed amount.
    values: isStored ? { ...initialDraft, unit: defaultValues.unit } : undefined,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver: (values, context, options) =>
      zodResolver(createDraftSchema(values, crops, decimalSeparator))(values, context, options),
  });
  const draft = useWatch({ control }) as TransferDraft;
  const { errors, dirtyFields, isSubmitted } = formState;
  const isDirty = Object.keys(dirtyFields).length > 0;

  function changeDraft(changes: Partial<TransferDraft>) {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name as keyof TransferDraft, value, { shouldDirty: true });
    }
    // One value can clear the error of another, as a crop does for an amount in bushels.
    if (isSubmitted) void trigger();
  }

  /** Null while the typed amount is invalid. */
  const amountLb = createAmountSchema(draft, crops, decimalSeparator).safeParse(draft.amountText).data ?? null;

  return { control, draft, amountLb, errors, isDirty, changeDraft, handleSubmit };
}

export type TransferFormState = ReturnType<typeof useTransferForm>;
