import { createUnloadDetector } from '@/recording/detection/unload-detector';

import { createDemoCartSamples } from './demo-cart';
import { simulateScenario } from './scenarios';

function collectDemoRecordTimesMs(seed: number, durationMs: number) {
  const detector = createUnloadDetector(500);
  const timesMs = [];
  for (const sample of createDemoCartSamples(seed)) {
    if (sample.timeMs > durationMs) break;
    if (detector.addSample({ ...sample, isApproximate: false })) timesMs.push(sample.timeMs);
  }
  return timesMs;
}

test('repeats a scenario for the same seed', () => {
  expect([...simulateScenario('slow-auger', 3)]).toEqual([...simulateScenario('slow-auger', 3)]);
});

test.each([1, 2, 3, 4, 5])('the demo cart with seed %d records an unload within 40 s', (seed) => {
  expect(collectDemoRecordTimesMs(seed, 40_000)).toHaveLength(1);
});

test('the demo cart keeps unloading', () => {
  expect(collectDemoRecordTimesMs(1, 600_000).length).toBeGreaterThanOrEqual(6);
});
