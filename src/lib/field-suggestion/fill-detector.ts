// Recognizes grain entering a cart that may be moving. Medians remove the bounce, and a rise counts only when a whole
// run of medians lies above a whole earlier run, which a slope or a turn is too brief or too small to cause.
import { median } from 'es-toolkit';

const MEDIAN_INTERVAL_MS = 3000;
const MEDIAN_COUNT = 3;
/** About 50 bushels, a fraction of a combine's tank. */
const MIN_RISE_LB = 3000;

/** Returns a function that takes each raw weight, and returns true for every sustained rise of MIN_RISE_LB. */
export function createFillDetector(): (timeMs: number, rawLb: number) => boolean {
  let intervalStartMs = 0;
  let intervalWeightsLb: number[] = [];
  let mediansLb: number[] = [];
  let baselineLb = Infinity;

  return function detectFill(timeMs, rawLb) {
    if (intervalWeightsLb.length === 0) intervalStartMs = timeMs;
    intervalWeightsLb.push(rawLb);
    // The clock can be set back.
    if (Math.abs(timeMs - intervalStartMs) < MEDIAN_INTERVAL_MS) return false;

    mediansLb = [...mediansLb, median(intervalWeightsLb)].slice(-MEDIAN_COUNT);
    intervalWeightsLb = [];
    baselineLb = Math.min(baselineLb, Math.max(...mediansLb));
    const sustainedLb = Math.min(...mediansLb);
    if (sustainedLb - baselineLb < MIN_RISE_LB) return false;
    baselineLb = Math.max(...mediansLb);
    return true;
  };
}
