import type { DetectedUnload } from '@/recording/detection/detector-types';
import { createUnloadDetector } from '@/recording/detection/unload-detector';

/** Feeds noise-free weights to a detector with a threshold of 500 lb, and collects its unloads. */
export function createDetectorDriver(sampleIntervalMs = 200) {
  const detector = createUnloadDetector(500);
  const unloads: (DetectedUnload & { detectedAtMs: number })[] = [];
  let timeMs = 0;
  let lastWeightLb = 0;

  function sendWeight(weightLb: number, isApproximate = false): void {
    const unload = detector.addSample({ timeMs, weightLb, isApproximate });
    if (unload) unloads.push({ ...unload, detectedAtMs: timeMs });
    lastWeightLb = weightLb;
    timeMs += sampleIntervalMs;
  }

  return {
    detector,
    unloads,
    sendWeight,
    getUnloadWeightsLb: () => unloads.map(({ weightLb }) => weightLb),
    holdWeight(weightLb: number, durationMs = 4000, isApproximate = false): void {
      for (let index = 0; index < durationMs / sampleIntervalMs; index += 1) sendWeight(weightLb, isApproximate);
    },
    rampWeight(targetLb: number, durationMs: number): void {
      const startLb = lastWeightLb;
      const sampleCount = durationMs / sampleIntervalMs;
      for (let index = 1; index <= sampleCount; index += 1) {
        sendWeight(Math.round(startLb + ((targetLb - startLb) * index) / sampleCount));
      }
    },
    shiftClock(offsetMs: number): void {
      timeMs += offsetMs;
    },
  };
}
