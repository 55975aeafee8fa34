import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '@/context/runtime-context';
import type { RecordValues } from '@/db/repositories/records';
import { createAmountSchema, createDraftSchema, type TransferDraft } from '@/lib/totals/transfer-draft';

import { useCatalog } from './use-catalog';

export function useTransferForm(initialDraft: TransferDraft) {
  const { crops } = useCatalog();
  const { decimalSeparator } = useServices();
  const [defaultValues] = useState(initialDraft);
  const { control, formState, handleSubmit, setValue, trigger } = useForm<
    TransferDraft,
    unknown,
    RecordValues<'transfers'>
  >({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createDraftSchema(values, crops, decimalSeparator))(values, context, options),
  });
  const draft = useWatch({ control }) as TransferDraft;
  const { errors, isDirty, isSubmitted } = formState;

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
