import { and, count, eq, isNotNull, notExists, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { matchTransactionFilter, type TransactionFilter } from './transaction-list';

export interface TransactionSummary {
  /** A split load counts once, however many of its parts match. */
  loadCount: number;
  cropWeights: { cropId: string | null; weightLb: number }[];
}

export async function summarizeTransactions(scope: FarmScope, filter: TransactionFilter): Promise<TransactionSummary> {
  const cropWeights = await scope.db
    .select({
      cropId: transactions.cropId,
      weightLb: sql<number>`sum(${transactions.weightLb})`,
      originalCount: sql<number>`sum(${transactions.parentTransactionId} IS NULL)`,
    })
    .from(transactions)
    .where(matchTransactionFilter(scope, filter))
    .groupBy(transactions.cropId);

  // Equals the count of distinct load ids, which would take several times as long to compute.
  const loadCount =
    sumBy(cropWeights, (row) => row.originalCount) + (await countLoadsMatchedOnlyByParts(scope, filter));
  return { loadCount, cropWeights };
}

async function countLoadsMatchedOnlyByParts(scope: FarmScope, filter: TransactionFilter): Promise<number> {
  const matchesFilter = matchTransactionFilter(scope, filter);
  const splitLoads = scope.db
    .selectDistinct({ loadId: transactions.parentTransactionId })
    .from(transactions)
    .where(and(isNotNull(transactions.parentTransactionId), matchesFilter))
    .as('split_loads');
  const matchingOriginal = scope.db
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(eq(transactions.id, splitLoads.loadId), matchesFilter));
  const [row] = await scope.db.select({ loadCount: count() }).from(splitLoads).where(notExists(matchingOriginal));
  return row?.loadCount ?? 0;
}
