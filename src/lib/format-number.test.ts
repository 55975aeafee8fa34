import { formatNumber } from './format-number';

// Records the value that reaches the formatter, whose own rounding differs between platforms.
const format = jest.fn(String);
jest.spyOn(Intl, 'NumberFormat').mockImplementation(() => ({ format }));

test.each([
  [500.5, 0, 501],
  [-500.5, 0, -501],
  [0.25, 1, 0.3],
])('formatNumber(%d, %i) rounds the half to %d before Intl.NumberFormat can', (value, decimalCount, expectedValue) => {
  formatNumber(value, decimalCount);
  expect(format).toHaveBeenLastCalledWith(expectedValue);
});
