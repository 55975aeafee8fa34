import { RECORDED_CURVE_POINT_COUNT } from '@cartload/domain/entities/transaction';
import { isNotNil } from 'es-toolkit';

import type { WeightSample } from '@/scale/scale-events';

import type { DetectedUnload } from './detection/detector-types';
import { calculateDisplayedWeightLb } from './detection/displayed-weight';
import type { ManualStart } from './recording-state';
import type { SampleHistory } from './sample-history';

/** Both ends use the adjustment of start, so a tare or a calibration in between changes nothing. */
export function calculateManualUnloadLb(start: ManualStart, rawLb: number): number {
  return calculateDisplayedWeightLb(start.rawLb, start) - calculateDisplayedWeightLb(rawLb, start);
}

export function measureManualUnload(
  start: ManualStart,
  end: WeightSample & { isStable: boolean },
  history: SampleHistory,
): DetectedUnload {
  const innerRawWeightsLb = history.resampleRawWeights(start.timeMs, end.timeMs, RECORDED_CURVE_POINT_COUNT - 2);
  const rawWeightsLb = [start.rawLb, ...innerRawWeightsLb.filter(isNotNil), end.rawLb];
  return {
    weightLb: calculateManualUnloadLb(start, end.rawLb),
    startedAtMs: start.timeMs,
    endedAtMs: end.timeMs,
    isEstimated: start.isEstimated || !end.isStable,
    weightCurve: {
      durationMs: Math.max(0, end.timeMs - start.timeMs),
      weightsLb: rawWeightsLb.map((rawLb) => calculateDisplayedWeightLb(rawLb, start)),
    },
  };
}
