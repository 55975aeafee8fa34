import { formatWeight } from '@/lib/format-number';
import { getReadingUnit, type IndicatorReading } from '@/scale/scale-diagnostics';

import { INDICATOR_FAULT_LABELS } from './scale-messages';

/** Formats reading in the indicator's own unit, so that the user can compare it with the indicator's display. */
export function formatReading(reading: IndicatorReading): string {
  if (reading.type === 'fault') return INDICATOR_FAULT_LABELS[reading.fault];
  return formatWeight(reading.rawLb, getReadingUnit(reading));
}
