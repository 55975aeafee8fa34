import { convertFromLb, convertToLb } from '@cartload/domain/units';
import { range } from 'es-toolkit';

import { calculateDisplayedWeightLb } from './displayed-weight';

function getDisplayedKg(indicatorKg) {
  const weightLb = calculateDisplayedWeightLb(convertToLb(indicatorKg, 'kg'), {
    calibrationFactor: 1,
    tareOffsetLb: 0,
  });
  return Math.round(convertFromLb(weightLb, 'kg'));
}

test('rounding to 1 lb never changes the kilograms that an indicator sends', () => {
  expect(range(70_000).filter((indicatorKg) => getDisplayedKg(indicatorKg) !== indicatorKg)).toEqual([]);
});
