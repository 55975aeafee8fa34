// Converts typed numbers. A separator groups thousands only when groups of exactly three digits follow it, so
// "17,2" is a decimal on every device. "28.000" could be either, and is refused unless the keypad has no point.
import { z } from 'zod';

import { formatNumber } from './format-number';

type NumberParseResult = { value: number } | { message: string };

const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
const AMBIGUOUS_POINT_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

interface NumberInputOptions {
  /** The decimal separator of the device's keypad. */
  decimalSeparator: string;
  /** True for a quantity below 1,000, such as a percentage or a factor, in which any separator is decimal. */
  isSmallQuantity?: boolean;
}

export function parseNumberInput(input: string, options: NumberInputOptions): NumberParseResult {
  const text = input.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  if (/^[-−]/.test(text)) return { message: 'Enter a number without a minus sign.' };

  const groupSeparator = options.isSmallQuantity ? undefined : GROUPED_PATTERN.exec(text)?.[1];
  if (groupSeparator === undefined) {
    if (!UNGROUPED_PATTERN.test(text)) return { message: 'Enter a number, using digits only.' };
    return { value: Number(text.replace(',', '.')) };
  }
  if (options.decimalSeparator === '.' && AMBIGUOUS_POINT_PATTERN.test(text)) {
    const thousands = text.replace('.', '');
    return { message: `“${text}” could mean two things. Type ${thousands} or ${formatNumber(Number(text), 2)}.` };
  }
  return { value: Number(text.split(groupSeparator).join('').replace(',', '.')) };
}

/** Returns the initial text of a number input. parseNumberInput reads it back for maxDecimalCount up to 2. */
export function formatNumberInput(value: number | null, maxDecimalCount = 2): string {
  return value === null ? '' : formatNumber(value, maxDecimalCount);
}

function createParsingSchema(options: NumberInputOptions) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const result = parseNumberInput(text, options);
    if ('value' in result) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

/** A form schema from typed text to a number that satisfies rangeSchema. */
export function createNumberInputSchema(rangeSchema: z.ZodType<number, number>, options: NumberInputOptions) {
  return createParsingSchema(options).pipe(z.number('Enter a number.')).pipe(rangeSchema);
}

/** Like createNumberInputSchema, but empty text becomes null. */
export function createOptionalNumberInputSchema(rangeSchema: z.ZodType<number, number>, options: NumberInputOptions) {
  return createParsingSchema(options).pipe(rangeSchema.nullable());
}
