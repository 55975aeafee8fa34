// The detector's state machine. A stable sample and a new one-second average are its two inputs.
import {
  hasBounced,
  hasFlowStopped,
  hasRemainedAtRest,
  hasSustainedDecline,
  hasTraveled,
  HOLD_SECONDS,
} from './flow-rules';
import {
  findParkedLevel,
  isFilling,
  LONG_LEVEL_SECONDS,
  measureCurrentLevel,
  measureEndLevel,
  measureStartLevel,
  type Level,
} from './levels';
import { STABLE_DURATION_MS } from './stability';
import { calculateMedianLb, type WeightPoint } from './statistics';
import type { WeightHistory } from './weight-history';

export type DetectorState =
  /** No level has held since the reset. baseline is the first weight of a decline that began earlier, if any. */
  | { phase: 'initial'; baseline: Level | null }
  /** baseline is the last level, until a fill or its age invalidates it. */
  | { phase: 'idle'; baseline: Level | null }
  | { phase: 'unloading'; baseline: Level };

export interface Transition {
  state: DetectorState;
  unload?: { start: Level; end: Level };
}

/** The smallest drop that cannot be the error of a level of each kind. */
const MIN_DROPS_LB: Record<Level['kind'], number> = { stable: 0, parked: 500, moving: 2000 };
/** A level measured at walking pace is this accurate, so a larger change is grain. */
export const MIN_LEVEL_CHANGE_LB = 500;
/** The median over this duration ignores bounce, and the start of a decline that is not yet confirmed. */
export const MEDIAN_SECONDS = 20;
/** Rough ground moves that median by less than this, so a larger change is grain. */
const MIN_MEDIAN_CHANGE_LB = 2500;
/** An estimated baseline lasts long enough to start an unload that follows directly. Later, a new average is better. */
const ESTIMATED_BASELINE_LIFETIME_MS = 45_000;
/** Load cells read low by the cosine of the slope. A 7° slope costs this fraction of the load, with the cart's own weight. */
const SLOPE_ERROR_FRACTION = 0.01;
/** The weight has stopped falling when it is within auger vibration of its final level. */
const SETTLED_TOLERANCE_LB = 50;

export function calculateRecentMedianLb(averages: WeightPoint[]): number {
  return Math.round(calculateMedianLb(averages.slice(-MEDIAN_SECONDS)));
}

export function getPointsSince(points: WeightPoint[], start: WeightPoint): WeightPoint[] {
  return points.slice(points.findLastIndex(({ elapsedMs }) => elapsedMs < start.elapsedMs) + 1);
}

/** The baseline's weight starts the unload, unless the cart was filled since or a better average has followed it. */
function findStartLevel(baseline: Level | null, averages: WeightPoint[]): Level {
  const measured = measureStartLevel(averages);
  if (!baseline) return measured;
  if (baseline.kind === 'moving' && measured.elapsedMs - baseline.elapsedMs > LONG_LEVEL_SECONDS * 1000)
    return measured;
  const isHeavier = ({ weightLb }: WeightPoint) => weightLb - baseline.weightLb > MIN_LEVEL_CHANGE_LB;
  if (isHeavier(measured) && getPointsSince(averages, baseline).some(isHeavier)) return measured;
  return { ...baseline, elapsedMs: Math.max(baseline.elapsedMs, measured.elapsedMs) };
}

function isRecordable(start: Level, end: Level, thresholdLb: number): boolean {
  return start.weightLb - end.weightLb >= Math.max(thresholdLb, MIN_DROPS_LB[start.kind], MIN_DROPS_LB[end.kind]);
}

/** Returns the start of a drop to stableLb that was too short to be confirmed as a decline, if there was one. */
function findUnconfirmedStart(baseline: Level | null, stableLb: number, averages: WeightPoint[]): Level | null {
  const hasMoved = hasTraveled(baseline ? getPointsSince(averages, baseline) : averages);
  if (baseline?.kind === 'stable' || (baseline?.kind === 'parked' && !hasBounced(getPointsSince(averages, baseline)))) {
    const slopeErrorLb = hasMoved ? SLOPE_ERROR_FRACTION * baseline.weightLb : 0;
    if (baseline.weightLb - stableLb <= slopeErrorLb) return null;
    return { ...baseline, elapsedMs: hasMoved ? measureStartLevel(averages).elapsedMs : baseline.elapsedMs };
  }
  return calculateRecentMedianLb(averages) - stableLb > MIN_MEDIAN_CHANGE_LB
    ? findStartLevel(baseline, averages)
    : null;
}

export function handleStableSample(
  { phase, baseline }: DetectorState,
  sample: WeightPoint,
  { averages }: WeightHistory,
  thresholdLb: number,
): Transition {
  const level: Level = { ...sample, kind: 'stable' };
  const state: DetectorState = { phase: 'idle', baseline: level };
  if (phase === 'initial') return { state };

  const start = phase === 'unloading' ? baseline : findUnconfirmedStart(baseline, level.weightLb, averages);
  if (!start || !isRecordable(start, level, thresholdLb)) return { state };

  const settledPoint = getPointsSince(averages, start).find(
    ({ weightLb }) => weightLb - level.weightLb <= SETTLED_TOLERANCE_LB,
  );
  const settledMs = Math.min(settledPoint?.elapsedMs ?? Infinity, level.elapsedMs - STABLE_DURATION_MS);
  return { state, unload: { start, end: { ...level, elapsedMs: Math.max(start.elapsedMs, settledMs) } } };
}

function updateBaseline(baseline: Level | null, current: Level, averages: WeightPoint[]): Level | null {
  if (current.kind === 'parked') {
    // A stable weight is exact, so only a fill replaces it with an average.
    const isStillExact = baseline?.kind === 'stable' && current.weightLb - baseline.weightLb <= MIN_LEVEL_CHANGE_LB;
    return isStillExact ? { ...baseline, elapsedMs: current.elapsedMs } : current;
  }
  if (!baseline) return null;
  const isFilled = calculateRecentMedianLb(averages) - baseline.weightLb > MIN_MEDIAN_CHANGE_LB;
  const isExpired =
    baseline.kind !== 'stable' && current.elapsedMs - baseline.elapsedMs > ESTIMATED_BASELINE_LIFETIME_MS;
  return isFilled || isExpired ? null : baseline;
}

/** A cart at rest that gets lighter without bouncing is unloading, which needs no sustained decline as evidence. */
function hasDroppedAtRest(baseline: Level, current: Level, { averages, recentSamples }: WeightHistory): boolean {
  const points = getPointsSince(averages, baseline);
  if (baseline.kind === 'moving' || hasBounced(points)) return false;

  const maxWeightLb = Math.min(baseline.weightLb, points[0]!.weightLb) - MIN_LEVEL_CHANGE_LB;
  if (current.kind === 'parked' && current.weightLb <= maxWeightLb) return true;
  return recentSamples.at(-1)!.weightLb <= maxWeightLb && hasRemainedAtRest(getPointsSince(recentSamples, baseline));
}

/** True when the weight is further below start than an error of that level explains. */
function hasLeftLevel(start: Level, { recentSamples }: WeightHistory): boolean {
  return start.weightLb - recentSamples.at(-1)!.weightLb >= Math.max(MIN_LEVEL_CHANGE_LB, MIN_DROPS_LB[start.kind]);
}

/** The level that ends the initial phase of a moving cart. */
function measureFirstLevel(declineStart: Level | null, current: Level, averages: WeightPoint[]): Level {
  if (declineStart) return measureEndLevel(getPointsSince(averages, declineStart));
  const points = averages.slice(-LONG_LEVEL_SECONDS);
  return { ...current, weightLb: Math.round(calculateMedianLb(points)) };
}

function handleInitialAverage(declineStart: Level | null, history: WeightHistory): DetectorState {
  const { averages } = history;
  const current = measureCurrentLevel(averages);
  // Load transfer at the hitch can cancel a slow auger's flow for a few seconds.
  const isConclusive = current.kind === 'parked' || averages.length >= LONG_LEVEL_SECONDS || isFilling(averages);
  if (isConclusive && hasFlowStopped(averages, 0)) {
    const baseline = current.kind === 'parked' ? current : measureFirstLevel(declineStart, current, averages);
    return { phase: 'idle', baseline };
  }
  if (declineStart || !hasSustainedDecline(averages)) return { phase: 'initial', baseline: declineStart };
  const start = measureStartLevel(averages);
  return { phase: 'initial', baseline: hasLeftLevel(start, history) ? start : null };
}

function handleIdleAverage(baseline: Level | null, history: WeightHistory): DetectorState {
  const { averages } = history;
  const current = measureCurrentLevel(averages);
  if ((baseline && hasDroppedAtRest(baseline, current, history)) || hasSustainedDecline(averages)) {
    const start = findStartLevel(baseline, averages);
    if (hasLeftLevel(start, history)) return { phase: 'unloading', baseline: start };
  }
  return { phase: 'idle', baseline: updateBaseline(baseline, current, averages) };
}

/** The bounce of a cart that drives off is larger than a small unload, whose end shows only before it. */
function findLevelBeforeDeparture(points: WeightPoint[]): Level | null {
  const bounceIndex = points.findIndex((_point, index) => hasBounced(points.slice(index, index + 2)));
  return findParkedLevel(points.slice(0, bounceIndex));
}

function handleUnloadingAverage(start: Level, averages: WeightPoint[], thresholdLb: number): Transition {
  const points = getPointsSince(averages, start);
  const dropLb = start.weightLb - points.at(-1)!.weightLb;
  const hasMedianDropped = start.weightLb - calculateRecentMedianLb(averages) > MIN_MEDIAN_CHANGE_LB;
  const hasWeightReturned = dropLb <= 0 && !hasMedianDropped;
  const hasLevelHeld = points.length >= HOLD_SECONDS && hasFlowStopped(points, dropLb / points.length);
  if (!hasWeightReturned && !hasLevelHeld) return { state: { phase: 'unloading', baseline: start } };

  const measured = measureEndLevel(points);
  const end = measured.kind === 'moving' && !hasMedianDropped ? findLevelBeforeDeparture(points) : measured;
  if (!end || !isRecordable(start, end, thresholdLb)) {
    return { state: { phase: 'idle', baseline: start.kind === 'stable' ? start : null } };
  }
  return { state: { phase: 'idle', baseline: end }, unload: { start, end } };
}

export function handleAverage(state: DetectorState, history: WeightHistory, thresholdLb: number): Transition {
  switch (state.phase) {
    case 'initial':
      return { state: handleInitialAverage(state.baseline, history) };
    case 'idle':
      return { state: handleIdleAverage(state.baseline, history) };
    case 'unloading':
      return handleUnloadingAverage(state.baseline, history.averages, thresholdLb);
  }
}
