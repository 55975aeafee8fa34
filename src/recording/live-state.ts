import type { UnloadMode } from '@cartload/domain/entities/cart';

import type { IndicatorFault } from '@/scale/scale-events';

export interface LiveUnload {
  mode: UnloadMode;
  unloadedLb: number;
  flowLbPerSecond: number;
}

/** Changes with every sample, so a component selects single properties. */
export interface LiveState {
  /** When this state was derived. */
  timeMs: number;
  /** Before calibration and tare. Null when the scale is disconnected, silent or reporting a fault. */
  rawLb: number | null;
  /** The displayed weight; null whenever rawLb is. */
  weightLb: number | null;
  isStable: boolean;
  fault: IndicatorFault | null;
  /** The unload that is being weighed and will be recorded. */
  activeUnload: LiveUnload | null;
  /** Also true for a manual unload that waits for the scale to return. */
  isUnloadInProgress: boolean;
  /** The sensor's reading, or else the typed value. */
  moisturePct: number | null;
  isMoistureFromSensor: boolean;
  /** Set from a disconnect that the user did not ask for until the next connection. */
  linkLoss: { wasUnloading: boolean } | null;
}
