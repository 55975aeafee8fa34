// A pair of stable raw weights, before and after a change. Raw weights stay valid through a tare or a new factor.
import { HOUR_MS } from '@cartload/domain/durations';
import { isNotNil, median } from 'es-toolkit';

import type { Recorder } from '@/recording/recorder';
import type { WeightSample } from '@/scale/scale-events';

import type { CartMeasurement } from './factor';

/** An older first reading is from an abandoned attempt, and the scale's zero may have drifted since. */
export const MAX_READING_INTERVAL_MS = HOUR_MS;
const MEDIAN_WINDOW_MS = 2000;
const MEDIAN_POINT_COUNT = 10;

export interface Reading extends Pick<WeightSample, 'timeMs' | 'rawLb' | 'basis'> {
  scaleDeviceId: string | null;
}

export interface ReadingPair {
  before: Reading;
  after: Reading | null;
}

/** Returns the median of the latest raw weights, or null unless the scale is connected and stable. */
export function captureReading(recorder: Recorder): Reading | null {
  const { lastSample } = recorder.state.getState();
  if (!lastSample || !recorder.live.getState().isStable) return null;
  const { timeMs, rawLb, basis, scaleDeviceId } = lastSample;
  const recentWeightsLb = recorder.resampleRawWeights(timeMs - MEDIAN_WINDOW_MS, timeMs, MEDIAN_POINT_COUNT);
  return { timeMs, basis, scaleDeviceId, rawLb: median([...recentWeightsLb.filter(isNotNil), rawLb]) };
}

/** Returns why the readings cannot be used with the scale that sent latestSample, or null when they can. */
export function findReadingProblem({ before, after }: ReadingPair, latestSample: Reading): string | null {
  if (latestSample.scaleDeviceId !== before.scaleDeviceId) return 'A different scale is connected now.';
  if (latestSample.basis !== before.basis) return 'The indicator was switched between lb and kg, or gross and net.';
  const isExpired = !after && latestSample.timeMs - before.timeMs > MAX_READING_INTERVAL_MS;
  return isExpired ? 'The first step was more than an hour ago.' : null;
}

/** Negative when weight was removed. */
export function calculateChangeLb(beforeRawLb: number, afterRawLb: number, calibrationFactor: number): number {
  return Math.round((afterRawLb - beforeRawLb) * calibrationFactor);
}

/** The weight that was added or removed between the readings. Null until the second reading. */
export function measureChange({ before, after }: ReadingPair, calibrationFactor: number): CartMeasurement | null {
  if (!after) return null;
  return {
    rawLb: Math.abs(after.rawLb - before.rawLb),
    cartWeightLb: Math.abs(calculateChangeLb(before.rawLb, after.rawLb, calibrationFactor)),
  };
}
