import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDeviceAccess } from '@/hooks/use-scale';
import { useScalePairing, type PairingTarget } from '@/hooks/use-scale-pairing';

import { LocationReason } from './location-reason';
import { PairingQuestions } from './pairing-questions';
import { ProbeFailure } from './probe-failure';
import { ProbeSummary } from './probe-summary';

interface PairingSheetProps {
  target: PairingTarget;
  onCancel(): void;
  onDone(): void;
}

export function PairingSheet({ target, onCancel, onDone }: PairingSheetProps) {
  const { locationPermission } = useDeviceAccess();
  const [isLocationStep, setIsLocationStep] = useState(false);
  const { result, ...pairing } = useScalePairing(target, ({ role }) => {
    if (role === 'record' && locationPermission === 'undetermined') setIsLocationStep(true);
    else onDone();
  });

  // Every step returns a BottomSheet at the root, so React keeps one modal open throughout.
  if (isLocationStep) {
    return (
      <BottomSheet title={target.scaleName} onClose={onDone}>
        <LocationReason onDone={onDone} />
      </BottomSheet>
    );
  }
  if (pairing.isProbing) {
    return (
      <BottomSheet title={target.scaleName} onClose={onCancel}>
        <Text color="foregroundMuted">Reading the weight…</Text>
        <Skeleton rowCount={3} />
      </BottomSheet>
    );
  }
  if (result?.status === 'failed') {
    return (
      <BottomSheet title={target.scaleName} onClose={onCancel}>
        <ProbeFailure problem={result.problem} weightLogCsv={result.weightLogCsv} onRetry={pairing.retryProbe} />
      </BottomSheet>
    );
  }

  const footer = (
    <>
      {pairing.hasSaveFailed && <Banner tone="error" icon="alert-circle" title="That could not be saved. Try again." />}
      <Button
        label={pairing.isComplete ? 'Connect' : 'Answer each question to connect'}
        isDisabled={!pairing.isComplete}
        isBusy={pairing.isSaving}
        onPress={pairing.savePairing}
      />
    </>
  );
  return (
    <BottomSheet title={target.scaleName} onClose={onCancel} footer={footer}>
      {result && <ProbeSummary format={result.format} reading={result.reading} />}
      <PairingQuestions
        answers={pairing.answers}
        isUnitRequired={pairing.isUnitRequired}
        onChange={pairing.updateAnswers}
      />
    </BottomSheet>
  );
}
