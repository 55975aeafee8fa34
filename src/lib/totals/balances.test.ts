import { createDefaultCrops } from '@cartload/domain/default-crops';

import { formatFillFraction, getFillLevel, getHoldings } from './balances';

const crops = createDefaultCrops('farm');
const bin = { id: 'bin', type: 'bin', capacityAmount: 1000, capacityUnit: 'bu' };
const corn = { destinationId: 'bin', cropId: 'crop-corn', weightLb: 28_000, soldLb: 14_000 };
const soybeans = { ...corn, cropId: 'crop-soybeans', weightLb: 6000 };

test('a rounding residue is not a holding', () => {
  expect(getHoldings([{ ...corn, weightLb: -0.004 }], 'bin')).toEqual([]);
});

test('the capacity converts to the preferred unit with the test weight of the stored crop', () => {
  expect(getFillLevel(bin, [corn], crops, 'lb')).toEqual({ unit: 'lb', capacity: 56_000, fraction: 0.5 });
});

test('two crops fill a capacity in bushels by their own test weights', () => {
  expect(getFillLevel(bin, [corn, soybeans], crops, 'lb')).toEqual({ unit: 'bu', capacity: 1000, fraction: 0.6 });
});

test('the level of a capacity in bushels is unknown while some weight has no crop', () => {
  expect(getFillLevel(bin, [corn, { ...corn, cropId: null }], crops, 'bu').fraction).toBeNull();
});

test('a destination without a capacity has no fill level', () => {
  expect(getFillLevel({ ...bin, capacityAmount: null }, [corn], crops, 'bu')).toBeNull();
});

test('grain sold from a contract still counts as delivered', () => {
  expect(getFillLevel({ ...bin, type: 'contract' }, [corn], crops, 'bu').fraction).toBe(0.75);
});

test.each([
  [-0.2, '0% full'],
  [0.728, '73% full'],
  [0.998, '99% full'],
  [1, '100% full'],
  [1.04, '104% full'],
])('a fraction of %d reads "%s"', (fraction, expected) => {
  expect(formatFillFraction(fraction, bin)).toBe(expected);
});
