import { createRandom } from '../../../dev/random';
import { DEFAULT_CART, simulateCart } from '../../../dev/simulation/cart-simulator';
import { createFillDetector } from './fill-detector';

const ROUGH_FIELD_CART = { ...DEFAULT_CART, roughness: 2, maxSlopeDegrees: 6, outlierProbability: 0.003 };

function isFillDetected(initialGrainLb, phase) {
  const detectFill = createFillDetector();
  const events = [...simulateCart({ ...ROUGH_FIELD_CART, initialGrainLb }, [phase], createRandom(1))];
  return events.some((event) => event.type === 'weight' && detectFill(event.timeMs, event.rawLb));
}

test.each(['parked', 'driving'])('detects a combine’s tank entering a cart that is %s', (motion) => {
  expect(isFillDetected(20_000, { type: 'fill', motion, weightLb: 12_000, flowLbPerSecond: 170 })).toBe(true);
});

test('detects nothing while a loaded cart drives over rough ground for 20 minutes', () => {
  expect(isFillDetected(60_000, { type: 'hold', motion: 'driving', durationMs: 1_200_000 })).toBe(false);
});

test('detects nothing during an unload', () => {
  expect(isFillDetected(60_000, { type: 'unload', motion: 'creeping', weightLb: 60_000, flowLbPerSecond: 600 })).toBe(
    false,
  );
});
