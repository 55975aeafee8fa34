import { range } from 'es-toolkit';

import { formatNumber } from '@/lib/format-number';

const MAX_STEP_COUNT = 4;

/** Returns round whole numbers at equal steps, from 0 to the first that is at least maxValue. */
export function listAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(maxValue / MAX_STEP_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((candidate) => candidate >= minStep)!;
  const stepCount = Math.max(Math.ceil(maxValue / step), 1);
  return range(stepCount + 1).map((index) => index * step);
}

/** For example "500", "20k" or "1.5M". Hermes on iOS lacks the compact notation of Intl. */
export function formatAxisTick(value: number): string {
  if (value >= 1_000_000) return `${formatNumber(value / 1_000_000, 1)}M`;
  return value >= 1000 ? `${formatNumber(value / 1000, 1)}k` : formatNumber(value);
}
