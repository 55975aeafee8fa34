import { meanBy } from 'es-toolkit';

import { MAX_WINDOW_SAMPLE_COUNT } from './stability';
import { calculateMeanLb, calculateMedianLb, type WeightPoint } from './statistics';

/** One period of the slowest tire bounce. A count of averages is therefore a duration in seconds. */
const AVERAGE_INTERVAL_MS = 1000;
/** The slowest auger empties the largest cart in 24 minutes. */
const MAX_HISTORY_SECONDS = 1800;
/** The median of five samples withstands two corrupt ones. */
const OUTLIER_WINDOW_SAMPLE_COUNT = 5;
/** More than the fastest auger moves between two samples. A corrupt leading digit is far larger. */
const OUTLIER_DEVIATION_LB = 2500;
/** Long enough to average bounce out of the live flow, and short enough to follow the gate. */
const RECENT_DURATION_MS = 4000;

export interface WeightHistory {
  /** The last few samples as received. */
  rawSamples: WeightPoint[];
  /** The samples of the last RECENT_DURATION_MS, without outliers. */
  recentSamples: WeightPoint[];
  /** The mean time and weight of the last complete interval. */
  lastMean: WeightPoint | null;
  /** One averaged weight per second, whatever the sample rate. */
  averages: WeightPoint[];
}

export function createWeightHistory(): WeightHistory {
  return { rawSamples: [], recentSamples: [], lastMean: null, averages: [] };
}

function replaceOutlier(sample: WeightPoint, neighbors: WeightPoint[]): WeightPoint {
  const medianLb = calculateMedianLb(neighbors);
  return Math.abs(sample.weightLb - medianLb) > OUTLIER_DEVIATION_LB ? { ...sample, weightLb: medianLb } : sample;
}

function getIntervalIndex({ elapsedMs }: WeightPoint): number {
  return Math.floor(elapsedMs / AVERAGE_INTERVAL_MS);
}

/** Interpolation at whole seconds keeps a constant flow on a straight line when samples arrive in bursts. */
function interpolateAverages(start: WeightPoint, end: WeightPoint): WeightPoint[] {
  const slope = (end.weightLb - start.weightLb) / (end.elapsedMs - start.elapsedMs);
  return Array.from({ length: getIntervalIndex(end) - getIntervalIndex(start) }, (_, index) => {
    const elapsedMs = (getIntervalIndex(start) + index + 1) * AVERAGE_INTERVAL_MS;
    return { elapsedMs, weightLb: start.weightLb + slope * (elapsedMs - start.elapsedMs) };
  });
}

/** Returns true when rawSample extends history.averages. */
export function appendSample(history: WeightHistory, rawSample: WeightPoint): boolean {
  history.rawSamples = [...history.rawSamples, rawSample].slice(-OUTLIER_WINDOW_SAMPLE_COUNT);
  if (history.rawSamples.length < OUTLIER_WINDOW_SAMPLE_COUNT) return false;

  const { rawSamples, recentSamples, lastMean } = history;
  const sample = replaceOutlier(rawSamples[Math.floor(OUTLIER_WINDOW_SAMPLE_COUNT / 2)]!, rawSamples);
  const previousIndex = getIntervalIndex(recentSamples.at(-1) ?? sample);
  recentSamples.push(sample);
  const startMs = sample.elapsedMs - RECENT_DURATION_MS;
  while (recentSamples.length > MAX_WINDOW_SAMPLE_COUNT || recentSamples[0]!.elapsedMs < startMs) recentSamples.shift();
  if (getIntervalIndex(sample) === previousIndex) return false;
  if (lastMean && getIntervalIndex(lastMean) >= previousIndex) return false;

  const intervalSamples = recentSamples.filter((point) => getIntervalIndex(point) === previousIndex);
  history.lastMean = {
    elapsedMs: meanBy(intervalSamples, ({ elapsedMs }) => elapsedMs),
    weightLb: calculateMeanLb(intervalSamples),
  };
  if (!lastMean) return false;
  history.averages.push(...interpolateAverages(lastMean, history.lastMean));
  history.averages.splice(0, history.averages.length - MAX_HISTORY_SECONDS);
  return true;
}

/** Replaces the averages with point, so that no earlier weight takes part in a later decision. */
export function restartAverages(history: WeightHistory, point: WeightPoint): void {
  history.averages = [point];
  history.lastMean = point;
}

/** The latest weight without the delay of the outlier window. history must contain a sample. */
export function getLiveWeightLb({ rawSamples }: WeightHistory): number {
  return replaceOutlier(rawSamples.at(-1)!, rawSamples.slice(-3)).weightLb;
}
