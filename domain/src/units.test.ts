import { convertFromLb, convertToLb } from './units';

test('converts pounds to kilograms', () => {
  expect(convertFromLb(28_000, 'kg')).toBeCloseTo(12_700.586, 3);
});

test('converts pounds to bushels at the test weight', () => {
  expect(convertFromLb(28_000, 'bu', 56)).toBe(500);
});

test('returns null for bushels without a test weight', () => {
  expect(convertFromLb(28_000, 'bu', null)).toBeNull();
});

test.each(['lb', 'kg', 'bu'])('convertToLb inverts convertFromLb for %s', (unit) => {
  expect(convertToLb(convertFromLb(28_000, unit, 60), unit, 60)).toBeCloseTo(28_000);
});
