import { createWeightInputSchema, formatWeightInput, getWeightInputUnit } from './weight-input';

function parseWeight(text, options = {}) {
  const defaults = {
    unit: 'lb',
    testWeightLbPerBu: 56,
    storedWeightLb: null,
    maxWeightLb: 500_000,
    decimalSeparator: '.',
  };
  const result = createWeightInputSchema({ ...defaults, ...options }).safeParse(text);
  return result.success ? result.data : result.error.issues[0].message;
}

test.each(['28000', '28,000', '28 000', ' 28000.0 '])('reads %j as 28,000 lb', (text) => {
  expect(parseWeight(text)).toBe(28_000);
});

test('reads a decimal comma from a keypad that has one', () => {
  expect(parseWeight('500,5', { unit: 'bu', decimalSeparator: ',' })).toBe(28_028);
});

test('converts kilograms to pounds', () => {
  expect(parseWeight('1000', { unit: 'kg' })).toBeCloseTo(2204.6226, 4);
});

test('an untouched input keeps the stored weight in any unit, even without a crop', () => {
  expect(parseWeight(null, { unit: 'bu', testWeightLbPerBu: null, storedWeightLb: 28_001.5 })).toBe(28_001.5);
});

test.each(['lb', 'kg', 'bu'])('retyping the rounded figure in %s keeps the stored weight', (unit) => {
  const text = formatWeightInput(28_001.3, unit, 56);
  expect(parseWeight(text, { unit, storedWeightLb: 28_001.3 })).toBe(28_001.3);
});

test.each([
  ['', {}, 'Enter a weight.'],
  [null, {}, 'Enter a weight.'],
  ['0', {}, 'Enter a weight greater than 0.'],
  ['28,00', {}, 'Check the digits after the comma, or leave the comma out.'],
  ['28,0000', {}, 'Check the digits after the comma, or leave the comma out.'],
  ['300000', { unit: 'kg' }, 'Enter at most 226,796 kg.'],
  ['9000', { unit: 'bu' }, 'Enter at most 8,928 bu.'],
  ['500', { unit: 'bu', testWeightLbPerBu: null }, 'Set a crop to enter bushels.'],
])('rejects %j with options %j', (text, options, expectedMessage) => {
  expect(parseWeight(text, options)).toBe(expectedMessage);
});

test('the input unit is pounds for bushels without a crop', () => {
  expect(getWeightInputUnit('bu', null)).toBe('lb');
});
