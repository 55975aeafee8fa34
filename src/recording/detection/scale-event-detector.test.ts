import type { ScaleEvent, WeightSample } from '@/scale/scale-events';

import { calculateDisplayedWeightLb } from './displayed-weight';
import { createScaleEventDetector } from './scale-event-detector';

const SETTINGS = { calibrationFactor: 1, tareOffsetLb: 0, thresholdLb: 500 };

/** A detector that is stable at 30,000 lb. */
function createLoadedCart() {
  const detector = createScaleEventDetector(SETTINGS);
  const unloadWeightsLb: number[] = [];
  let timeMs = 0;

  function holdWeight(rawLb: number, basis: WeightSample['basis'] = 'lb-gross', sampleCount = 20) {
    for (let index = 0; index < sampleCount; index += 1) {
      timeMs += 200;
      const unload = detector.handleEvent({ type: 'weight', timeMs, rawLb, isApproximate: false, basis });
      if (unload) unloadWeightsLb.push(unload.weightLb);
    }
  }

  holdWeight(30_000);
  return { detector, unloadWeightsLb, holdWeight };
}

test('applies the calibration before the tare and rounds to 1 lb', () => {
  expect(calculateDisplayedWeightLb(1000.4, { calibrationFactor: 1.5, tareOffsetLb: 200 })).toBe(1301);
});

test('never displays negative zero', () => {
  expect(calculateDisplayedWeightLb(-0.2, SETTINGS)).toBe(0);
});

test.each<ScaleEvent>([
  { type: 'disconnected', timeMs: 4000, isUserRequested: false },
  { type: 'connected', timeMs: 4000 },
  { type: 'fault', timeMs: 4000, fault: 'calibrating' },
])('records no drop across %j', (event) => {
  const { detector, unloadWeightsLb, holdWeight } = createLoadedCart();
  detector.handleEvent(event);
  holdWeight(2000);
  expect(unloadWeightsLb).toEqual([]);
});

test('records no drop across a switch from gross to net', () => {
  const { unloadWeightsLb, holdWeight } = createLoadedCart();
  holdWeight(0, 'lb-net');
  expect(unloadWeightsLb).toEqual([]);
});

test('is not stable during a fault', () => {
  const { detector } = createLoadedCart();
  detector.handleEvent({ type: 'fault', timeMs: 4000, fault: 'overload' });
  expect(detector.getStatus().isStable).toBe(false);
});

test('keeps an unload across an overload frame', () => {
  const { detector, unloadWeightsLb, holdWeight } = createLoadedCart();
  detector.handleEvent({ type: 'fault', timeMs: 4000, fault: 'overload' });
  holdWeight(2000);
  expect(unloadWeightsLb).toEqual([28_000]);
});

test.each([{ tareOffsetLb: 30_000 }, { calibrationFactor: 0.5 }])('records nothing for a change to %j', (change) => {
  const { detector, unloadWeightsLb, holdWeight } = createLoadedCart();
  detector.setSettings({ ...SETTINGS, ...change });
  holdWeight(30_000);
  expect(unloadWeightsLb).toEqual([]);
});

test('keeps the weight of an unload across a tare', () => {
  const { detector, unloadWeightsLb, holdWeight } = createLoadedCart();
  holdWeight(20_000, 'lb-gross', 10);
  detector.setSettings({ ...SETTINGS, tareOffsetLb: 5000 });
  holdWeight(2000);
  expect(unloadWeightsLb).toEqual([28_000]);
});
