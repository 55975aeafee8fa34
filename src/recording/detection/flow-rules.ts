// The rules that decide whether grain is leaving the cart. Every limit is a constant: none adapts to measured noise.
import { LEVEL_SECONDS, MIN_FLOW_LB_PER_SECOND } from './levels';
import { countRises, fitLine, type WeightPoint } from './statistics';

/** An auger lowers the weight along a straight line. Ground imitates one only briefly, or with a large residual. */
const DECLINE_RULES = [
  // A fast and an ordinary auger, at walking pace.
  { seconds: 6, minFlowLbPerSecond: 550, maxResidualLb: 60 },
  { seconds: 8, minFlowLbPerSecond: 330, maxResidualLb: 80 },
  // An ordinary auger, on rough ground.
  { seconds: 14, minFlowLbPerSecond: 300, maxResidualLb: 250 },
  // Slow augers, at walking pace.
  { seconds: 10, minFlowLbPerSecond: 220, maxResidualLb: 90 },
  { seconds: 14, minFlowLbPerSecond: 140, maxResidualLb: 80 },
  { seconds: 24, minFlowLbPerSecond: 65, maxResidualLb: 120 },
  // Any auger, at field speed: no ground produces a drop of 5,000 to 10,000 lb over these durations.
  { seconds: 14, minFlowLbPerSecond: 750, maxResidualLb: Infinity },
  { seconds: 30, minFlowLbPerSecond: 250, maxResidualLb: Infinity },
  { seconds: 70, minFlowLbPerSecond: 70, maxResidualLb: Infinity },
];

/** Auger vibration raises the weight by less than this from one point to the next. A wheel in a rut raises it more. */
const BOUNCE_LB = 100;
/** A cart that drives off bounces within this many samples and this duration. */
const MIN_BOUNCE_FREE_SAMPLE_COUNT = 8;
const MIN_BOUNCE_FREE_DURATION_MS = 2500;
/** A cart that only settles on its tires bounces fewer times. */
const MIN_TRAVEL_BOUNCE_COUNT = 5;

/** A pause of up to 15 s, to reach the truck's next hopper, leaves a clear flow in a window of this length. */
export const HOLD_SECONDS = 24;
/** The flow has stopped when it is below this fraction of the unload's mean flow. */
const STOPPED_FLOW_FRACTION = 0.1;
/** A parked cart shows a nearly closed gate as a line too straight for ground to produce. */
const SLOW_FLOW_RULE = { seconds: 12, minFlowLbPerSecond: 6, maxResidualLb: 25 };
/** Too little to confirm a slow auger, but enough to doubt a stable weight. */
const SUSPECTED_DECLINE_RULE = { seconds: 16, minFlowLbPerSecond: 55, maxResidualLb: 150 };

function matchesRule(averages: WeightPoint[], rule: typeof SLOW_FLOW_RULE): boolean {
  if (averages.length < rule.seconds) return false;
  const { flowLbPerSecond, residualLb } = fitLine(averages.slice(-rule.seconds));
  return flowLbPerSecond >= rule.minFlowLbPerSecond && residualLb <= rule.maxResidualLb;
}

export function hasSustainedDecline(averages: WeightPoint[]): boolean {
  return DECLINE_RULES.some((rule) => matchesRule(averages, rule));
}

export function hasSuspectedDecline(averages: WeightPoint[]): boolean {
  return matchesRule(averages, SUSPECTED_DECLINE_RULE);
}

export function hasBounced(points: WeightPoint[]): boolean {
  return countRises(points, BOUNCE_LB) > 0;
}

/** True when samples, which follow a level at rest, show that the cart has not driven off. */
export function hasRemainedAtRest(samples: WeightPoint[]): boolean {
  return (
    samples.length >= MIN_BOUNCE_FREE_SAMPLE_COUNT &&
    samples.at(-1)!.elapsedMs - samples[0]!.elapsedMs >= MIN_BOUNCE_FREE_DURATION_MS &&
    !hasBounced(samples)
  );
}

export function hasTraveled(averages: WeightPoint[]): boolean {
  return countRises(averages, BOUNCE_LB) >= MIN_TRAVEL_BOUNCE_COUNT;
}

/** meanFlowLbPerSecond is that of the active unload, or 0 without one. */
export function hasFlowStopped(averages: WeightPoint[], meanFlowLbPerSecond: number): boolean {
  const maxFlowLbPerSecond = Math.max(MIN_FLOW_LB_PER_SECOND, STOPPED_FLOW_FRACTION * meanFlowLbPerSecond);
  return (
    averages.length >= LEVEL_SECONDS &&
    fitLine(averages.slice(-HOLD_SECONDS)).flowLbPerSecond < maxFlowLbPerSecond &&
    !matchesRule(averages, SLOW_FLOW_RULE)
  );
}
