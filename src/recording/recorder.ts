import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScaleEvent } from '@/scale/scale-events';

import { calculateDisplayedWeightLb } from './detection/displayed-weight';
import type { LiveState } from './live-state';
import { createMoistureSensor, isTypedMoistureCurrent } from './moisture';
import type { RecordingJournal } from './recording-journal';
import { trackRecordingSetup, type RecordingSetup, type SetupSources } from './recording-setup';
import { createRecovery } from './recovery';
import { createSampleHistory, type SampleHistory } from './sample-history';
import { createScaleReader, STALE_AFTER_MS, type ScaleStatus } from './scale-reader';
import { createUnloadTracker } from './unload-tracker';

export interface Recorder extends Pick<RecordingJournal, 'state' | 'writeStatus' | 'onUnloadSaved' | 'stop'> {
  live: StoreApi<LiveState>;
  setup: StoreApi<RecordingSetup>;
  resampleRawWeights: SampleHistory['resampleRawWeights'];
  handleEvent(event: ScaleEvent): void;
  /** Makes the current weight display as 0. Resolves to false, and changes nothing, unless the weight is stable. */
  tare(): Promise<boolean>;
  startManualUnload(): void;
  /** Returns false, and leaves the unload open, unless the cart is at least 1 lb lighter than at its start. */
  finishManualUnload(): boolean;
  cancelManualUnload(): void;
  acceptRecoveryPrompt(promptId: string, weightLb: number): void;
  dismissRecoveryPrompt(promptId: string): void;
  /** Null clears the typed value. */
  setTypedMoisture(moisturePct: number | null): void;
}

export function createRecorder(sources: SetupSources, journal: RecordingJournal, createId: () => string): Recorder {
  const setup = trackRecordingSetup(sources);
  const getSetup = setup.store.getState;
  const reader = createScaleReader();
  const history = createSampleHistory();
  const sensor = createMoistureSensor();
  const recovery = createRecovery(journal, createId);
  const tracker = createUnloadTracker({ journal, reader, history, sensor, recovery, getSetup });
  let linkLoss: LiveState['linkLoss'] = null;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function deriveLiveState(timeMs: number): LiveState {
    const status = reader.getStatus(timeMs);
    const { manualStart, typedMoisture } = journal.state.getState();
    const activeUnload = tracker.getActiveUnload(status);
    const sensorMoisturePct = sensor.getMoisturePct(timeMs);
    return {
      timeMs,
      rawLb: status.sample && status.sample.rawLb,
      weightLb: status.sample && calculateDisplayedWeightLb(status.sample.rawLb, getSetup().settings),
      isStable: status.isStable,
      fault: status.fault,
      activeUnload,
      isUnloadInProgress: activeUnload !== null || manualStart !== null,
      moisturePct: sensorMoisturePct ?? typedMoisture?.moisturePct ?? null,
      isMoistureFromSensor: sensorMoisturePct !== null,
      linkLoss,
    };
  }

  const live = createStore(() => deriveLiveState(Date.now()));

  /** The journal is flushed only after the whole change, so a write never sees half of one. */
  function applyChange<Result>(timeMs: number, change: () => Result): Result {
    const { typedMoisture } = journal.state.getState();
    if (typedMoisture && !isTypedMoistureCurrent(typedMoisture, getSetup().selection, timeMs)) {
      journal.stageChanges({ typedMoisture: null });
    }
    const result = change();
    journal.flush();
    live.setState(deriveLiveState(timeMs), true);
    return result;
  }

  function runCommand<Result>(command: (status: ScaleStatus) => Result): Result {
    const nowMs = Date.now();
    return applyChange(nowMs, () => command(reader.getStatus(nowMs)));
  }

  setup.store.subscribe(({ binding }) =>
    runCommand(() => {
      if (binding.role === 'watch' || binding.role === 'unpaired') recovery.releaseScale();
    }),
  );

  return {
    live,
    setup: setup.store,
    state: journal.state,
    writeStatus: journal.writeStatus,
    onUnloadSaved: journal.onUnloadSaved,
    resampleRawWeights: history.resampleRawWeights,

    handleEvent(event) {
      if (event.type === 'connected') linkLoss = null;
      if (event.type === 'disconnected' && !event.isUserRequested) {
        linkLoss = { wasUnloading: live.getState().activeUnload?.mode === 'auto' };
      }
      // Only the display depends on this timer. Commands and later events compare timestamps.
      clearTimeout(staleTimer);
      staleTimer = setTimeout(() => applyChange(event.timeMs + STALE_AFTER_MS, () => undefined), STALE_AFTER_MS);
      applyChange(event.timeMs, () => tracker.handleEvent(event));
    },

    async tare() {
      const { sample, isStable } = reader.getStatus(Date.now());
      if (!sample || !isStable) return false;
      await setup.saveTare(sample.rawLb);
      return true;
    },

    startManualUnload: () => runCommand(tracker.startManualUnload),
    finishManualUnload: () => runCommand(tracker.finishManualUnload),
    cancelManualUnload: () => runCommand(tracker.cancelManualUnload),
    acceptRecoveryPrompt: (promptId, weightLb) => runCommand(() => recovery.acceptPrompt(promptId, weightLb)),
    dismissRecoveryPrompt: (promptId) => runCommand(() => recovery.dismissPrompt(promptId)),

    setTypedMoisture(moisturePct) {
      const { fieldId, cropId } = getSetup().selection;
      const typedMoisture = moisturePct === null ? null : { moisturePct, fieldId, cropId, enteredAtMs: Date.now() };
      runCommand(() => journal.stageChanges({ typedMoisture }));
    },

    stop() {
      clearTimeout(staleTimer);
      setup.stop();
      journal.stop();
    },
  };
}
