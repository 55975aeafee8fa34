// A GPS fix arrives up to 10 s after its load is saved, when another device may already have edited that load.
import type { Transaction } from '@cartload/domain/entities/transaction';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { amendRecord, findRecord } from './records';

type LoadPosition = Pick<Transaction, 'id' | 'lat' | 'lon'>;

/** When a concurrent edit wins the conflict, the server adds the position to it. */
export async function savePosition(scope: FarmScope, { id, lat, lon }: LoadPosition): Promise<void> {
  const stored = await findRecord(scope, 'transactions', id);
  if (stored && stored.lat === null) await amendRecord(scope, 'transactions', stored, { lat, lon });
}

/** Returns the positions that are not pushed yet, and that storing serverTransactions could erase. */
export async function listUnpushedPositions(
  scope: FarmScope,
  serverTransactions: Transaction[],
): Promise<LoadPosition[]> {
  const ids = serverTransactions.filter(({ lat }) => lat === null).map(({ id }) => id);
  if (ids.length === 0) return [];
  const { farmId, id, lat, lon, syncState } = transactions;
  return scope.db
    .select({ id, lat, lon })
    .from(transactions)
    .where(and(eq(farmId, scope.farmId), inArray(id, ids), eq(syncState, 'pending'), isNotNull(lat)));
}
