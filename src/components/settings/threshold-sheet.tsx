import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormInput } from '@/components/forms/form-input';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { useServices } from '@/context/runtime-context';
import { useMassUnit } from '@/hooks/use-preferences';
import { createThresholdInputSchema } from '@/lib/threshold-input';
import { formatWeightInput } from '@/lib/weight-input';

interface ThresholdSheetProps {
  thresholdLb: number;
  hasSaveFailed: boolean;
  onSave(settings: { thresholdLb: number }): void;
  onClose(): void;
}

export function ThresholdSheet({ thresholdLb, hasSaveFailed, onSave, onClose }: ThresholdSheetProps) {
  const { decimalSeparator } = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const unit = useMassUnit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ thresholdLb: createThresholdInputSchema(thresholdLb, unit, decimalSeparator) })),
    defaultValues: { thresholdLb: formatWeightInput(thresholdLb, unit, null) },
  });
  const submitThreshold = () => void handleSubmit((settings) => onSave(settings))();

  return (
    <BottomSheet
      title={isConfirmingDiscard ? 'Save this threshold?' : 'Detection threshold'}
      onClose={formState.isDirty && !isConfirmingDiscard ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Grid columnCount={isConfirmingDiscard ? 2 : 1}>
          {isConfirmingDiscard && <Button label="Discard" variant="destructive" onPress={onClose} />}
          <Button label="Save" onPress={submitThreshold} />
        </Grid>
      }
    >
      <FormInput
        control={control}
        name="thresholdLb"
        label="Smallest unload"
        hint="A smaller drop in the cart’s weight is not recorded."
        suffix={unit}
        isNumeric
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitThreshold}
      />
      {/* The sheet covers the toast that reports a failed save. */}
      {hasSaveFailed && (
        <Banner tone="error" icon="alert-circle" title="Not saved" message="The threshold is unchanged. Try again." />
      )}
    </BottomSheet>
  );
}
