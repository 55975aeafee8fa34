// Finds the weight that left the cart while the recorder could not follow it. A checkpoint holds the weight that no
// record accounts for. An interruption freezes it until the detector knows the cart's level again, and the difference
// becomes a prompt. The detector records only drops from that new level, so no weight is counted twice.
import type { ScaleEvent, WeightSample } from '@/scale/scale-events';

import type { RecordingJournal } from './recording-journal';
import type { RecordingSetup } from './recording-setup';
import type { Checkpoint, InterruptionCause } from './recording-state';
import { isPossibleLoadWeight } from './unload-record';

const CHECKPOINT_INTERVAL_MS = 3000;

export type Recovery = ReturnType<typeof createRecovery>;

export function createRecovery(journal: RecordingJournal, createId: () => string) {
  // A restart is an interruption too.
  let interruptionCause: InterruptionCause | null = 'disconnect';
  let stagedCheckpoint: Checkpoint | null = null;

  /** Replaces the checkpoint with a prompt, if weight is missing. A null levelRawLb is an unknown level. */
  function closeCheckpoint(cause: InterruptionCause, levelRawLb: number | null, thresholdLb: number): void {
    const { checkpoint, recoveryPrompts } = journal.state.getState();
    if (!checkpoint) return;
    journal.stageChanges({ checkpoint: null });

    const { context, timeMs, rawLb, calibrationFactor } = checkpoint;
    const missingLb = levelRawLb === null ? 0 : Math.round((rawLb - levelRawLb) * calibrationFactor);
    // After a mode switch the detector still has the active unload, and records it.
    const discardedLb = cause === 'modeSwitch' ? 0 : Math.round(checkpoint.unloadedLb);
    // A cart that was refilled meanwhile misses less than was seen to leave it.
    const isPartial = missingLb < thresholdLb || missingLb <= discardedLb - thresholdLb;
    const weightLb = isPartial ? discardedLb : missingLb;
    if (!isPossibleLoadWeight(weightLb)) return;

    const prompt = { id: createId(), context, timeMs, cause, isPartial, weightLb };
    journal.stageChanges({ recoveryPrompts: [...recoveryPrompts, prompt] });
  }

  function shiftStoredWeights(offsetLb: number): void {
    const { checkpoint, manualStart } = journal.state.getState();
    journal.stageChanges({
      checkpoint: checkpoint && { ...checkpoint, rawLb: checkpoint.rawLb + offsetLb },
      manualStart: manualStart && { ...manualStart, rawLb: manualStart.rawLb + offsetLb, isEstimated: true },
    });
  }

  function dismissPrompt(promptId: string): void {
    const { recoveryPrompts } = journal.state.getState();
    journal.stageChanges({ recoveryPrompts: recoveryPrompts.filter(({ id }) => id !== promptId) });
  }

  /** Asks about an unload that was in progress on a scale that this device no longer records from. */
  function releaseScale(): void {
    if (journal.state.getState().manualStart) journal.stageChanges({ manualStart: null });
    closeCheckpoint('disconnect', null, Infinity);
  }

  return {
    dismissPrompt,
    releaseScale,

    /** Freezes the checkpoint and stores its latest value, because event left the detector without a level. */
    beginInterruption(event: ScaleEvent): void {
      if (interruptionCause === null && journal.state.getState().checkpoint) journal.stageChanges({});
      if (event.type === 'disconnected') interruptionCause = 'disconnect';
      else interruptionCause ??= event.type === 'fault' ? 'indicator' : 'disconnect';
    },

    /** Compares the frozen checkpoint with the cart's level. A manual start weight replaces the prompt. */
    endInterruption(levelRawLb: number, { binding, settings }: RecordingSetup): void {
      const { checkpoint, manualStart } = journal.state.getState();
      if (interruptionCause !== null && !manualStart) {
        // A device that took the cart over has recorded the weight that is missing.
        const isSameCart = binding.role === 'record' && binding.cart.id === checkpoint?.context.cartId;
        closeCheckpoint(interruptionCause, isSameCart ? levelRawLb : null, settings.thresholdLb);
      }
      interruptionCause = null;
    },

    /** Ends a manual unload after a switch to auto mode, and asks about the part that the detector will not record. */
    abandonManualUnload(baselineRawLb: number, thresholdLb: number): void {
      journal.stageChanges({ manualStart: null });
      closeCheckpoint('modeSwitch', baselineRawLb, thresholdLb);
    },

    /** Keeps the stored weights comparable with sample when its scale or basis differs from the previous sample's. */
    alignStoredWeights(sample: WeightSample, scaleDeviceId: string | null): void {
      const { lastSample } = journal.state.getState();
      journal.state.setState({ lastSample: { ...sample, scaleDeviceId } });
      if (!lastSample) return;

      if (lastSample.scaleDeviceId !== scaleDeviceId) {
        releaseScale();
      } else if (lastSample.basis !== sample.basis) {
        // Gross weights share a zero in either unit, so their difference over a disconnect is grain.
        const areBothGross = lastSample.basis.endsWith('gross') && sample.basis.endsWith('gross');
        if (!areBothGross || interruptionCause !== 'disconnect') shiftStoredWeights(sample.rawLb - lastSample.rawLb);
        interruptionCause ??= 'indicator';
      }
    },

    /** Stores checkpoint every few seconds, and at once when an unload starts or the level moves by thresholdLb. */
    updateCheckpoint(checkpoint: Checkpoint | null, thresholdLb: number): void {
      if (interruptionCause !== null) return;
      if (isCheckpointDue(stagedCheckpoint, checkpoint, thresholdLb)) {
        stagedCheckpoint = checkpoint;
        journal.stageChanges({ checkpoint });
      } else {
        journal.state.setState({ checkpoint });
      }
    },

    acceptPrompt(promptId: string, weightLb: number): void {
      const prompt = journal.state.getState().recoveryPrompts.find(({ id }) => id === promptId);
      if (!prompt) return;
      dismissPrompt(promptId);
      const { context, timeMs } = prompt;
      journal.stageUnload({ context, endedAtMs: timeMs, weightLb, isEstimated: true, measurement: null });
    },
  };
}

function isCheckpointDue(stored: Checkpoint | null, next: Checkpoint | null, thresholdLb: number): boolean {
  if (!stored || !next) return stored !== next;
  return (
    Math.abs(next.timeMs - stored.timeMs) >= CHECKPOINT_INTERVAL_MS ||
    Math.abs(next.rawLb - stored.rawLb) >= thresholdLb ||
    (next.unloadedLb > 0 && stored.unloadedLb === 0)
  );
}
