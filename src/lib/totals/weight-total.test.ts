import { createDefaultCrops } from '@cartload/domain/default-crops';

import { formatWeightTotal } from './weight-total';

const crops = createDefaultCrops('farm');
const corn = { cropId: 'crop-corn', weightLb: 28_000 };
const soybeans = { cropId: 'crop-soybeans', weightLb: 6000 };
const noCrop = { cropId: null, weightLb: 1000 };

test('converts each crop to bushels with its own test weight', () => {
  expect(formatWeightTotal([corn, soybeans], 'bu', crops)).toEqual({ text: '600 bu', hint: null });
});

test('includes weight without a crop in pounds', () => {
  expect(formatWeightTotal([corn, noCrop], 'lb', crops)).toEqual({ text: '29,000 lb', hint: null });
});

test('rounds kilograms after summing', () => {
  expect(formatWeightTotal([corn, corn], 'kg', crops).text).toBe('25,401 kg');
});

test('shows a dash and a hint for bushels when no weight has a crop', () => {
  expect(formatWeightTotal([noCrop], 'bu', crops)).toEqual({ text: '—', hint: 'Set a crop' });
});

test('names the weight that a bushel total excludes', () => {
  expect(formatWeightTotal([corn, noCrop], 'bu', crops)).toEqual({
    text: '500 bu',
    hint: 'Set a crop to count 1,000 lb',
  });
});

test('shows zero bushels for no weights', () => {
  expect(formatWeightTotal([], 'bu', crops)).toEqual({ text: '0 bu', hint: null });
});
