import { z } from 'zod';

import { idSchema, MAX_INVENTORY_LB, noteSchema, syncedRecordSchema, timestampSchema } from './common';

export const transferSchema = syncedRecordSchema
  .extend({
    /** Null for an opening balance or purchased grain. */
    fromDestinationId: idSchema.nullable(),
    /** Null for grain that was sold or left the farm. */
    toDestinationId: idSchema.nullable(),
    amountLb: z.number().positive().max(MAX_INVENTORY_LB),
    cropId: idSchema.nullable(),
    at: timestampSchema,
    note: noteSchema,
  })
  .refine((transfer) => transfer.fromDestinationId !== transfer.toDestinationId, {
    path: ['toDestinationId'],
    message: 'Choose a different destination than the source.',
  });
export type Transfer = z.infer<typeof transferSchema>;
