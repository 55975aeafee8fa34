import { convertFromLb } from '@cartload/domain/units';
import { View } from 'react-native';

import { WeightReadout } from '@/components/cart/weight-readout';
import { INDICATOR_FAULT_LABELS } from '@/components/scale/scale-messages';
import { Text } from '@/components/ui/text';
import { useIsWide } from '@/hooks/use-is-wide';
import { useMassUnit } from '@/hooks/use-preferences';
import { useLiveValue, useRecordingSetup } from '@/hooks/use-recorder';
import { calculateChangeLb } from '@/lib/calibration/readings';

const WIDE_FONT_SIZE = 120;

interface RelativeWeightProps {
  label: string;
  /** The raw weight that reads 0. Null shows a dash. */
  zeroRawLb: number | null;
}

/** The live calibrated weight, which ignores the cart's tare. */
export function RelativeWeight({ label, zeroRawLb }: RelativeWeightProps) {
  const unit = useMassUnit();
  const isWide = useIsWide();
  const { calibrationFactor } = useRecordingSetup().settings;
  const rawLb = useLiveValue((state) => state.rawLb);
  const fault = useLiveValue((state) => state.fault);
  const hasWeight = rawLb !== null && zeroRawLb !== null;
  const amount = hasWeight ? convertFromLb(calculateChangeLb(zeroRawLb, rawLb, calibrationFactor), unit) : null;

  return (
    <View>
      <WeightReadout label={label} amount={amount} unit={unit} maxFontSize={isWide ? WIDE_FONT_SIZE : undefined} />
      <Text variant="label" color={fault ? 'onHeroGrain' : 'onHeroMuted'} isCentered>
        {fault ? INDICATOR_FAULT_LABELS[fault] : label}
      </Text>
    </View>
  );
}
