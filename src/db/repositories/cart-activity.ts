// The Cart screen's figures. A null cartId, for a device without a cart, covers the whole farm.
import type { TimeRange } from '@cartload/domain/season';
import { and, countDistinct, desc, eq, sql, type SQL } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { matchLiveRecords, type StoredRecord } from './records';
import { matchTransactionFilter } from './transaction-list';
import type { TransactionSummary } from './transaction-summary';

const LAST_UNLOAD_COUNT = 5;

function matchCart(cartId: string | null): SQL | undefined {
  return cartId === null ? undefined : eq(transactions.cartId, cartId);
}

/** Returns the last five unloads, latest first. */
export async function listLastUnloads(
  scope: FarmScope,
  cartId: string | null,
): Promise<StoredRecord<'transactions'>[]> {
  const unloads = await scope.db
    .select()
    .from(transactions)
    .where(and(matchLiveRecords(scope, transactions), matchCart(cartId), eq(transactions.kind, 'unload')))
    // A cart's loads are indexed by loadNumber only.
    .orderBy(desc(cartId === null ? transactions.recordedAt : transactions.loadNumber))
    .limit(LAST_UNLOAD_COUNT);
  return orderBy(unloads, ['recordedAt'], ['desc']);
}

export async function summarizeCartLoads(
  scope: FarmScope,
  cartId: string | null,
  range: TimeRange,
): Promise<TransactionSummary> {
  const { id, parentTransactionId, cropId, weightLb } = transactions;
  const isInSummary = and(matchTransactionFilter(scope, { range }), matchCart(cartId));
  const [counts] = await scope.db
    .select({ loadCount: countDistinct(sql`coalesce(${parentTransactionId}, ${id})`) })
    .from(transactions)
    .where(isInSummary);
  const cropWeights = await scope.db.select({ cropId, weightLb }).from(transactions).where(isInSummary);
  return { loadCount: counts?.loadCount ?? 0, cropWeights };
}
