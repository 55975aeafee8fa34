import { round } from 'es-toolkit';

import { formatNumber } from '../format-number';

export const MONITOR_TOLERANCE_PCT = 3;
const DECIMAL_COUNT = 2;

/** Rounded as it is displayed, so that a verdict never contradicts the figure beside it. */
export function calculateDifferencePct(value: number, baseValue: number): number {
  return round(((value - baseValue) / baseValue) * 100, DECIMAL_COUNT);
}

export function isMonitorWithinTolerance(errorPct: number): boolean {
  return Math.abs(errorPct) <= MONITOR_TOLERANCE_PCT;
}

/** For example "+2.5%", "−4%" or "0%". */
export function formatDifference(differencePct: number): string {
  if (differencePct === 0) return '0%';
  return `${differencePct > 0 ? '+' : '−'}${formatNumber(Math.abs(differencePct), DECIMAL_COUNT)}%`;
}
