// A level is the cart's weight while no grain moves. These functions measure the levels on each side of an unload.
import { maxBy, windowed } from 'es-toolkit';

import { calculateMedianLb, calculateRangeLb, fitLine, fitRampStart, type WeightPoint } from './statistics';

export interface Level extends WeightPoint {
  /** `parked` is at rest without being stable: the auger vibrates, or the last digit alternates. */
  kind: 'stable' | 'parked' | 'moving';
}

/** Averaged auger vibration, or a step of a 50 lb graduation, stays in this range. A moving cart seldom does. */
const PARKED_RANGE_LB = 70;
/** A cart slows down beside the truck, so the seconds next to the flow are the least disturbed. */
export const LEVEL_SECONDS = 6;
/** A gate opens gradually, so grain flows for this long before the fitted ramp. */
const GATE_OPENING_SECONDS = 1;
/** The last grain slides out slowly, so it flows for this long after the fitted ramp. */
const CLEANOUT_SECONDS = 4;
/** Load transfer at the hitch lasts a few seconds, so it cancels only over this duration. */
export const LONG_LEVEL_SECONDS = 12;
/** The first pass of the fit covers more level and more ramp than any bounce, so that it finds the flow. */
const COARSE_FIT_RANGE = { levelSeconds: 40, dropLb: 5000 };
/** Later passes stay next to the corner, because the operator may change the flow elsewhere. */
const FINE_FIT_RANGE = { levelSeconds: LONG_LEVEL_SECONDS, dropLb: 2000 };
/** Longer than any decline takes to be confirmed, or to be found complete. */
const SEARCH_SECONDS = 90;
/** Under half the flow of the slowest auger, and above the trend that ordinary ground produces. */
export const MIN_FLOW_LB_PER_SECOND = 30;
/** A combine unloads at 2 bu/s or more. */
const MIN_FILL_LB_PER_SECOND = 110;
/** Ground does not sustain the rise of a fill for this long. */
const FILL_SECONDS = 30;
/** No combine adds this weight within this duration. */
const MIN_SPIKE_LB = 5000;
const MAX_SPIKE_SECONDS = 4;

/** The median ignores the first or last second of a flow. */
function calculateLevel(points: WeightPoint[], kind: Level['kind']): Level {
  return { kind, elapsedMs: points.at(-1)!.elapsedMs, weightLb: Math.round(calculateMedianLb(points)) };
}

function isParked(window: WeightPoint[]): boolean {
  return window.length === LEVEL_SECONDS && calculateRangeLb(window) <= PARKED_RANGE_LB;
}

export function isFilling(points: WeightPoint[]): boolean {
  return -fitLine(points).flowLbPerSecond > MIN_FILL_LB_PER_SECOND;
}

export function measureCurrentLevel(averages: WeightPoint[]): Level {
  const window = averages.slice(-LEVEL_SECONDS);
  return calculateLevel(window, isParked(window) ? 'parked' : 'moving');
}

export function findParkedLevel(points: WeightPoint[]): Level | null {
  const parkedWindow = windowed(points, LEVEL_SECONDS).findLast(isParked);
  return parkedWindow ? calculateLevel(parkedWindow, 'parked') : null;
}

/** Returns up to count points that end at lastIndex, and at least the first point. */
function takePointsUntil(points: WeightPoint[], lastIndex: number, count: number): WeightPoint[] {
  return points.slice(0, Math.max(0, lastIndex) + 1).slice(-count);
}

function findRampStartIndex(points: WeightPoint[]): number {
  function refineIndex(index: number, { levelSeconds, dropLb }: typeof FINE_FIT_RANGE): number {
    const levelLb = calculateMedianLb(takePointsUntil(points, index, LONG_LEVEL_SECONDS));
    const lastRampIndex = points.findLastIndex(({ weightLb }) => weightLb > levelLb - dropLb) + 1;
    return points.indexOf(fitRampStart(points.slice(Math.max(0, index - levelSeconds), lastRampIndex + 1)));
  }
  // The weight has fallen faster than the minimum flow ever since this point. Bounce can make it early.
  const peak = maxBy(points, ({ elapsedMs, weightLb }) => weightLb + (MIN_FLOW_LB_PER_SECOND * elapsedMs) / 1000)!;
  let index = points.indexOf(peak);
  // The fitted range depends on the level, and the level on the fit, so the fine pass is repeated.
  for (const range of [COARSE_FIT_RANGE, FINE_FIT_RANGE, FINE_FIT_RANGE]) index = refineIndex(index, range);
  return index;
}

/** A run of corrupt samples passes the outlier filter, and would be taken for the top of the ramp. */
function isSpike({ weightLb }: WeightPoint, index: number, points: WeightPoint[]): boolean {
  const sides = [
    points.slice(0, index).slice(-MAX_SPIKE_SECONDS),
    points.slice(index + 1, index + 1 + MAX_SPIKE_SECONDS),
  ];
  return sides.every((side) => side.some((neighbor) => weightLb - neighbor.weightLb > MIN_SPIKE_LB));
}

/** The highest of nearbyPoints, up to the weight that the fill can have reached. Anything above that is a bounce. */
function measureTurningPoint(nearbyPoints: WeightPoint[], fillPoints: WeightPoint[]): Level {
  const peak = maxBy(nearbyPoints, ({ weightLb }) => weightLb)!;
  const fillLbPerSecond = -fitLine(fillPoints).flowLbPerSecond;
  const filledLb = calculateMedianLb(nearbyPoints) + (fillLbPerSecond * nearbyPoints.length) / 2;
  return calculateLevel([{ ...peak, weightLb: Math.min(peak.weightLb, filledLb) }], 'moving');
}

function measureLevelBeforeRamp(allPoints: WeightPoint[], transitionSeconds: number): Level {
  const points = allPoints.filter((point, index) => !isSpike(point, index, allPoints));
  const rampIndex = findRampStartIndex(points);
  const nearbyPoints = takePointsUntil(points, rampIndex, LONG_LEVEL_SECONDS);
  const parkedLevel = findParkedLevel(nearbyPoints);
  if (parkedLevel) return parkedLevel;

  // When a fill adjoins the unload there is no level to average, only the turning point.
  const shortLevelPoints = takePointsUntil(points, rampIndex - transitionSeconds, LEVEL_SECONDS);
  const fillPoints = takePointsUntil(points, rampIndex, FILL_SECONDS);
  if ([shortLevelPoints, nearbyPoints, fillPoints].every(isFilling))
    return measureTurningPoint(nearbyPoints, fillPoints);

  const level = calculateLevel(takePointsUntil(points, rampIndex - transitionSeconds, LONG_LEVEL_SECONDS), 'moving');
  return { ...level, weightLb: Math.round((level.weightLb + calculateMedianLb(shortLevelPoints)) / 2) };
}

/** Negating both axes turns a ramp followed by a level into a level followed by a ramp. */
function mirrorPoint<Point extends WeightPoint>(point: Point): Point {
  return { ...point, elapsedMs: 0 - point.elapsedMs, weightLb: 0 - point.weightLb };
}

/** The level before the decline with which averages ends. Its elapsedMs is the start of the flow. */
export function measureStartLevel(averages: WeightPoint[]): Level {
  return measureLevelBeforeRamp(averages.slice(-SEARCH_SECONDS), GATE_OPENING_SECONDS);
}

/** The level after the last decline in averages. Its elapsedMs is the end of the flow. */
export function measureEndLevel(averages: WeightPoint[]): Level {
  const mirroredPoints = averages.slice(-SEARCH_SECONDS).map(mirrorPoint).reverse();
  return mirrorPoint(measureLevelBeforeRamp(mirroredPoints, CLEANOUT_SECONDS));
}
