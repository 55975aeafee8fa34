import { useStore } from 'zustand';

import { Grid } from '@/components/ui/grid';
import { useRuntime } from '@/context/runtime-context';
import { useCabWeightFormatter, useLiveValue } from '@/hooks/use-recorder';

import { HeroFigure } from './hero-figure';

export function UnloadProgress() {
  const formatCabWeight = useCabWeightFormatter();
  const unloadedLb = useLiveValue((state) => state.activeUnload?.unloadedLb ?? 0);
  const remainingLb = useStore(useRuntime().truckGauge.fill, (fill) => fill && fill.capacityLb - fill.loadedLb);

  return (
    <Grid columnCount={remainingLb === null ? 1 : 2}>
      <HeroFigure label="Unloaded" value={formatCabWeight(unloadedLb)} />
      {remainingLb !== null && (
        <HeroFigure
          label={remainingLb < 0 ? 'Truck is over by' : 'Left to fill truck'}
          value={formatCabWeight(Math.abs(remainingLb))}
          color="onHeroGrain"
        />
      )}
    </Grid>
  );
}
