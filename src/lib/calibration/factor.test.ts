import { calculateFactor, findFactorProblem } from './factor';

const MEASUREMENT = { rawLb: 10_000, cartWeightLb: 11_000 };

test('divides by the raw weight, whatever the cart displayed', () => {
  expect(calculateFactor(10_200, MEASUREMENT)).toBe(1.02);
});

test.each([5000, 20_000])('accepts %d lb, which is at a limit of the range', (referenceWeightLb) => {
  expect(findFactorProblem(referenceWeightLb, MEASUREMENT)).toBeNull();
});

test.each([4999, 20_001])('rejects %d lb', (referenceWeightLb) => {
  expect(findFactorProblem(referenceWeightLb, MEASUREMENT)).toContain('out of range');
});

test('rejects a raw weight of 0', () => {
  expect(findFactorProblem(10_000, { rawLb: 0, cartWeightLb: 0 })).toContain('out of range');
});
