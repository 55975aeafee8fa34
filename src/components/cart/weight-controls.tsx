import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { useRuntime } from '@/context/runtime-context';
import { useLiveValue, useRecordingSetup } from '@/hooks/use-recorder';

import { ManualControls } from './manual-controls';
import { MoistureButton } from './moisture-button';
import { TareButton } from './tare-button';
import { UnloadProgress } from './unload-progress';

export function WeightControls({ onEditMoisture }: { onEditMoisture(): void }) {
  const { recorder } = useRuntime();
  const { binding } = useRecordingSetup();
  const isUnloading = useLiveValue((state) => state.activeUnload !== null);
  const hasWeight = useLiveValue((state) => state.weightLb !== null);
  const hasSensor = useLiveValue((state) => state.isMoistureFromSensor);
  const hasManualStart = useStore(recorder.state, (state) => state.manualStart !== null);

  if (isUnloading || hasManualStart) {
    return (
      <>
        {isUnloading && <UnloadProgress />}
        {hasManualStart && <ManualControls />}
      </>
    );
  }

  const isManualMode = binding.role === 'record' && binding.cart.unloadMode === 'manual';
  const hasMoisture = binding.role === 'record' || hasSensor;
  return (
    <>
      <Grid columnCount={hasMoisture ? 2 : 1}>
        {hasMoisture && <MoistureButton onPress={onEditMoisture} />}
        <TareButton variant={isManualMode ? 'heroSecondary' : 'heroPrimary'} />
      </Grid>
      {isManualMode && (
        <Button
          label="Record Unload"
          variant="heroPrimary"
          icon="record-circle"
          isDisabled={!hasWeight}
          onPress={recorder.startManualUnload}
        />
      )}
    </>
  );
}
