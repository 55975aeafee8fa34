import type { SettingsChange } from '@cartload/domain/api/carts';
import type { MassUnit } from '@cartload/domain/units';

import { formatFactor, formatWeight } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

const MODE_DESCRIPTIONS = { auto: 'Auto recording', manual: 'Manual recording' };

/** For example "Manual recording · Threshold 800 lb". */
export function describeSettings({ unloadMode, thresholdLb, calibrationFactor }: SettingsChange, unit: MassUnit) {
  return joinCaption(
    unloadMode && MODE_DESCRIPTIONS[unloadMode],
    thresholdLb !== undefined && `Threshold ${formatWeight(thresholdLb, unit)}`,
    calibrationFactor !== undefined && `Calibration factor ${formatFactor(calibrationFactor)}`,
  );
}
