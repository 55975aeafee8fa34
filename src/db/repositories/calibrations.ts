import type { CalibrationRecord, CartSettings } from '@cartload/domain/entities/cart';
import { orderBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { updateCartSettings } from './carts';
import { getRecord, insertRecord, listRecords, type RecordValues } from './records';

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

/** Applies the settings that the team owner sent, and logs their factor if it is new. */
export async function saveRemoteSettings(
  scope: FarmScope,
  cartId: string,
  settings: Partial<CartSettings>,
): Promise<void> {
  const previousCart = await getRecord(scope, 'carts', cartId);
  const { calibrationFactor } = await updateCartSettings(scope, cartId, settings);
  if (calibrationFactor === previousCart.calibrationFactor) return;
  const emptyValues = { fieldId: null, cropId: null, cartWeightLb: 0, referenceWeightLb: 0 };
  await logCalibration(scope, 'remote', { ...emptyValues, cartId, calibrationFactor });
}
