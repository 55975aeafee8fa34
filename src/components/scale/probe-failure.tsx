import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import type { ScaleProblem } from '@/scale/scale-events';

import { SCALE_PROBLEM_MESSAGES } from './scale-messages';
import { ShareWeightLogButton } from './share-weight-log-button';

interface ProbeFailureProps {
  problem: ScaleProblem;
  weightLogCsv: string;
  onRetry(): void;
}

export function ProbeFailure({ problem, weightLogCsv, onRetry }: ProbeFailureProps) {
  return (
    <>
      <EmptyView icon="alert" tone="warning" {...SCALE_PROBLEM_MESSAGES[problem]} />
      <Button label="Try again" onPress={onRetry} />
      {problem === 'unreadableData' && <ShareWeightLogButton getCsv={() => weightLogCsv} />}
    </>
  );
}
