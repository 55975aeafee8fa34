import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { useRuntime } from '@/context/runtime-context';
import { formatTime } from '@/lib/format-date';
import type { EmptyTruckQuestion } from '@/recording/truck/truck-fill';

interface TruckQuestionProps {
  truckName: string;
  question: EmptyTruckQuestion;
  onEmpty(): void;
}

export function TruckQuestion({ truckName, question, onEmpty }: TruckQuestionProps) {
  const { truckGauge } = useRuntime();
  const title = question.hasLaterGrain
    ? `Was ${truckName} empty before the unloads since ${formatTime(question.askedAtMs)}?`
    : `Is ${truckName} empty?`;
  return (
    <Banner tone="info" icon="truck" title={title}>
      <Grid columnCount={2}>
        <Button label="Still loaded" variant="bannerSecondary" onPress={truckGauge.confirmLoad} />
        <Button label="Yes, empty" onPress={onEmpty} />
      </Grid>
    </Banner>
  );
}
