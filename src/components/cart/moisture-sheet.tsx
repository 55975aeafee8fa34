import { moisturePctSchema } from '@cartload/domain/moisture';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import { FormInput } from '@/components/forms/form-input';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/context/runtime-context';
import { useLiveValue } from '@/hooks/use-recorder';
import { createOptionalNumberInputSchema, formatNumberInput } from '@/lib/number-input';

export function MoistureSheet({ onClose }: { onClose(): void }) {
  const { recorder, services } = useRuntime();
  const typedMoisturePct = useStore(recorder.state, (state) => state.typedMoisture?.moisturePct ?? null);
  const isFromSensor = useLiveValue((state) => state.isMoistureFromSensor);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const inputOptions = { decimalSeparator: services.decimalSeparator, isSmallQuantity: true };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ moisturePct: createOptionalNumberInputSchema(moisturePctSchema, inputOptions) })),
    defaultValues: { moisturePct: formatNumberInput(typedMoisturePct) },
  });

  function saveMoisture(moisturePct: number | null) {
    recorder.setTypedMoisture(moisturePct);
    onClose();
  }

  const footer = (
    <Grid columnCount={2}>
      {isConfirmingDiscard ? (
        <Button label="Discard" variant="destructive" onPress={onClose} />
      ) : (
        <Button label="Clear" variant="secondary" onPress={() => saveMoisture(null)} />
      )}
      <Button label="Save" onPress={handleSubmit(({ moisturePct }) => saveMoisture(moisturePct))} />
    </Grid>
  );

  return (
    <BottomSheet
      title={isConfirmingDiscard ? 'Save this moisture?' : 'Moisture'}
      footer={footer}
      onClose={formState.isDirty && !isConfirmingDiscard ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {isFromSensor && (
        <Text color="foregroundMuted">
          A sensor is reporting, so each unload gets the average of its readings. A typed value is used only while the
          sensor has none.
        </Text>
      )}
      <FormInput
        control={control}
        name="moisturePct"
        label="Moisture for the next loads"
        hint="Used until you clear it, or the field, crop or day changes."
        suffix="%"
        isNumeric
        autoFocus={!isFromSensor}
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
