import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  MAX_INVENTORY_LB,
  nameSchema,
  syncedRecordSchema,
  timestampSchema,
} from './common';

const MIN_CALIBRATION_FACTOR = 0.5;
const MAX_CALIBRATION_FACTOR = 2;

const FACTOR_MESSAGE = 'Enter a factor from 0.5 to 2.0.';
const THRESHOLD_MESSAGE = 'Enter a weight from 100 to 50,000 lb (46 to 22,679 kg).';

export const calibrationFactorSchema = z
  .number()
  .min(MIN_CALIBRATION_FACTOR, FACTOR_MESSAGE)
  .max(MAX_CALIBRATION_FACTOR, FACTOR_MESSAGE);

/** The settings that the operator, or the team owner remotely, can change. */
export const cartSettingsSchema = z.object({
  calibrationFactor: calibrationFactorSchema,
  unloadMode: z.enum(['auto', 'manual']),
  thresholdLb: z.number().min(100, THRESHOLD_MESSAGE).max(50_000, THRESHOLD_MESSAGE),
});
export type CartSettings = z.infer<typeof cartSettingsSchema>;
export type UnloadMode = CartSettings['unloadMode'];

export const DEFAULT_CART_SETTINGS: CartSettings = { calibrationFactor: 1, unloadMode: 'auto', thresholdLb: 500 };

export const cartSchema = syncedRecordSchema.extend({
  ...cartSettingsSchema.shape,
  name: nameSchema,
  /** Bluetooth id of the scale; valid only on the device recordingDeviceId. */
  scaleDeviceId: createTextSchema(100),
  /** Advertised name of the scale, which is the same on every device. */
  scaleName: createTextSchema(100),
  tareOffsetLb: z.number(),
  recordingDeviceId: idSchema.nullable(),
  /** Orders the changes of recordingDeviceId: the time of the last takeover, plus 1 ms after a release. */
  takenOverAt: timestampSchema.nullable(),
  /** When calibrationFactor was last set; null for the default. */
  calibratedAt: timestampSchema.nullable(),
});
export type Cart = z.infer<typeof cartSchema>;

export const calibrationRecordSchema = syncedRecordSchema
  .extend({
    /** `remote` is a factor that the team owner sent. Nothing was weighed for it, so both of its weights are 0. */
    kind: z.enum(['scale', 'remote', 'yieldMonitor']),
    calibratedAt: timestampSchema,
    /** Null for a yield monitor check on a watching device that does not know the cart. */
    cartId: idSchema.nullable(),
    fieldId: idSchema.nullable(),
    cropId: idSchema.nullable(),
    cartWeightLb: z.number().nonnegative().max(MAX_INVENTORY_LB),
    referenceWeightLb: z.number().nonnegative().max(MAX_INVENTORY_LB),
    calibrationFactor: calibrationFactorSchema,
  })
  .refine(
    ({ kind, cartWeightLb, referenceWeightLb }) => kind === 'remote' || (cartWeightLb > 0 && referenceWeightLb > 0),
    'cartWeightLb and referenceWeightLb must be positive unless kind is remote',
  );
export type CalibrationRecord = z.infer<typeof calibrationRecordSchema>;
