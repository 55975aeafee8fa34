import { advanceTime, startTestCart } from '../../../tests/support/recording';
import { SETTLE_MS } from '../../../tests/support/scale';
import { captureReading, findReadingProblem, MAX_READING_INTERVAL_MS, measureChange } from './readings';

let cart;
let before;

beforeEach(async () => {
  cart = await startTestCart({ weightLb: 12_000, settings: { calibrationFactor: 1.1 } });
  before = captureReading(cart.recorder);
});

describe('captureReading', () => {
  test('returns the weight before calibration and tare', async () => {
    await cart.recorder.tare();
    expect(captureReading(cart.recorder).rawLb).toBe(12_000);
  });

  test('ignores a flicker of the last sample', async () => {
    cart.scale.setWeight(12_010);
    await advanceTime(200);
    expect(captureReading(cart.recorder).rawLb).toBe(12_000);
  });

  test.each([
    ['moving', (scale) => scale.fill(20_000)],
    ['disconnected', (scale) => scale.dropLink()],
    ['silent', (scale) => scale.setOutput('silent')],
    ['overloaded', (scale) => scale.setFault('overload')],
  ])('returns null while the scale is %s', async (_description, changeScale) => {
    changeScale(cart.scale);
    await advanceTime(SETTLE_MS);
    expect(captureReading(cart.recorder)).toBeNull();
  });
});

describe('findReadingProblem', () => {
  test.each([
    [{ basis: 'kg-gross' }, /indicator/],
    [{ basis: 'lb-net' }, /indicator/],
    [{ scaleDeviceId: 'other' }, /different scale/],
  ])('rejects the readings after a change to %j', (changes, expectedPattern) => {
    expect(findReadingProblem({ before, after: null }, { ...before, ...changes })).toMatch(expectedPattern);
  });

  test('rejects an expired first reading', () => {
    const sample = { ...before, timeMs: before.timeMs + MAX_READING_INTERVAL_MS + 1 };
    expect(findReadingProblem({ before, after: null }, sample)).toMatch(/hour/);
  });

  test('accepts a complete pair of any age', () => {
    const sample = { ...before, timeMs: before.timeMs + 24 * MAX_READING_INTERVAL_MS };
    expect(findReadingProblem({ before, after: before }, sample)).toBeNull();
  });
});

test.each([22_000, 2000])('measures a change to %d lb as a positive weight', (rawLb) => {
  expect(measureChange({ before, after: { ...before, rawLb } }, 1.1)).toEqual({ rawLb: 10_000, cartWeightLb: 11_000 });
});
