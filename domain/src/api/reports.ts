import { z } from 'zod';

import { timestampSchema } from '../entities/common';

/**
 * `GET` returns the farm's transactions as `text/csv`. The export key is passed as `?key=` or as a bearer token; a
 * session token is accepted too. Fails with `proRequired` on the free plan.
 */
export const TRANSACTIONS_CSV_PATH = '/reports/transactions.csv';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const transactionsCsvQuerySchema = z.object({
  key: z.string().trim().optional(),
  /** The zone of the Date and Time columns. */
  timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone, such as America/Chicago').default('UTC'),
});

/** createdAt is null when the farm has no key. */
export const exportKeyStatusSchema = z.object({ createdAt: timestampSchema.nullable() });

/** The server stores only the key's hash, so it is returned once. */
export const exportKeySchema = z.object({ key: z.string(), createdAt: timestampSchema });
export type ExportKey = z.infer<typeof exportKeySchema>;
