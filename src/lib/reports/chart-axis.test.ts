import { formatAxisTick, listAxisTicks } from './chart-axis';

test.each([
  [0, ['0', '1']],
  [3, ['0', '1', '2', '3']],
  [26, ['0', '10', '20', '30']],
  [1400, ['0', '500', '1k', '1.5k']],
  [1_131_400, ['0', '500k', '1M', '1.5M']],
])('labels an axis up to %d with round whole numbers', (maxValue, expectedLabels) => {
  expect(listAxisTicks(maxValue).map(formatAxisTick)).toEqual(expectedLabels);
});
