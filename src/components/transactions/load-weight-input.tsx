import { useController, useFormContext, useWatch } from 'react-hook-form';

import { TextInput } from '@/components/ui/text-input';
import { getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import type { LoadFormValues } from '@/lib/transactions/transaction-forms';
import { formatWeightInput, getWeightInputUnit } from '@/lib/weight-input';

interface LoadWeightInputProps {
  label: string;
  /** Shown until the user types. */
  initialWeightLb: number | null;
}

/** The weight input of the enclosing FormProvider. */
export function LoadWeightInput({ label, initialWeightLb }: LoadWeightInputProps) {
  const { control, setValue } = useFormContext<LoadFormValues>();
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'weightText' });
  const [cropId, typedUnit] = useWatch({ control, name: ['cropId', 'weightUnit'] });
  const [preferredUnit] = usePreference('unit');
  const testWeightLbPerBu = getTestWeightLbPerBu(useCatalog().crops, cropId);
  const unit = text ? typedUnit : getWeightInputUnit(preferredUnit, testWeightLbPerBu);

  function handleChangeText(nextText: string) {
    setValue('weightUnit', unit, { shouldDirty: true });
    onChange(nextText);
  }

  return (
    <TextInput
      ref={ref}
      label={label}
      value={text ?? formatWeightInput(initialWeightLb, unit, testWeightLbPerBu)}
      suffix={unit}
      error={error?.message}
      isNumeric
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={onBlur}
    />
  );
}
