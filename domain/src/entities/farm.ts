import { z } from 'zod';

import { idSchema, nameSchema, OLDEST_TIMESTAMP, syncedRecordSchema, timestampSchema } from './common';

export const farmSchema = syncedRecordSchema.extend({
  name: nameSchema,
  /** Null for a farm that exists only on a device without an account. */
  ownerUid: idSchema.nullable(),
  createdAt: timestampSchema,
  /** 1 is January. */
  seasonStartMonth: z.int().min(1).max(12),
});
export type Farm = z.infer<typeof farmSchema>;

export function createDefaultFarm(farmId: string, ownerUid: string | null): Farm {
  return {
    id: farmId,
    farmId,
    updatedAt: OLDEST_TIMESTAMP,
    deleted: false,
    name: 'My farm',
    ownerUid,
    createdAt: new Date().toISOString(),
    seasonStartMonth: 4,
  };
}
