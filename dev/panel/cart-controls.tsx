import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatWeight } from '@/lib/format-number';

import { FRAME_INTERVAL_MS, MANUAL_SCALE, type FakeScale } from '../services/fake-scale';
import { NumberControl } from './number-control';

const FILL_AMOUNT_LB = 30_000;
const FILL_RATE_LB_PER_S = 3000;

export function CartControls({ scale }: { scale: FakeScale }) {
  const [weightLb, setWeightLb] = useState(() => scale.getWeight());
  useEffect(() => {
    const timer = setInterval(() => setWeightLb(scale.getWeight()), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scale]);

  return (
    <Section title={MANUAL_SCALE.name} trailing={<Text variant="value">{formatWeight(weightLb, 'lb')}</Text>}>
      <Grid columnCount={2}>
        <NumberControl
          label="Set weight"
          suffix="lb"
          initialValue={null}
          onCommit={(value) => scale.setWeight(value ?? weightLb)}
        />
        <NumberControl
          label="Set moisture"
          suffix="%"
          initialValue={scale.state.getState().moisturePct}
          onCommit={(value) => scale.setMoisture(value)}
        />
        <Button
          label="Fill"
          icon="arrow-up-bold"
          variant="tonal"
          onPress={() => scale.fill(FILL_AMOUNT_LB, FILL_RATE_LB_PER_S)}
        />
        <Button label="Unload" icon="arrow-down-bold" variant="tonal" onPress={() => scale.unload(scale.getWeight())} />
      </Grid>
      <Button label="Stop the grain" variant="secondary" isCompact onPress={() => scale.setWeight(scale.getWeight())} />
    </Section>
  );
}
