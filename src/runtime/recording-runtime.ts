import { startSelectionUpdater } from '@/lib/selection-updater';
import { createRecorder, type Recorder } from '@/recording/recorder';
import { openRecordingJournal } from '@/recording/recording-journal';
import { startTruckGauge, type TruckGauge } from '@/recording/truck/truck-gauge';

import type { CoreRuntime } from './core-runtime';
import type { RuntimePart } from './runtime-part';
import type { ScaleRuntime } from './scale-runtime';

export interface RecordingRuntime {
  recorder: Recorder;
  truckGauge: TruckGauge;
}

export async function startRecordingRuntime(
  runtime: CoreRuntime & ScaleRuntime,
): Promise<RuntimePart<RecordingRuntime>> {
  const { services, farmData, preferences, scale } = runtime;
  const journal = await openRecordingJournal(runtime);
  const recorder = createRecorder(runtime, journal, services.createId);
  const truckGauge = startTruckGauge(farmData, recorder, (kind) => {
    services.alarm.vibrate(kind);
    if (preferences.getState().isTruckAlarmEnabled) services.alarm.playSound(kind);
  });

  const cleanups = [
    startSelectionUpdater({ ...runtime, recorder }),
    scale.subscribe(recorder.handleEvent),
    services.backgroundExecution.onTick(journal.flush),
    recorder.onUnloadSaved(() => services.haptics.playPattern('success')),
    truckGauge.stop,
    recorder.stop,
  ];
  return { members: { recorder, truckGauge }, stop: async () => cleanups.forEach((cleanup) => cleanup()) };
}
