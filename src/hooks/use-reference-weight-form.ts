import { MAX_LOAD_WEIGHT_LB } from '@cartload/domain/entities/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import type { FarmScope } from '@/db/farm-scope';
import { createWeightInputSchema } from '@/lib/weight-input';

import { useFarmMutation } from './use-farm-data';
import { useFormExit } from './use-form-exit';
import { useMassUnit } from './use-preferences';

interface ReferenceWeightOptions {
  /** Returns the error message for a weight that cannot be saved. */
  findProblem?(weightLb: number): string | null;
  /** Resolves to the message that confirms the save. */
  saveWeight(scope: FarmScope, weightLb: number): Promise<string>;
}

/** The form for the weight that the cart is compared with. A successful save closes the screen. */
export function useReferenceWeightForm({ findProblem, saveWeight }: ReferenceWeightOptions) {
  const unit = useMassUnit();
  const { decimalSeparator } = useServices();
  const showToast = useToast();
  const weightSchema = createWeightInputSchema({
    unit,
    decimalSeparator,
    testWeightLbPerBu: null,
    storedWeightLb: null,
    maxWeightLb: MAX_LOAD_WEIGHT_LB,
  }).pipe(
    z.number().superRefine((weightLb, context) => {
      const problem = findProblem?.(weightLb);
      if (problem) context.addIssue(problem);
    }),
  );
  const { control, formState, handleSubmit, trigger } = useForm({
    resolver: zodResolver(z.object({ weight: weightSchema })),
    defaultValues: { weight: '' },
  });
  const { isDirty, isSubmitted } = formState;
  const closeForm = useFormExit(isDirty);
  const saving = useFarmMutation(saveWeight);
  const parsedWeight = weightSchema.safeParse(useWatch({ control, name: 'weight' }));

  // A new reading or selection changes the error without a change of the text.
  const errorMessage = parsedWeight.error?.message;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [errorMessage, isSubmitted, trigger]);

  function finishSaving(message: string) {
    showToast({ message });
    closeForm();
  }

  return {
    inputProps: { control, name: 'weight', suffix: unit, isNumeric: true } as const,
    /** Null while the typed weight cannot be saved. */
    weightLb: parsedWeight.data ?? null,
    isSaving: saving.isPending || saving.isSuccess,
    submitForm: handleSubmit(({ weight }) => saving.mutate(weight, { onSuccess: finishSaving })),
  };
}
