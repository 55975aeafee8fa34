import type { Cart } from '@cartload/domain/entities/cart';
import { xor } from 'es-toolkit';
import { useState } from 'react';

import { FormInput } from '@/components/forms/form-input';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useTicketLoads } from '@/hooks/use-calibration';
import { useFactorForm } from '@/hooks/use-factor-form';
import { useMassUnit } from '@/hooks/use-preferences';
import { findExclusionReason, findTicketWarning, measureTicketLoads } from '@/lib/calibration/ticket';
import { formatCount, formatWeight } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import { FactorPreview } from './factor-preview';
import { StepCard } from './step-card';
import { TicketLoadList } from './ticket-load-list';

const PAGE_SIZE = 50;

export function TicketScreen({ cart }: { cart: Cart }) {
  const unit = useMassUnit();
  const [maxLoadCount, setMaxLoadCount] = useState(PAGE_SIZE);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isChoosing, setIsChoosing] = useState(true);
  const query = useTicketLoads(cart.id, maxLoadCount);
  // A sync can delete or split a load after it was selected.
  const selectedLoads = (query.data ?? []).filter(
    (load) => selectedIds.includes(load.id) && !findExclusionReason(load),
  );
  const measurement = measureTicketLoads(selectedLoads);
  const form = useFactorForm(cart.id, measurement);

  const screenProps = { title: 'From a ticket', subtitle: `Calibrate ${cart.name}`, isNarrow: true };
  const summary =
    measurement &&
    joinCaption(formatCount(selectedLoads.length, 'unload'), formatWeight(measurement.cartWeightLb, unit));

  if (isChoosing || !measurement) {
    const footer = measurement && (
      <>
        <Text variant="heading" isCentered aria-live="polite">
          {summary}
        </Text>
        <Button label="Continue" onPress={() => setIsChoosing(false)} />
      </>
    );
    return (
      <Screen {...screenProps} isScrollable={false} footer={footer}>
        <QueryView query={query}>
          {(loads) => (
            <TicketLoadList
              loads={loads}
              selectedIds={selectedIds}
              onToggle={(id) => setSelectedIds((ids) => xor(ids, [id]))}
              onEndReached={() => setMaxLoadCount(loads.length + PAGE_SIZE)}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const changeButton = <Button label="Change" variant="plain" isCompact onPress={() => setIsChoosing(true)} />;
  return (
    <Screen {...screenProps}>
      <StepCard stepNumber={1} title="Choose the unloads" isCurrent={false} result={summary} trailing={changeButton} />
      <StepCard stepNumber={2} title="Enter the ticket" isCurrent>
        <FormInput
          {...form.inputProps}
          label="Net weight on the ticket"
          hint="Gross minus tare, before any shrink or dockage."
          autoFocus
        />
        {form.newFactor !== null && (
          <FactorPreview
            oldFactor={cart.calibrationFactor}
            newFactor={form.newFactor}
            warning={findTicketWarning(selectedLoads)}
          />
        )}
        <Button label="Save factor" isBusy={form.isSaving} onPress={form.submitForm} />
      </StepCard>
    </Screen>
  );
}
