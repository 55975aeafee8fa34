import { createRandom } from '../random';

const SAMPLE_INTERVAL_MS = 200;

/** An endless fill-and-unload cycle that starts with a loaded cart. */
export function* createDemoCartSamples(seed: number): Generator<{ timeMs: number; weightLb: number }, never> {
  const random = createRandom(seed);
  let timeMs = 0;
  let weightLb = 24_000;
  for (;;) {
    const loadedLb = random.getUniform(24_000, 32_000);
    for (const [durationMs, targetLb] of [
      [5000, weightLb],
      [22_000, 1000],
      [8000, 1000],
      [30_000, loadedLb],
    ] as const) {
      const stepLb = ((targetLb - weightLb) * SAMPLE_INTERVAL_MS) / durationMs;
      for (const endMs = timeMs + durationMs; timeMs < endMs; timeMs += SAMPLE_INTERVAL_MS) {
        weightLb += stepLb;
        yield { timeMs, weightLb: Math.round(weightLb / 10) * 10 };
      }
    }
  }
}
