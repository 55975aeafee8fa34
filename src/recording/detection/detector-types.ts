import type { WeightCurve } from '@cartload/domain/entities/transaction';

export interface DetectorSample {
  timeMs: number;
  /** The displayed weight: calibrated, tared and rounded to 1 lb. */
  weightLb: number;
  /** An approximate sample never counts as stable. */
  isApproximate: boolean;
}

export interface DetectedUnload {
  weightLb: number;
  startedAtMs: number;
  /** When the weight stopped falling, which is earlier than the sample that completes the unload. */
  endedAtMs: number;
  /** True when either end had no stable weight. */
  isEstimated: boolean;
  weightCurve: WeightCurve;
}

export interface ActiveUnload {
  startedAtMs: number;
  startWeightLb: number;
  unloadedLb: number;
  /** Zero or positive. */
  flowLbPerSecond: number;
}

export interface DetectorStatus {
  /** The displayed weight varied less than 20 lb over the last 3 s. */
  isStable: boolean;
  activeUnload: ActiveUnload | null;
  /** The averaged weight that no record accounts for yet; the start weight during an unload. Null until known. */
  baselineWeightLb: number | null;
  /** baselineWeightLb was measured while the cart moved. */
  isBaselineMoving: boolean;
  /** An unload that was already flowing when the samples began. It is never completed, because its start is unknown. */
  partialUnload: ActiveUnload | null;
}

/** A deterministic state machine. It reads time only from the samples. */
export interface UnloadDetector {
  /** Returns the unload that this sample completes, if any. */
  addSample(sample: DetectorSample): DetectedUnload | null;
  getStatus(): DetectorStatus;
  setThreshold(thresholdLb: number): void;
  /** Maps every retained weight through convertWeightLb, so that a new tare or calibration is not a change of weight. */
  convertWeights(convertWeightLb: (weightLb: number) => number): void;
  /** Discards all history, including an active unload. */
  reset(): void;
}
