import { z } from 'zod';

import { cartSettingsSchema } from '../entities/cart';
import { idSchema, timestampSchema } from '../entities/common';
import { moisturePctSchema } from '../moisture';

/** How often a recording device reports its cart, and how often the live grid is read. */
export const LIVE_INTERVAL_MS = 2000;

export const liveReadingSchema = z.object({
  /** The displayed weight; null while the scale is disconnected. */
  weightLb: z.number().nullable(),
  isUnloading: z.boolean(),
  moisturePct: moisturePctSchema.nullable(),
  fieldId: idSchema.nullable(),
  truckId: idSchema.nullable(),
});
export type LiveReading = z.infer<typeof liveReadingSchema>;

/** Only the settings that the owner changed, so that the others keep the operator's values. */
export const settingsChangeSchema = cartSettingsSchema
  .partial()
  .refine((settings) => Object.keys(settings).length > 0, 'Change at least one setting.');
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

/**
 * A remote change, repeated in every pull of the cart's recording device until that device acknowledges it.
 * The device applies settings between unloads and stores version in the same transaction, so that it applies a version
 * once. It then pushes the cart and calls acknowledgeCartSettings. A change made in the meantime is merged into
 * settings under a higher version, which the older acknowledgement leaves pending.
 */
export const pendingCartSettingsSchema = z.object({
  cartId: idSchema,
  version: z.int(),
  settings: settingsChangeSchema,
});
export type PendingCartSettings = z.infer<typeof pendingCartSettingsSchema>;

const liveCartSchema = liveReadingSchema.omit({ weightLb: true }).extend({
  id: idSchema,
  name: z.string(),
  lastWeightLb: z.number().nullable(),
  /** Server time of the last reading; null when the cart has never reported one. */
  lastSeenAt: timestampSchema.nullable(),
  /** The values in the cart's record. */
  settings: cartSettingsSchema,
  /** The remote change that the cart's device has not acknowledged yet. */
  pendingSettings: settingsChangeSchema.nullable(),
});
export type LiveCart = z.infer<typeof liveCartSchema>;

export const liveCartsResponseSchema = z.object({
  /** The age of a reading is serverTime minus lastSeenAt, which no device clock affects. */
  serverTime: timestampSchema,
  /** Every cart that is not deleted, sorted by name. */
  carts: z.array(liveCartSchema),
});
export type LiveCartsResponse = z.infer<typeof liveCartsResponseSchema>;
