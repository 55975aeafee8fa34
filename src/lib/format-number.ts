import { convertFromLb, type WeightUnit } from '@cartload/domain/units';
import { memoize, round } from 'es-toolkit';

/** Shown in place of a figure that cannot be computed, such as bushels without a crop. */
export const NO_VALUE = '—';

const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en-US', { maximumFractionDigits }),
);

/** Intl.NumberFormat rounds a half to even on iOS, where 500.5 bu would be 500 and elsewhere 501. */
export function roundHalfAwayFromZero(value: number, decimalCount: number): number {
  return Math.sign(value) * round(Math.abs(value), decimalCount);
}

/** Formats value with thousands separators and at most maxDecimalCount decimals. */
export function formatNumber(value: number, maxDecimalCount = 0): string {
  const text = getNumberFormat(maxDecimalCount).format(roundHalfAwayFromZero(value, maxDecimalCount));
  return text === '-0' ? '0' : text;
}

/** Formats an amount that is already in unit. */
export function formatAmount(amount: number | null, unit: WeightUnit): string {
  return amount === null ? NO_VALUE : `${formatNumber(amount)} ${unit}`;
}

export function formatWeight(weightLb: number, unit: WeightUnit, testWeightLbPerBu: number | null = null): string {
  return formatAmount(convertFromLb(weightLb, unit, testWeightLbPerBu), unit);
}

export function formatMoisture(moisturePct: number): string {
  return `${moisturePct.toFixed(1)}%`;
}

/** For example "1 load" or "1,200 loads". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

export function formatFactor(calibrationFactor: number): string {
  return formatNumber(calibrationFactor, 4);
}
