import type { LiveCart } from '@cartload/domain/api/carts';
import { cartSettingsSchema } from '@cartload/domain/entities/cart';
import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import { useForm } from 'react-hook-form';

import { useServices } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { formatFactor } from '@/lib/format-number';
import { createNumberInputSchema } from '@/lib/number-input';
import { createThresholdInputSchema } from '@/lib/threshold-input';
import { formatWeightInput } from '@/lib/weight-input';

import { useFormExit } from './use-form-exit';
import { useMassUnit } from './use-preferences';
import { useRemoteSettingsChange } from './use-team';

export function useRemoteSettingsForm(cart: LiveCart) {
  const { decimalSeparator } = useServices();
  const unit = useMassUnit();
  const showToast = useToast();
  const change = useRemoteSettingsChange(cart.id);
  const { thresholdLb, unloadMode, calibrationFactor } = { ...cart.settings, ...cart.pendingSettings };

  const formSchema = cartSettingsSchema.extend({
    thresholdLb: createThresholdInputSchema(thresholdLb, unit, decimalSeparator),
    calibrationFactor: createNumberInputSchema(cartSettingsSchema.shape.calibrationFactor, {
      decimalSeparator,
      isSmallQuantity: true,
    }),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      unloadMode,
      thresholdLb: formatWeightInput(thresholdLb, unit, null),
      calibrationFactor: formatFactor(calibrationFactor),
    },
  });
  const { isDirty, dirtyFields } = formState;
  const closeForm = useFormExit(isDirty);

  function handleSuccess() {
    showToast({ message: 'Sent. The cart applies it on its next sync.' });
    closeForm();
  }

  // Only edited settings are sent, so the others keep whatever the operator has set meanwhile.
  const submitForm = handleSubmit((settings) => {
    const editedSettings = pickBy(settings, (_value, name) => dirtyFields[name] === true);
    change.mutate(editedSettings, { onSuccess: handleSuccess });
  });

  return { control, unit, isDirty, isSending: change.isPending, submitForm: () => void submitForm() };
}
