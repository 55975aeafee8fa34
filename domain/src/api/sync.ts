// The merge rule for devices: a record from the server, pulled or returned as a winner, replaces the local one unless
// the local updatedAt is later. The server must win a tie, because it keeps updatedAt when it overrides a value: a
// farm's ownerUid, createdAt and deleted, a transaction's measuredWeightLb and calibrationFactor, and the deletion of
// a list item that is still referenced, which becomes archived.
import { z } from 'zod';

import { idSchema, timestampSchema } from '../entities/common';
import { ENTITY_NAMES, type RecordSet } from '../entities/registry';
import { accountSchema } from './account';
import { pendingCartSettingsSchema } from './carts';

/** The most records in one push or one page of a pull, over all entities. */
export const MAX_BATCH_RECORD_COUNT = 500;
/**
 * The most bytes of record JSON in one push or one page of a pull. Sent with `Content-Encoding: gzip`, such a batch
 * takes less than the 10 s timeout at 200 kbit/s.
 */
export const MAX_BATCH_BYTE_COUNT = 400_000;
/** A request body that is larger after decompression fails with `requestTooLarge`. */
export const MAX_BODY_BYTE_COUNT = 2_000_000;

const entityNameSchema = z.enum(ENTITY_NAMES);

/** Records grouped by entity. An entity without records may be absent. */
export type RecordBatch = Partial<RecordSet>;

/** The server validated these records when it stored them, so they are not validated again. */
const storedRecordsSchema = z.custom<RecordBatch>((value) => typeof value === 'object' && value !== null);

export const pushRequestSchema = z.object({
  /** The farm that the device read the records from. It only detects `farmMismatch`; the session selects the farm. */
  farmId: idSchema,
  /**
   * Each record is validated on its own against ENTITY_SCHEMAS, and unknown properties are ignored. Send a list item's
   * tombstone with or after the pending transactions and transfers, or their stored versions may still reference it.
   */
  records: z
    .partialRecord(entityNameSchema, z.array(z.unknown()))
    .refine(
      (records) => Object.values(records).flat().length <= MAX_BATCH_RECORD_COUNT,
      `records must hold at most ${MAX_BATCH_RECORD_COUNT} records`,
    ),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectionSchema = z.object({
  entityName: entityNameSchema,
  id: z.string(),
  /** `invalid` needs an edit of the record. `accessEnded` can be sent again when Account.device.access changes. */
  reason: z.enum(['invalid', 'accessEnded']),
  /** Names the property and the rule. */
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushResponseSchema = z.object({
  /** Every pushed record that is not listed here is acknowledged. */
  rejections: z.array(rejectionSchema),
  /**
   * The stored version of each acknowledged record that differs from the pushed one. Winners that would make the
   * response too large for a slow link are left to the next pull.
   */
  winners: storedRecordsSchema,
  /**
   * A device whose pull cursor equals `from` may set it to `to`, and so skip downloading what it has just pushed.
   * Null when the device needs that download.
   */
  cursorAdvance: z.object({ from: timestampSchema, to: timestampSchema }).nullable(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** since is the cursor of the previous page. Without it the pull starts at the farm's first record. */
export const pullQuerySchema = z.object({ since: timestampSchema.optional() });

export const pullResponseSchema = z.object({
  /** Read this first: discard the page when farmId or syncEpoch is not the one that `since` belongs to. */
  account: accountSchema,
  /** Tombstones and the device's own pushes are included. */
  records: storedRecordsSchema,
  /** The next request's `since`. It does not advance while the device has no access. */
  cursor: timestampSchema,
  hasMore: z.boolean(),
  /** The farm's record count, for a progress bar. Null unless the request had no `since`. */
  totalRecordCount: z.int().nullable(),
  /** Remote changes to the carts that this device records for. */
  pendingCartSettings: z.array(pendingCartSettingsSchema),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
