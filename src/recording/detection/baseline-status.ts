// The weight that a recovery prompt starts from. The state machine is slow to accept a fill or a decline, but the link
// can drop during either, so this estimate does not wait for it.
import type { DetectorStatus } from './detector-types';
import { isFilling, LONG_LEVEL_SECONDS, measureCurrentLevel, MIN_FLOW_LB_PER_SECOND, type Level } from './levels';
import { fitLine, type WeightPoint } from './statistics';
import { calculateRecentMedianLb, MEDIAN_SECONDS, MIN_LEVEL_CHANGE_LB, type DetectorState } from './transitions';

function estimateWeightLb(averages: WeightPoint[]): number {
  const recentPoints = averages.slice(-MEDIAN_SECONDS);
  if (isFilling(recentPoints)) return measureCurrentLevel(averages).weightLb;

  const recentLb = calculateRecentMedianLb(recentPoints);
  const earlierPoints = averages.slice(-2 * MEDIAN_SECONDS, -MEDIAN_SECONDS);
  const mayBeUnloading = earlierPoints.length > 0 && fitLine(recentPoints).flowLbPerSecond > MIN_FLOW_LB_PER_SECOND;
  return mayBeUnloading ? Math.max(recentLb, calculateRecentMedianLb(earlierPoints)) : recentLb;
}

export function describeBaseline(
  { phase, baseline }: DetectorState,
  averages: WeightPoint[],
): Pick<DetectorStatus, 'baselineWeightLb' | 'isBaselineMoving'> {
  if (phase === 'initial') return { baselineWeightLb: null, isBaselineMoving: false };
  const isOutdated = ({ kind, weightLb }: Level) =>
    phase === 'idle' &&
    averages.length >= LONG_LEVEL_SECONDS &&
    (kind === 'moving' || estimateWeightLb(averages) - weightLb > MIN_LEVEL_CHANGE_LB);

  return !baseline || isOutdated(baseline)
    ? { baselineWeightLb: estimateWeightLb(averages), isBaselineMoving: true }
    : { baselineWeightLb: baseline.weightLb, isBaselineMoving: baseline.kind === 'moving' };
}
