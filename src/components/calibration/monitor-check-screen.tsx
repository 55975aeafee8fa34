import type { Selection } from '@cartload/domain/entities/lists';
import { useState } from 'react';

import { FormInput } from '@/components/forms/form-input';
import { SelectionEditor } from '@/components/lists/selection-editor';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { useMonitorReadings, useReadingProblem } from '@/hooks/use-calibration';
import { useFarmMutation } from '@/hooks/use-farm-data';
import { useRecordingSetup } from '@/hooks/use-recorder';
import { useReferenceWeightForm } from '@/hooks/use-reference-weight-form';
import { useSeason } from '@/hooks/use-season';
import { calculateDifferencePct } from '@/lib/calibration/difference';
import { saveMonitorCheck, storedMonitorReadings } from '@/lib/calibration/monitor-check';
import { measureChange } from '@/lib/calibration/readings';

import { MonitorVerdict } from './monitor-verdict';
import { ReadingSteps, type ReadingProcedure } from './reading-steps';
import { RelativeWeight } from './relative-weight';
import { ScaleCard } from './scale-card';
import { StepCard } from './step-card';

const PROCEDURE: ReadingProcedure = {
  firstStep: {
    title: 'Tare for this check',
    instruction: 'Tare just before the combine dumps. The cart’s own tare and calibration don’t change.',
    buttonLabel: 'Tare',
  },
  secondStep: {
    title: 'Dump the test load',
    instruction: 'Empty the combine’s whole tank into the parked cart.',
    buttonLabel: 'Use this weight',
  },
  findChangeProblem: (changeLb) => (changeLb > 0 ? null : 'The cart hasn’t gained weight since the tare.'),
};

export function MonitorCheckScreen() {
  const { binding, settings, selection: currentSelection } = useRecordingSetup();
  const { calibrationFactor } = settings;
  const { currentSeasonYear } = useSeason();
  const [selection, setSelection] = useState<Selection>(currentSelection);
  const query = useMonitorReadings();
  const readings = query.data ?? null;
  const usableReadings = useReadingProblem(readings) ? null : readings;
  const measurement = usableReadings && measureChange(usableReadings, calibrationFactor);

  const saving = useFarmMutation(storedMonitorReadings.set);
  const form = useReferenceWeightForm({
    async saveWeight(scope, referenceWeightLb) {
      if (!measurement) throw new Error('Cannot save a yield monitor check while measurement is null');
      await saveMonitorCheck(scope, {
        cartId: binding.cart?.id ?? null,
        fieldId: selection.fieldId,
        cropId: selection.cropId,
        cartWeightLb: measurement.cartWeightLb,
        referenceWeightLb,
        calibrationFactor,
      });
      return 'Check saved to the calibration log.';
    },
  });

  const liveWeight = (
    <>
      <ScaleCard>
        <RelativeWeight label="Since tare" zeroRawLb={usableReadings?.before.rawLb ?? null} />
      </ScaleCard>
      {binding.role !== 'unpaired' && !binding.cart && (
        <Banner
          tone="info"
          icon="information"
          title="This is the indicator’s own weight"
          message="This device doesn’t have the cart’s calibration. If the cart was calibrated in Cartload, run the check in its cab."
        />
      )}
    </>
  );
  const steps = (
    <ReadingSteps
      procedure={PROCEDURE}
      readings={readings}
      onChange={saving.mutate}
      onReset={() => saving.mutate(null)}
    >
      <StepCard stepNumber={3} title="Compare with the monitor" isCurrent={measurement !== null}>
        <FormInput
          {...form.inputProps}
          label="Monitor’s wet weight"
          hint="Compare wet weight, not dry weight or bushels. The cart weighs grain as it was cut."
        />
        {measurement && form.weightLb !== null && (
          <MonitorVerdict errorPct={calculateDifferencePct(form.weightLb, measurement.cartWeightLb)} />
        )}
        <SelectionEditor
          listNames={['fields', 'crops']}
          selection={selection}
          seasonYear={currentSeasonYear}
          onChange={(changes) => setSelection((previous) => ({ ...previous, ...changes }))}
        />
        <Button label="Save to log" isBusy={form.isSaving} onPress={form.submitForm} />
      </StepCard>
    </ReadingSteps>
  );

  return (
    <Screen title="Yield monitor check" subtitle="Check the combine against the cart">
      <TwoColumns
        first={liveWeight}
        second={
          <QueryView query={query} isSection>
            {() => steps}
          </QueryView>
        }
      />
    </Screen>
  );
}
