import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormInput } from '@/components/forms/form-input';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/runtime-context';
import { formatNumberInput } from '@/lib/number-input';
import { createMoistureInputSchema } from '@/lib/transactions/transaction-forms';

interface MoistureSheetProps {
  label: string;
  hint: string;
  initialMoisturePct: number | null;
  /** Shown above the input, which then does not open the keyboard over it. */
  notice?: string;
  /** Receives null only from Clear, so that an empty input cannot erase a moisture. */
  onSave(moisturePct: number | null): void;
  onClose(): void;
}

export function MoistureSheet({ label, hint, initialMoisturePct, notice, onSave, onClose }: MoistureSheetProps) {
  const { decimalSeparator } = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const moistureSchema = createMoistureInputSchema(decimalSeparator).pipe(
    z.number('Enter a moisture, or press Clear.'),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ moisturePct: moistureSchema })),
    defaultValues: { moisturePct: formatNumberInput(initialMoisturePct) },
  });
  const submitMoisture = () => void handleSubmit(({ moisturePct }) => onSave(moisturePct))();

  const footer = (
    <Grid columnCount={2}>
      {isConfirmingDiscard ? (
        <Button label="Discard" variant="destructive" onPress={onClose} />
      ) : (
        <Button label="Clear" variant="secondary" onPress={() => onSave(null)} />
      )}
      <Button label="Save" onPress={submitMoisture} />
    </Grid>
  );

  return (
    <BottomSheet
      title={isConfirmingDiscard ? 'Save this moisture?' : 'Moisture'}
      footer={footer}
      onClose={formState.isDirty && !isConfirmingDiscard ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {notice ? <Text color="foregroundMuted">{notice}</Text> : null}
      <FormInput
        control={control}
        name="moisturePct"
        label={label}
        hint={hint}
        suffix="%"
        isNumeric
        autoFocus={!notice}
        selectTextOnFocus
        onSubmitEditing={submitMoisture}
      />
    </BottomSheet>
  );
}
