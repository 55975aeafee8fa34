// Finds the weight that left the cart while the recorder could not follow it. A checkpoint holds the weight that no
// record accounts for. An interruption freezes it until the detector knows the cart's level again, and the difference
// becomes a prompt. The detector records only drops from that new level, so no weight is counted twice.
import type { ScaleEvent, WeightSample } from '@/scale/scale-events';

import type { RecordingJournal } from './recording-journal';
import type { RecordingSetup } from './recording-setup';
import type { CartLevel, Checkpoint, InterruptionCause } from './recording-state';
import { isPossibleLoadWeight } from './unload-record';

const CHECKPOINT_INTERVAL_MS = 3000;
/** Rough ground separates two levels by less than this weight for each moving one, plus this fraction of the load. */
const GROUND_ERROR = { lbPerMovingLevel: 750, loadFraction: 0.015 };

export type Recovery = ReturnType<typeof createRecovery>;

export function createRecovery(journal: RecordingJournal, createId: () => string) {
  // A restart is an interruption too.
  let interruptionCause: InterruptionCause | null = 'disconnect';
  let stagedReading: Checkpoint | null = null;
  let hasPartialUnload = false;

  /** Replaces the checkpoint with a prompt, if weight is missing. A null level is unknown. */
  function closeCheckpoint(cause: InterruptionCause, level: CartLevel | null, thresholdLb: number): void {
    const { checkpoint, recoveryPrompts } = journal.state.getState();
    if (!checkpoint) return;
    journal.stageChanges({ checkpoint: null });

    const { context, timeMs, rawLb, calibrationFactor, isStartUnknown } = checkpoint;
    const missingLb = level ? Math.round((rawLb - level.rawLb) * calibrationFactor) : 0;
    const minChangeLb = Math.max(thresholdLb, level ? calculateGroundErrorLb(checkpoint, level) : 0);
    // After a mode switch the detector still has the active unload, and records it.
    const discardedLb = cause === 'modeSwitch' ? 0 : Math.round(checkpoint.unloadedLb);
    // A refilled cart misses less than was seen to leave it. The moving level after a partial unload is the end of that
    // flow, so there the excess is bounce.
    const isRefilled = missingLb <= discardedLb - thresholdLb && !(hasPartialUnload && level?.isMoving);
    const isEndUnknown = missingLb < minChangeLb || isRefilled;
    const weightLb = isEndUnknown ? discardedLb : missingLb;
    if (!isPossibleLoadWeight(weightLb)) return;

    const prompt = { id: createId(), context, timeMs, cause, isPartial: isStartUnknown || isEndUnknown, weightLb };
    journal.stageChanges({ recoveryPrompts: [...recoveryPrompts, prompt] });
  }

  /** Writes checkpoint every few seconds, and at once when reading starts an unload or moves by thresholdLb. */
  function storeCheckpoint(checkpoint: Checkpoint | null, reading: Checkpoint | null, thresholdLb: number): void {
    if (isCheckpointDue(stagedReading, reading, thresholdLb)) {
      stagedReading = reading;
      journal.stageChanges({ checkpoint });
    } else {
      journal.state.setState({ checkpoint });
    }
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
    endInterruption(level: CartLevel, { binding, settings }: RecordingSetup): void {
      const { checkpoint, manualStart } = journal.state.getState();
      if (interruptionCause !== null && !manualStart) {
        // A device that took the cart over has recorded the weight that is missing.
        const isSameCart = binding.role === 'record' && binding.cart.id === checkpoint?.context.cartId;
        closeCheckpoint(interruptionCause, isSameCart ? level : null, settings.thresholdLb);
      }
      interruptionCause = null;
    },

    /** Ends a manual unload after a switch to auto mode, and asks about the part that the detector will not record. */
    abandonManualUnload(baseline: CartLevel, thresholdLb: number): void {
      journal.stageChanges({ manualStart: null });
      closeCheckpoint('modeSwitch', baseline, thresholdLb);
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

    updateCheckpoint(checkpoint: Checkpoint | null, thresholdLb: number): void {
      if (interruptionCause === null) storeCheckpoint(checkpoint, checkpoint, thresholdLb);
    },

    /**
     * Adds an unload that was already flowing when the samples returned to the frozen checkpoint, so that neither an
     * earlier refill nor a later interruption hides it. seenPart is null while no such flow is known.
     */
    trackPartialUnload(seenPart: Checkpoint | null, thresholdLb: number): void {
      const isFirstCall = !hasPartialUnload;
      hasPartialUnload = seenPart !== null;
      if (!seenPart || interruptionCause === null) return;

      if (isFirstCall && !isSameLoad(journal.state.getState().checkpoint, seenPart)) {
        closeCheckpoint(interruptionCause, null, thresholdLb);
      }
      const start = journal.state.getState().checkpoint ?? seenPart;
      // A level that was measured during a fill lags it.
      const rawLb = start.isMoving ? Math.max(start.rawLb, seenPart.rawLb) : start.rawLb;
      const unloadedLb = (rawLb - seenPart.rawLb) * start.calibrationFactor + seenPart.unloadedLb;
      storeCheckpoint({ ...start, rawLb, unloadedLb }, seenPart, thresholdLb);
    },

    acceptPrompt(promptId: string, weightLb: number): void {
      const prompt = journal.state.getState().recoveryPrompts.find(({ id }) => id === promptId);
      if (!prompt) return;
      dismissPrompt(promptId);
      const { context, timeMs } = prompt;
      // A restored database can repeat an accepted prompt. Under promptId, its unload is still one record.
      journal.stageUnload({ context, endedAtMs: timeMs, weightLb, isEstimated: true, measurement: null }, promptId);
    },
  };
}

function calculateGroundErrorLb(earlier: CartLevel, later: CartLevel): number {
  const movingCount = [earlier, later].filter(({ isMoving }) => isMoving).length;
  if (movingCount === 0) return 0;
  return GROUND_ERROR.lbPerMovingLevel * movingCount + GROUND_ERROR.loadFraction * Math.abs(earlier.rawLb);
}

/** False when the cart gained weight between earlier and the start of later. */
function isSameLoad(earlier: Checkpoint | null, later: Checkpoint): boolean {
  if (earlier?.context.cartId !== later.context.cartId) return false;
  const remainder = { rawLb: earlier.rawLb - earlier.unloadedLb / earlier.calibrationFactor, isMoving: true };
  return later.rawLb - remainder.rawLb < calculateGroundErrorLb(remainder, later);
}

function isCheckpointDue(stored: Checkpoint | null, next: Checkpoint | null, thresholdLb: number): boolean {
  if (!stored || !next) return stored !== next;
  return (
    Math.abs(next.timeMs - stored.timeMs) >= CHECKPOINT_INTERVAL_MS ||
    Math.abs(next.rawLb - stored.rawLb) >= thresholdLb ||
    (next.unloadedLb > 0 && stored.unloadedLb === 0)
  );
}
