import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 1000;
/** Upper bound of one load; the largest grain carts hold about 150,000 lb. */
export const MAX_LOAD_WEIGHT_LB = 500_000;
/** Upper bound of a transfer, a storage capacity or a contract quantity. */
export const MAX_INVENTORY_LB = 2_000_000_000;
/** Loses every conflict, so a record created with it never overwrites an edit. */
export const OLDEST_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export const idSchema = z.string().regex(/^[\w-]{1,80}$/);
/** UTC with exactly three decimals, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** Free text of at most maxLength characters. PostgreSQL cannot store U+0000. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .refine((text) => !text.includes('\0'), 'Remove the invisible control character from this text.');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const syncedRecordSchema = z.object({
  id: idSchema,
  farmId: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** Returns the current time, or previousTimestamp plus 1 ms when the clock has not passed it. */
export function getNextTimestamp(previousTimestamp: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previousTimestamp) + 1)).toISOString();
}

export function shiftTimestamp(timestamp: string, offsetMs: number): string {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}
