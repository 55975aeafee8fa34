import { MAX_LOAD_WEIGHT_LB } from '@cartload/domain/entities/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { TextInput } from '@/components/ui/text-input';
import { useConfirmation } from '@/context/confirmation-context';
import { useRuntime } from '@/context/runtime-context';
import { isOtherFarm } from '@/db/repositories/active-farm';
import { findById, getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { formatDayAndTime } from '@/lib/format-date';
import { formatWeight } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import { createWeightInputSchema, formatWeightInput, getWeightInputUnit } from '@/lib/weight-input';
import type { InterruptionCause, RecoveryPrompt } from '@/recording/recording-state';

const CAUSE_PHRASES: Record<InterruptionCause, string> = {
  disconnect: 'before the scale disconnected',
  indicator: 'before the indicator was adjusted',
  modeSwitch: 'when you pressed Record',
};

function buildQuestion({ cause, isPartial }: RecoveryPrompt, weight: string): string {
  const finding = isPartial
    ? `At least ${weight} left the cart without being recorded`
    : `The cart is ${weight} lighter than ${CAUSE_PHRASES[cause]}`;
  return `${finding}. Add this unload?`;
}

export function RecoveryForm({ prompt, laterPromptCount }: { prompt: RecoveryPrompt; laterPromptCount: number }) {
  const { recorder, services } = useRuntime();
  const requestConfirmation = useConfirmation();
  const { farm, fields, crops, trucks, destinations } = useCatalog();
  const [preferredUnit] = usePreference('unit');
  const { farmId, selection } = prompt.context;
  const testWeightLbPerBu = getTestWeightLbPerBu(crops, selection.cropId);
  const unit = getWeightInputUnit(preferredUnit, testWeightLbPerBu);
  const weight = formatWeight(prompt.weightLb, unit, testWeightLbPerBu);

  const weightSchema = createWeightInputSchema({
    unit,
    testWeightLbPerBu,
    storedWeightLb: prompt.weightLb,
    maxWeightLb: MAX_LOAD_WEIGHT_LB,
    decimalSeparator: services.decimalSeparator,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ weightLb: weightSchema })),
    defaultValues: { weightLb: null },
  });
  const { field, fieldState } = useController({ control, name: 'weightLb' });

  async function dismissPrompt() {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this unload out?',
      message: `${weight} won’t be in your records.`,
      confirmLabel: 'Leave it out',
      isDestructive: true,
    });
    if (isConfirmed) recorder.dismissRecoveryPrompt(prompt.id);
  }

  const details = joinCaption(
    formatDayAndTime(prompt.timeMs),
    findById(fields, selection.fieldId)?.name,
    findById(trucks, selection.truckId)?.name,
    findById(destinations, selection.destinationId)?.name,
    laterPromptCount > 0 && `${laterPromptCount} more to check`,
  );
  const farmNotice = isOtherFarm(farmId, farm.id)
    ? `\nThis device was on another farm then. The load would be added to ${farm.name}.`
    : '';

  return (
    <Banner tone="warning" icon="scale-unbalanced" title={buildQuestion(prompt, weight)} message={details + farmNotice}>
      <TextInput
        label="Unload weight"
        isNumeric
        suffix={unit}
        value={field.value ?? formatWeightInput(prompt.weightLb, unit, testWeightLbPerBu)}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <Grid columnCount={2}>
        <Button label="Don’t add" variant="bannerSecondary" onPress={dismissPrompt} />
        <Button
          label="Add unload"
          onPress={handleSubmit(({ weightLb }) => recorder.acceptRecoveryPrompt(prompt.id, weightLb))}
        />
      </Grid>
    </Banner>
  );
}
