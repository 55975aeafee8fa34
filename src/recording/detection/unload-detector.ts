import type { ActiveUnload, DetectorSample, UnloadDetector } from './detector-types';

const STABLE_DURATION_MS = 3000;
const STABLE_RANGE_LB = 20;
const MAX_SAMPLE_INTERVAL_MS = 2500;

export function createUnloadDetector(initialThresholdLb: number): UnloadDetector {
  let thresholdLb = initialThresholdLb;
  let samples: DetectorSample[] = [];
  let baseline: DetectorSample | null = null;
  let activeUnload: ActiveUnload | null = null;
  let isStable = false;

  return {
    addSample(sample) {
      const intervalMs = sample.timeMs - (samples.at(-1)?.timeMs ?? sample.timeMs);
      if (intervalMs < 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS) samples = [];
      samples.push(sample);
      while (samples.length > 1 && samples[1]!.timeMs <= sample.timeMs - STABLE_DURATION_MS) samples.shift();
      const weightsLb = samples.map(({ weightLb }) => weightLb);
      isStable =
        sample.timeMs - samples[0]!.timeMs >= STABLE_DURATION_MS &&
        samples.every(({ isApproximate }) => !isApproximate) &&
        Math.max(...weightsLb) - Math.min(...weightsLb) < STABLE_RANGE_LB;

      const start = baseline;
      if (isStable) baseline = sample;
      activeUnload = null;
      if (!start || start.weightLb - sample.weightLb < thresholdLb) return null;
      const weightLb = start.weightLb - sample.weightLb;
      const startedAtMs = start.timeMs;
      if (!isStable) {
        const flowLbPerSecond = Math.max(0, ((weightsLb[0]! - sample.weightLb) * 1000) / STABLE_DURATION_MS);
        activeUnload = { startedAtMs, startWeightLb: start.weightLb, unloadedLb: weightLb, flowLbPerSecond };
        return null;
      }
      const endedAtMs = samples[0]!.timeMs;
      const weightCurve = {
        durationMs: Math.max(0, endedAtMs - startedAtMs),
        weightsLb: [start.weightLb, sample.weightLb],
      };
      return { weightLb, startedAtMs, endedAtMs, isEstimated: false, weightCurve };
    },
    getStatus: () => ({ isStable, activeUnload, baselineWeightLb: baseline?.weightLb ?? null }),
    setThreshold(nextThresholdLb) {
      thresholdLb = nextThresholdLb;
    },
    convertWeights(convertWeightLb) {
      const convertSample = (sample: DetectorSample) => ({ ...sample, weightLb: convertWeightLb(sample.weightLb) });
      samples = samples.map(convertSample);
      baseline &&= convertSample(baseline);
    },
    reset() {
      samples = [];
      baseline = null;
      activeUnload = null;
      isStable = false;
    },
  };
}
