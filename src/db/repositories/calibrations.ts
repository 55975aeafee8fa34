import type { CalibrationRecord } from '@cartload/domain/entities/cart';
import { orderBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { updateCartSettings } from './carts';
import { insertRecord, listRecords, type RecordValues } from './records';

export type CalibrationValues = Omit<RecordValues<'calibrationRecords'>, 'kind' | 'calibratedAt'>;
type ScaleCalibration = Omit<CalibrationValues, 'fieldId' | 'cropId'> & { cartId: string };

/** Latest first. */
export async function listCalibrations(scope: FarmScope): Promise<CalibrationRecord[]> {
  return orderBy(await listRecords(scope, 'calibrationRecords'), ['calibratedAt'], ['desc']);
}

export async function logCalibration(
  scope: FarmScope,
  kind: CalibrationRecord['kind'],
  values: CalibrationValues,
): Promise<void> {
  await insertRecord(scope, 'calibrationRecords', { ...values, kind, calibratedAt: new Date().toISOString() });
}

/** Gives the cart its new factor and logs it. Recorded loads do not change. */
export async function saveScaleCalibration(scope: FarmScope, calibration: ScaleCalibration): Promise<void> {
  await updateCartSettings(scope, calibration.cartId, { calibrationFactor: calibration.calibrationFactor });
  await logCalibration(scope, 'scale', { ...calibration, fieldId: null, cropId: null });
}
