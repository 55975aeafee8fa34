import fc from 'fast-check';
import { z } from 'zod';

import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
  formatNumberInput,
  parseNumberInput,
} from './number-input';

const POINT_KEYPAD = { decimalSeparator: '.' };
const COMMA_KEYPAD = { decimalSeparator: ',' };

describe.each([POINT_KEYPAD, COMMA_KEYPAD])('with decimalSeparator $decimalSeparator', (options) => {
  test.each([
    ['28000', 28_000],
    ['28,000', 28_000],
    ['28 000', 28_000],
    ['28\u202f000', 28_000],
    ['28’000', 28_000],
    [' 28000 ', 28_000],
    ['1,234,567.5', 1_234_567.5],
    ['1.234.567,5', 1_234_567.5],
    ['28 000,5', 28_000.5],
    ['17,2', 17.2],
    ['17.2', 17.2],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['17.', 17],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumberInput(text, options)).toEqual({ value: expected });
  });

  test.each(['abc', '1e5', '28,00,0', '1.2.3', '28 00', '0x10', ','])('rejects %j', (text) => {
    expect(parseNumberInput(text, options)).toEqual({ message: 'Enter a number, using digits only.' });
  });

  test('parses every value that formatNumberInput prints', () => {
    const property = fc.property(fc.integer({ min: 0, max: 2e11 }), (hundredths) => {
      expect(parseNumberInput(formatNumberInput(hundredths / 100), options)).toEqual({ value: hundredths / 100 });
    });
    fc.assert(property, { seed: 1 });
  });
});

test('reports 28.000 as ambiguous on a keypad with a decimal point', () => {
  expect(parseNumberInput('28.000', POINT_KEYPAD)).toEqual({
    message: '“28.000” could mean two things. Type 28000 or 28.',
  });
});

test('parses 28.000 as thousands on a keypad with a decimal comma', () => {
  expect(parseNumberInput('28.000', COMMA_KEYPAD)).toEqual({ value: 28_000 });
});

test.each(['1.025', '1,025'])('parses %j as a decimal when isSmallQuantity is set', (text) => {
  expect(parseNumberInput(text, { ...POINT_KEYPAD, isSmallQuantity: true })).toEqual({ value: 1.025 });
});

test('names the minus sign as the cause', () => {
  expect(parseNumberInput('-5', POINT_KEYPAD)).toEqual({ message: 'Enter a number without a minus sign.' });
});

test('a required input rejects empty text', () => {
  const result = createNumberInputSchema(z.number(), POINT_KEYPAD).safeParse(' ');
  expect(result.error.issues[0].message).toBe('Enter a number.');
});

test('an optional input converts empty text to null', () => {
  expect(createOptionalNumberInputSchema(z.number(), POINT_KEYPAD).parse('')).toBeNull();
});

test('reports the message of rangeSchema', () => {
  const result = createNumberInputSchema(z.number().max(40, 'Too wet.'), POINT_KEYPAD).safeParse('41');
  expect(result.error.issues[0].message).toBe('Too wet.');
});
