import { z } from 'zod';

import { createTextSchema, idSchema } from '../entities/common';
import { clientTypeSchema } from '../plans';
import { accountSchema } from './account';

export const signInRequestSchema = z.object({
  idToken: z.string().min(1).max(4096),
  /** The id that Cart.recordingDeviceId holds. */
  deviceId: idSchema,
  /** Shown to the user's other devices as Account.backupDeviceName. */
  deviceName: createTextSchema(255),
  clientType: clientTypeSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

/** A phone sends refreshToken. The desktop site sends `{}`, and its HttpOnly cookie holds the token. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200).optional() });

export const refreshResponseSchema = z.object({
  /** Sent as `Authorization: Bearer <sessionToken>`. It expires after an hour. */
  sessionToken: z.string(),
  account: accountSchema,
});
export type RefreshResponse = z.infer<typeof refreshResponseSchema>;

export const signInResponseSchema = refreshResponseSchema.extend({
  /**
   * Valid for two years after its last use. It is never rotated, so a lost response cannot sign a device out.
   * Null for clientType `desktop`, which receives it as an HttpOnly cookie.
   */
  refreshToken: z.string().nullable(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
