import { calculateRangeLb, type WeightPoint } from './statistics';

export const STABLE_DURATION_MS = 3000;
const STABLE_RANGE_LB = 20;
/** Bounds the memory when the samples' time does not advance. No indicator sends this many in a few seconds. */
export const MAX_WINDOW_SAMPLE_COUNT = 1000;

/** Appends point to window, and keeps the shortest run of points that spans STABLE_DURATION_MS. */
export function advanceStabilityWindow(window: WeightPoint[], point: WeightPoint): void {
  window.push(point);
  const startMs = point.elapsedMs - STABLE_DURATION_MS;
  while (window.length > MAX_WINDOW_SAMPLE_COUNT || (window[1] && window[1].elapsedMs <= startMs)) window.shift();
}

export function isWindowStable(window: WeightPoint[]): boolean {
  return (
    window.length > 0 &&
    window.at(-1)!.elapsedMs - window[0]!.elapsedMs >= STABLE_DURATION_MS &&
    calculateRangeLb(window) < STABLE_RANGE_LB
  );
}
