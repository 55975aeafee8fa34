import { z } from 'zod';

import { timestampSchema } from '../entities/common';

/**
 * `GET` returns the farm's transactions as `text/csv`. The export key is passed as `?key=` or as a bearer token; a
 * session token is accepted too. Fails with `proRequired` on the free plan.
 */
export const TRANSACTIONS_CSV_PATH = '/reports/transactions.csv';

/** createdAt is null when the farm has no key. */
export const exportKeyStatusSchema = z.object({ createdAt: timestampSchema.nullable() });

/** The server stores only the key's hash, so it is returned once. */
export const exportKeySchema = z.object({ key: z.string(), createdAt: timestampSchema });
export type ExportKey = z.infer<typeof exportKeySchema>;
