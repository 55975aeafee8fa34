import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormInput } from '@/components/forms/form-input';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { useServices } from '@/context/runtime-context';
import { useMassUnit } from '@/hooks/use-preferences';
import { createThresholdInputSchema } from '@/lib/threshold-input';
import { formatWeightInput } from '@/lib/weight-input';

interface ThresholdSheetProps {
  thresholdLb: number;
  onSave(settings: { thresholdLb: number }): void;
  onClose(): void;
}

export function ThresholdSheet({ thresholdLb, onSave, onClose }: ThresholdSheetProps) {
  const { decimalSeparator } = useServices();
  const unit = useMassUnit();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ thresholdLb: createThresholdInputSchema(thresholdLb, unit, decimalSeparator) })),
    defaultValues: { thresholdLb: formatWeightInput(thresholdLb, unit, null) },
  });
  const submitThreshold = () => void handleSubmit((settings) => onSave(settings))();

  return (
    <BottomSheet
      title="Detection threshold"
      onClose={onClose}
      footer={<Button label="Save" onPress={submitThreshold} />}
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
    </BottomSheet>
  );
}
