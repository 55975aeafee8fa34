// What the recorder persists between unloads. Cart weights are raw, so a tare or a calibration cannot invalidate them.
import type { Selection } from '@cartload/domain/entities/lists';

import type { WeightSample } from '@/scale/scale-events';

import type { WeightAdjustment } from './detection/displayed-weight';

/** What an unload at one instant is recorded with. */
export interface LoadContext {
  farmId: string;
  cartId: string;
  selection: Selection;
  moisturePct: number | null;
}

export interface CartLevel {
  rawLb: number;
  /** rawLb is an average over bounce, not a weight at rest. */
  isMoving: boolean;
}

/** The weight in the cart that no record accounts for yet. During an unload, rawLb is its start weight. */
export interface Checkpoint extends CartLevel {
  context: LoadContext;
  timeMs: number;
  calibrationFactor: number;
  /** The weight that had left the cart at timeMs; 0 outside an unload. */
  unloadedLb: number;
  /** True when grain was already flowing at rawLb. */
  isStartUnknown: boolean;
}

/** The first press of Record, with the adjustment that applies to both ends of its unload. */
export interface ManualStart extends WeightAdjustment {
  context: LoadContext;
  timeMs: number;
  rawLb: number;
  isEstimated: boolean;
}

export type InterruptionCause = 'disconnect' | 'indicator' | 'modeSwitch';

export interface RecoveryPrompt {
  id: string;
  context: LoadContext;
  timeMs: number;
  cause: InterruptionCause;
  weightLb: number;
  /** True when weightLb is only the part that was seen, because the start or the end weight is unknown. */
  isPartial: boolean;
}

export interface TypedMoisture extends Pick<Selection, 'fieldId' | 'cropId'> {
  moisturePct: number;
  enteredAtMs: number;
}

export interface RecordingState {
  /** The scale and basis that the raw weights of checkpoint and manualStart belong to. */
  lastSample: (WeightSample & { scaleDeviceId: string | null }) | null;
  checkpoint: Checkpoint | null;
  manualStart: ManualStart | null;
  /** Oldest first. */
  recoveryPrompts: RecoveryPrompt[];
  typedMoisture: TypedMoisture | null;
}

export const INITIAL_RECORDING_STATE: RecordingState = {
  lastSample: null,
  checkpoint: null,
  manualStart: null,
  recoveryPrompts: [],
  typedMoisture: null,
};
