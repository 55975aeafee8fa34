// A form holds a weight as `string | null`, where null means that the user has not typed. The input shows
// `text ?? formatWeightInput(storedWeightLb, unit, testWeightLbPerBu)`, so a change of unit or crop converts what is
// shown and leaves the stored pounds as they are.
import { convertFromLb, convertToLb, type WeightUnit } from '@cartload/domain/units';
import { z } from 'zod';

import { formatAmount } from './format-number';
import { formatNumberInput, parseNumberInput } from './number-input';

const DECIMAL_COUNTS: Record<WeightUnit, number> = { lb: 0, kg: 0, bu: 2 };
/** What deleting or adding one digit makes of a shown weight: "28,000" becomes "28,00" or "28,0000". */
const BROKEN_GROUP_PATTERN = /,(\d{1,2}|\d{4,})\s*$/;

interface WeightInputOptions {
  unit: WeightUnit;
  /** Of the crop that is selected in the form, or null without a crop. */
  testWeightLbPerBu: number | null;
  /** Null for a new record. */
  storedWeightLb: number | null;
  maxWeightLb: number;
  decimalSeparator: string;
}

/** Returns preferredUnit, or pounds for bushels without a crop. */
export function getWeightInputUnit(preferredUnit: WeightUnit, testWeightLbPerBu: number | null): WeightUnit {
  return preferredUnit === 'bu' && testWeightLbPerBu === null ? 'lb' : preferredUnit;
}

/** Returns empty text for a null weightLb, and for bushels without a crop. */
export function formatWeightInput(weightLb: number | null, unit: WeightUnit, testWeightLbPerBu: number | null): string {
  const amount = weightLb === null ? null : convertFromLb(weightLb, unit, testWeightLbPerBu);
  return formatNumberInput(amount, DECIMAL_COUNTS[unit]);
}

function parseWeightInput(
  text: string | null,
  options: WeightInputOptions,
): { weightLb: number } | { message: string } {
  const { unit, testWeightLbPerBu, storedWeightLb, maxWeightLb } = options;
  if (text === null && storedWeightLb !== null) return { weightLb: storedWeightLb };
  if (text === null || text.trim() === '') return { message: 'Enter a weight.' };

  const amount = parseNumberInput(text, options);
  if ('message' in amount) return amount;
  if (options.decimalSeparator !== ',' && BROKEN_GROUP_PATTERN.test(text)) {
    return { message: 'Check the digits after the comma, or leave the comma out.' };
  }
  if (amount.value === 0) return { message: 'Enter a weight greater than 0.' };

  const lbPerUnit = convertToLb(1, unit, testWeightLbPerBu);
  if (lbPerUnit === null) return { message: 'Set a crop to enter bushels.' };

  // Typing the rounded figure that the input showed is not a change.
  const isStoredAmount = formatNumberInput(amount.value) === formatWeightInput(storedWeightLb, unit, testWeightLbPerBu);
  if (storedWeightLb !== null && isStoredAmount) return { weightLb: storedWeightLb };

  const weightLb = amount.value * lbPerUnit;
  if (weightLb <= maxWeightLb) return { weightLb };
  return { message: `Enter at most ${formatAmount(Math.floor(maxWeightLb / lbPerUnit), unit)}.` };
}

/** A form schema from typed text, or null for an untouched input, to pounds. */
export function createWeightInputSchema(options: WeightInputOptions) {
  return z
    .string()
    .nullable()
    .transform((text, context) => {
      const result = parseWeightInput(text, options);
      if ('weightLb' in result) return result.weightLb;
      context.addIssue(result.message);
      return z.NEVER;
    });
}
