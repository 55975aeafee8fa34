import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useConfirmation } from '@/context/confirmation-context';
import { useToast } from '@/context/toast-context';
import { useReadingProblem } from '@/hooks/use-calibration';
import { useMassUnit } from '@/hooks/use-preferences';
import { useRecordingSetup } from '@/hooks/use-recorder';
import { calculateChangeLb, findReadingProblem, type Reading, type ReadingPair } from '@/lib/calibration/readings';
import { formatDay, formatTime } from '@/lib/format-date';
import { formatWeight } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import { CaptureButton } from './capture-button';
import { StepCard } from './step-card';

interface StepText {
  title: string;
  instruction: string;
  buttonLabel: string;
}

export interface ReadingProcedure {
  firstStep: StepText;
  secondStep: StepText;
  /** Returns why a second reading that differs from the first by changeLb is refused, or null. */
  findChangeProblem(changeLb: number): string | null;
}

interface ReadingStepsProps {
  procedure: ReadingProcedure;
  readings: ReadingPair | null;
  onChange(readings: ReadingPair): void;
  onReset(): void;
  /** The steps that use the readings. */
  children: ReactNode;
}

/** Steps 1 and 2 of a procedure that weighs the cart before and after a change. */
export function ReadingSteps({ procedure, readings, onChange, onReset, children }: ReadingStepsProps) {
  const { firstStep, secondStep } = procedure;
  const unit = useMassUnit();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { calibrationFactor } = useRecordingSetup().settings;
  const readingProblem = useReadingProblem(readings);

  function saveSecondReading(after: Reading) {
    if (!readings) return;
    const { before } = readings;
    const problem =
      findReadingProblem({ before, after: null }, after) ??
      procedure.findChangeProblem(calculateChangeLb(before.rawLb, after.rawLb, calibrationFactor));
    if (problem) showToast({ message: problem, isError: true });
    else onChange({ before, after });
  }

  async function confirmReset() {
    const message = 'The weights taken so far are cleared.';
    if (await requestConfirmation({ title: 'Start over?', message, confirmLabel: 'Start over' })) onReset();
  }

  function describeReading({ rawLb, timeMs }: Reading): string {
    return joinCaption(formatWeight(rawLb * calibrationFactor, unit), formatTime(timeMs));
  }

  function describeChange(before: Reading, after: Reading): string {
    const changeLb = calculateChangeLb(before.rawLb, after.rawLb, calibrationFactor);
    const direction = changeLb > 0 ? 'added' : 'removed';
    return joinCaption(`${formatWeight(Math.abs(changeLb), unit)} ${direction}`, formatDay(after.timeMs));
  }

  if (readingProblem) {
    return (
      <Banner tone="warning" icon="alert" title="The earlier weight can’t be used" message={readingProblem}>
        <Button label="Start over" onPress={onReset} />
      </Banner>
    );
  }

  return (
    <>
      <StepCard
        stepNumber={1}
        title={firstStep.title}
        isCurrent={!readings}
        result={readings && describeReading(readings.before)}
        trailing={readings && <Button label="Start over" variant="plain" isCompact onPress={confirmReset} />}
      >
        <Text color="foregroundMuted">{firstStep.instruction}</Text>
        <CaptureButton label={firstStep.buttonLabel} onCapture={(before) => onChange({ before, after: null })} />
      </StepCard>
      <StepCard
        stepNumber={2}
        title={secondStep.title}
        isCurrent={readings?.after === null}
        result={readings?.after && describeChange(readings.before, readings.after)}
        trailing={readings?.after && <CaptureButton label="Retake" isCompact onCapture={saveSecondReading} />}
      >
        <Text color="foregroundMuted">{secondStep.instruction}</Text>
        <CaptureButton label={secondStep.buttonLabel} onCapture={saveSecondReading} />
      </StepCard>
      {children}
    </>
  );
}
