import { calculateDifferencePct, formatDifference, isMonitorWithinTolerance } from './difference';

test.each([
  [10_250, '+2.5%'],
  [9600, '−4%'],
  [9999.9, '0%'],
])('%d lb differs from 10,000 lb by %s', (weightLb, expectedText) => {
  expect(formatDifference(calculateDifferencePct(weightLb, 10_000))).toBe(expectedText);
});

test.each([
  [10_300, true],
  [9700, true],
  [10_301, false],
  [9699, false],
])('a monitor weight of %d lb is within the tolerance of 10,000 lb: %s', (weightLb, expected) => {
  expect(isMonitorWithinTolerance(calculateDifferencePct(weightLb, 10_000))).toBe(expected);
});
