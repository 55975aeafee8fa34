import type { FarmScope } from '@/db/farm-scope';
import { logCalibration, type CalibrationValues } from '@/db/repositories/calibrations';
import { defineDeviceValue } from '@/db/repositories/device-state';

import type { ReadingPair } from './readings';

/** The first reading is the temporary zero. It is stored, because the app may close while the test load is cut. */
export const storedMonitorReadings = defineDeviceValue<ReadingPair>('monitorCheckReadings');

export async function saveMonitorCheck(scope: FarmScope, values: CalibrationValues): Promise<void> {
  await logCalibration(scope, 'yieldMonitor', values);
  await storedMonitorReadings.set(scope, null);
}
