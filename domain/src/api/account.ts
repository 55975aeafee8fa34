import { z } from 'zod';

import { idSchema } from '../entities/common';
import { entitlementSchema } from '../plans';

/** The response of GET /me: the signed-in user, the farm and its plan. */
export const accountSchema = z.object({
  uid: idSchema,
  displayName: z.string(),
  email: z.string(),
  farmId: idSchema,
  role: z.enum(['owner', 'member']),
  entitlement: entitlementSchema,
});
export type Account = z.infer<typeof accountSchema>;
