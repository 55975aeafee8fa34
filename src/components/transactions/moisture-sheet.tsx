import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormInput } from '@/components/forms/form-input';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { useServices } from '@/context/runtime-context';
import { createMoistureInputSchema } from '@/lib/transactions/transaction-forms';

interface MoistureSheetProps {
  onSelect(moisturePct: number | null): void;
  onClose(): void;
}

export function MoistureSheet({ onSelect, onClose }: MoistureSheetProps) {
  const { decimalSeparator } = useServices();
  const moistureSchema = createMoistureInputSchema(decimalSeparator).pipe(z.number('Enter a moisture.'));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ moisturePct: moistureSchema })),
    defaultValues: { moisturePct: '' },
  });
  const submitMoisture = () => void handleSubmit(({ moisturePct }) => onSelect(moisturePct))();

  return (
    <BottomSheet title="Change moisture" onClose={onClose}>
      <FormInput
        control={control}
        name="moisturePct"
        label="Moisture"
        suffix="%"
        isNumeric
        autoFocus
        onSubmitEditing={submitMoisture}
      />
      <Button label="Set moisture" onPress={submitMoisture} />
      <Button label="Remove moisture" variant="plain" isCompact onPress={() => onSelect(null)} />
    </BottomSheet>
  );
}
