import { FormProvider, useController } from 'react-hook-form';

import { DateTimeInput } from '@/components/forms/date-time-input';
import { FormInput } from '@/components/forms/form-input';
import { Grid } from '@/components/ui/grid';
import type { TransactionForm } from '@/hooks/use-transaction-form';

import { LoadSelectionEditor } from './load-selection-editor';
import { LoadWeightInput } from './load-weight-input';

interface TransactionInputsProps {
  form: TransactionForm;
  /** Null for a new transaction. */
  storedWeightLb: number | null;
}

export function TransactionInputs({ form, storedWeightLb }: TransactionInputsProps) {
  const { control } = form;
  const {
    field: { value: recordedAt, onChange },
    fieldState: { error },
  } = useController({ control, name: 'recordedAt' });
  const timeProps = { value: new Date(recordedAt), onChange: (date: Date) => onChange(date.toISOString()) };

  return (
    <FormProvider {...form}>
      <Grid columnCount={2}>
        <LoadWeightInput label="Weight" initialWeightLb={storedWeightLb} />
        <FormInput control={control} name="moistureText" label="Moisture" suffix="%" isNumeric />
      </Grid>
      <LoadSelectionEditor recordedAt={recordedAt} />
      <Grid columnCount={2}>
        <DateTimeInput label="Date" mode="date" error={error?.message} {...timeProps} />
        <DateTimeInput label="Time" mode="time" {...timeProps} />
      </Grid>
      <FormInput control={control} name="notes" label="Notes" multiline />
    </FormProvider>
  );
}
