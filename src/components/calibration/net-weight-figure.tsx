import { HeroFigure } from '@/components/cart/hero-figure';
import { useMassUnit } from '@/hooks/use-preferences';
import { useLiveValue } from '@/hooks/use-recorder';
import { formatWeight, NO_VALUE } from '@/lib/format-number';

export function NetWeightFigure() {
  const unit = useMassUnit();
  const weightLb = useLiveValue((state) => state.weightLb);
  return <HeroFigure label="Net weight" value={weightLb === null ? NO_VALUE : formatWeight(weightLb, unit)} />;
}
