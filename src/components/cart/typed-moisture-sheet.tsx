import { useStore } from 'zustand';

import { MoistureSheet } from '@/components/pickers/moisture-sheet';
import { useRuntime } from '@/context/runtime-context';
import { useLiveValue } from '@/hooks/use-recorder';

const SENSOR_NOTICE =
  'A sensor is reporting, so each unload gets the average of its readings. A typed value is used only while the sensor has none.';

export function TypedMoistureSheet({ onClose }: { onClose(): void }) {
  const { recorder } = useRuntime();
  const typedMoisturePct = useStore(recorder.state, (state) => state.typedMoisture?.moisturePct ?? null);
  const isFromSensor = useLiveValue((state) => state.isMoistureFromSensor);

  function saveMoisture(moisturePct: number | null) {
    recorder.setTypedMoisture(moisturePct);
    onClose();
  }

  return (
    <MoistureSheet
      label="Moisture for the next loads"
      hint="Used until you clear it, or the field, crop or day changes."
      initialMoisturePct={typedMoisturePct}
      notice={isFromSensor ? SENSOR_NOTICE : undefined}
      onSave={saveMoisture}
      onClose={onClose}
    />
  );
}
