import type { Cart } from '@cartload/domain/entities/cart';

import { FormInput } from '@/components/forms/form-input';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { useRuntime } from '@/context/runtime-context';
import type { FarmScope } from '@/db/farm-scope';
import { useKnownWeightReadings, useReadingProblem } from '@/hooks/use-calibration';
import { useFactorForm } from '@/hooks/use-factor-form';
import { useFarmMutation } from '@/hooks/use-farm-data';
import { endCurrentAttempt, saveAttemptReadings } from '@/lib/calibration/known-weight-attempts';
import { measureChange, type ReadingPair } from '@/lib/calibration/readings';

import { FactorPreview } from './factor-preview';
import { ManualModeControls } from './manual-mode-controls';
import { ReadingSteps, type ReadingProcedure } from './reading-steps';
import { RelativeWeight } from './relative-weight';
import { ScaleCard } from './scale-card';
import { StepCard } from './step-card';
import { TestWeightBanner } from './test-weight-banner';

/** Indicators count in steps of up to 20 lb, which is 1% of this weight. */
const MIN_EXACT_WEIGHT_LB = 2000;
const SMALL_WEIGHT_WARNING = 'A weight this small gives a rough factor. One closer to a full load is better.';

const PROCEDURE: ReadingProcedure = {
  firstStep: {
    title: 'Weigh the cart',
    instruction: 'Park on level ground with the auger off. The cart can be empty or loaded.',
    buttonLabel: 'Take first reading',
  },
  secondStep: {
    title: 'Add or remove weight',
    instruction:
      'Use test weights, or grain that a certified scale weighs. Don’t zero or tare the indicator meanwhile.',
    buttonLabel: 'Take second reading',
  },
  findChangeProblem: (changeLb) =>
    changeLb === 0 ? 'The weight hasn’t changed. Add or remove the known weight first.' : null,
};

export function KnownWeightScreen({ cart }: { cart: Cart }) {
  const { recorder } = useRuntime();
  const query = useKnownWeightReadings(cart.id);
  const readings = query.data ?? null;
  const readingProblem = useReadingProblem(readings);
  const measurement = readings && !readingProblem ? measureChange(readings, cart.calibrationFactor) : null;
  const warning = measurement && measurement.rawLb < MIN_EXACT_WEIGHT_LB ? SMALL_WEIGHT_WARNING : null;

  const endAttempt = (scope: FarmScope) => endCurrentAttempt(scope, recorder.state.getState().lastSample);
  const saving = useFarmMutation((scope, pair: ReadingPair) => saveAttemptReadings(scope, cart.id, pair));
  const resetting = useFarmMutation(endAttempt);
  const form = useFactorForm(cart.id, measurement, endAttempt);

  const liveWeight = (
    <>
      <ScaleCard>
        <RelativeWeight label="Gross weight" zeroRawLb={0} />
        {cart.unloadMode === 'manual' && <ManualModeControls />}
      </ScaleCard>
      <TestWeightBanner />
    </>
  );
  const steps = (
    <ReadingSteps procedure={PROCEDURE} readings={readings} onChange={saving.mutate} onReset={resetting.mutate}>
      <StepCard stepNumber={3} title="Enter what it really weighs" isCurrent={measurement !== null}>
        <FormInput {...form.inputProps} label="Known weight" hint="The readings are kept if you come back later." />
        {form.newFactor !== null && (
          <FactorPreview oldFactor={cart.calibrationFactor} newFactor={form.newFactor} warning={warning} />
        )}
        <Button label="Save factor" isBusy={form.isSaving} onPress={form.submitForm} />
      </StepCard>
    </ReadingSteps>
  );

  return (
    <Screen title="Known weight" subtitle={`Calibrate ${cart.name}`}>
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
