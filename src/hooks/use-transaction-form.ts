import { getSeasonYear } from '@cartload/domain/season';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import type { FarmScope } from '@/db/farm-scope';
import type { TransactionValues } from '@/db/repositories/loads';
import {
  createTransactionFormSchema,
  createTransactionFormValues,
  type InitialTransaction,
  type TransactionFormValues,
} from '@/lib/transactions/transaction-forms';

import { useCatalog } from './use-catalog';
import { useFarmMutation } from './use-farm-data';
import { useFormExit } from './use-form-exit';
import { useSeason } from './use-season';

export type TransactionForm = UseFormReturn<TransactionFormValues, unknown, TransactionValues>;

/** The form that adds or edits a transaction. When initial changes, the inputs that the user has not edited follow it. */
export function useTransactionForm(
  initial: InitialTransaction,
  saveValues: (scope: FarmScope, values: TransactionValues) => Promise<void>,
) {
  const { decimalSeparator } = useServices();
  const { crops, farm } = useCatalog();
  const { seasonYear } = useSeason();
  const showToast = useToast();
  const saving = useFarmMutation(saveValues);

  const form: TransactionForm = useForm({
    values: createTransactionFormValues(initial),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: (values, ...rest) =>
      zodResolver(createTransactionFormSchema(values, initial, { crops, decimalSeparator }))(values, ...rest),
  });
  const hasUnsavedChanges = Object.keys(form.formState.dirtyFields).length > 0;
  const closeForm = useFormExit(hasUnsavedChanges);

  function handleSaved({ recordedAt }: TransactionValues) {
    // A load in another season is not in the list that the user returns to.
    const savedYear = getSeasonYear(new Date(recordedAt), farm.seasonStartMonth);
    showToast({ message: savedYear === seasonYear ? 'Load saved.' : `Load saved in the ${savedYear} harvest.` });
    closeForm();
  }

  return {
    form,
    hasUnsavedChanges,
    closeForm,
    // True from validation until the screen has closed, so that a second press cannot add the load twice.
    isSaving: form.formState.isSubmitting || saving.isPending || saving.isSuccess,
    submitForm: form.handleSubmit((values) => saving.mutate(values, { onSuccess: () => handleSaved(values) })),
  };
}
