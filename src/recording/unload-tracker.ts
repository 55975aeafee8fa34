// Decides what each scale event and each press of Record adds to the journal. It is synchronous and has no timers.
import type { ScaleEvent, WeightSample } from '@/scale/scale-events';

import type { DetectedUnload } from './detection/detector-types';
import { calculateRawWeightLb } from './detection/displayed-weight';
import type { LiveUnload } from './live-state';
import { calculateManualUnloadLb, measureManualUnload } from './manual-unload';
import type { MoistureSensor } from './moisture';
import type { RecordingJournal } from './recording-journal';
import type { RecordingSetup } from './recording-setup';
import type { Checkpoint, LoadContext } from './recording-state';
import type { Recovery } from './recovery';
import type { SampleHistory } from './sample-history';
import type { ScaleReader, ScaleStatus } from './scale-reader';
import { isPossibleLoadWeight } from './unload-record';

interface TrackerDependencies {
  journal: RecordingJournal;
  reader: ScaleReader;
  history: SampleHistory;
  sensor: MoistureSensor;
  recovery: Recovery;
  getSetup(): RecordingSetup;
}

export function createUnloadTracker({ journal, reader, history, sensor, recovery, getSetup }: TrackerDependencies) {
  const getManualStart = () => journal.state.getState().manualStart;

  /** Its moisturePct is the typed value, which a sensor's reading overrides later. */
  function getCurrentContext(): LoadContext | null {
    const { farmId, binding, selection } = getSetup();
    if (binding.role !== 'record') return null;
    const moisturePct = journal.state.getState().typedMoisture?.moisturePct ?? null;
    return { farmId, cartId: binding.cart.id, selection, moisturePct };
  }

  function getActiveUnload({ sample, detectedUnload }: ScaleStatus): LiveUnload | null {
    const manualStart = getManualStart();
    const flowLbPerSecond = detectedUnload?.flowLbPerSecond ?? 0;
    if (manualStart) {
      if (!sample) return null;
      const unloadedLb = Math.max(0, calculateManualUnloadLb(manualStart, sample.rawLb));
      return { mode: 'manual', unloadedLb, flowLbPerSecond };
    }
    if (!detectedUnload || !history.wasRecording(detectedUnload.startedAtMs, Infinity)) return null;
    return { mode: 'auto', unloadedLb: detectedUnload.unloadedLb, flowLbPerSecond };
  }

  /** Returns false for a weight that no load can have. */
  function stageMeasuredUnload(unload: DetectedUnload, context: LoadContext, calibrationFactor: number): boolean {
    const { weightLb, startedAtMs, endedAtMs, isEstimated, weightCurve } = unload;
    if (!isPossibleLoadWeight(weightLb)) return false;
    const moisturePct = sensor.getAverageMoisturePct(startedAtMs, endedAtMs) ?? context.moisturePct;
    const measurement = { calibrationFactor, weightCurve };
    journal.stageChanges({ checkpoint: null });
    journal.stageUnload({ context: { ...context, moisturePct }, endedAtMs, weightLb, isEstimated, measurement });
    return true;
  }

  /** An unload counts when recording was on during any part of it, so a mode switch or a takeover cannot cut it. */
  function handleDetectedUnload(unload: DetectedUnload, calibrationFactor: number): void {
    if (getManualStart() || !history.wasRecording(unload.startedAtMs, unload.endedAtMs)) return;
    const context = history.findContext(unload.endedAtMs);
    if (context) stageMeasuredUnload(unload, context, calibrationFactor);
  }

  function addSensorMoisture(context: LoadContext, timeMs: number): LoadContext {
    return { ...context, moisturePct: sensor.getMoisturePct(timeMs) ?? context.moisturePct };
  }

  function updateCheckpoint(status: ScaleStatus, timeMs: number): void {
    const { rawLb, calibrationFactor } = getManualStart() ?? { ...status.settings, rawLb: status.baselineRawLb };
    if (rawLb === null) return;
    const activeUnload = getActiveUnload(status);
    const context = getCurrentContext() ?? (activeUnload && history.findContext(timeMs));
    const { thresholdLb } = status.settings;
    const checkpoint = context && {
      context: addSensorMoisture(context, timeMs),
      timeMs,
      rawLb,
      calibrationFactor,
      // A cart that drives off can dip by thresholdLb and return, which stays an active unload for a few seconds.
      unloadedLb: activeUnload && activeUnload.unloadedLb >= thresholdLb ? activeUnload.unloadedLb : 0,
      isMoving: getManualStart()?.isEstimated ?? status.isBaselineMoving,
      isStartUnknown: false,
    };
    recovery.updateCheckpoint(checkpoint, thresholdLb);
  }

  function describePartialUnload({ partialUnload, settings }: ScaleStatus, timeMs: number): Checkpoint | null {
    const context = getCurrentContext();
    if (!partialUnload || !context || getManualStart()) return null;
    return {
      context: addSensorMoisture(context, timeMs),
      timeMs,
      rawLb: calculateRawWeightLb(partialUnload.startWeightLb, settings),
      calibrationFactor: settings.calibrationFactor,
      unloadedLb: partialUnload.unloadedLb,
      isMoving: true,
      isStartUnknown: true,
    };
  }

  function handleSample(sample: WeightSample, completedUnload: DetectedUnload | null): void {
    const { timeMs, rawLb } = sample;
    const setup = getSetup();
    const status = reader.getStatus(timeMs);
    const isAutoMode = setup.binding.role === 'record' && setup.binding.cart.unloadMode === 'auto';

    recovery.alignStoredWeights(sample, setup.scaleDeviceId);
    history.add({ timeMs, rawLb, context: getCurrentContext(), isRecording: isAutoMode || getManualStart() !== null });
    if (completedUnload) handleDetectedUnload(completedUnload, status.settings.calibrationFactor);

    const { thresholdLb } = setup.settings;
    if (status.baselineRawLb === null) {
      recovery.trackPartialUnload(isAutoMode ? describePartialUnload(status, timeMs) : null, thresholdLb);
      return;
    }
    const baseline = { rawLb: status.baselineRawLb, isMoving: status.isBaselineMoving };
    recovery.endInterruption(baseline, setup);
    if (isAutoMode && getManualStart()) recovery.abandonManualUnload(baseline, thresholdLb);
    updateCheckpoint(status, timeMs);
  }

  function clearManualUnload(): void {
    if (!getManualStart()) return;
    journal.stageChanges({ manualStart: null, checkpoint: null });
    reader.discardPendingDrop();
  }

  return {
    getActiveUnload,
    cancelManualUnload: clearManualUnload,

    handleEvent(event: ScaleEvent): void {
      const completedUnload = reader.handleEvent(event, getSetup().settings);
      if (event.type === 'moisture') sensor.addReading(event);
      if (event.type === 'weight') handleSample(event, completedUnload);
      if (reader.getStatus(event.timeMs).baselineRawLb === null) recovery.beginInterruption(event);
    },

    startManualUnload(status: ScaleStatus): void {
      const context = getCurrentContext();
      if (!status.sample || !context || getActiveUnload(status)) return;
      const { timeMs, rawLb } = status.sample;
      const { calibrationFactor, tareOffsetLb } = getSetup().settings;
      const manualStart = { context, timeMs, rawLb, calibrationFactor, tareOffsetLb, isEstimated: !status.isStable };
      recovery.endInterruption({ rawLb, isMoving: !status.isStable }, getSetup());
      journal.stageChanges({ manualStart });
      updateCheckpoint(status, timeMs);
    },

    finishManualUnload({ sample, isStable }: ScaleStatus): boolean {
      const start = getManualStart();
      if (!start || !sample) return false;
      const unload = measureManualUnload(start, { ...sample, isStable }, history);
      const isStaged = stageMeasuredUnload(unload, getCurrentContext() ?? start.context, start.calibrationFactor);
      if (isStaged) clearManualUnload();
      return isStaged;
    },
  };
}
