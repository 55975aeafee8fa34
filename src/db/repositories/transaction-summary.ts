import { and, count, eq, isNotNull, notExists, sql } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { matchTransactionFilter, type TransactionFilter } from './transaction-list';

export interface TransactionSummary {
  /** A split load counts once, however many of its parts match. */
  loadCount: number;
  cropWeights: { cropId: string | null; weightLb: number }[];
}

export async function summarizeTransactions(scope: FarmScope, filter: TransactionFilter): Promise<TransactionSummary> {
  const { cropId, weightLb, parentTransactionId } = transactions;
  const matchesFilter = matchTransactionFilter(scope, filter);
  // Two scans, with one sum per crop in the second, take half as long as GROUP BY, which would sort every load.
  const crops = await scope.db.selectDistinct({ cropId }).from(transactions).where(matchesFilter);
  const sums = crops.map((crop) => sql`sum(${weightLb}) FILTER (WHERE ${cropId} IS ${crop.cropId})`);
  const [totals] = await scope.db.values<[number, ...number[]]>(sql`
    SELECT ${sql.join([sql`count(*) - count(${parentTransactionId})`, ...sums], sql`, `)}
    FROM ${transactions} WHERE ${matchesFilter}`);
  const [originalCount, ...weightsLb] = totals!;

  return {
    // Equals the count of distinct load ids, which would take several times as long to compute.
    loadCount: originalCount + (await countLoadsMatchedOnlyByParts(scope, filter)),
    cropWeights: crops.map((crop, index) => ({ ...crop, weightLb: weightsLb[index]! })),
  };
}

async function countLoadsMatchedOnlyByParts(scope: FarmScope, filter: TransactionFilter): Promise<number> {
  const matchesFilter = matchTransactionFilter(scope, filter);
  const splitLoads = scope.db
    .selectDistinct({ loadId: sql<string>`${transactions.parentTransactionId}`.as('load_id') })
    .from(sql`${transactions} INDEXED BY transactions_by_parent`)
    .where(and(isNotNull(transactions.parentTransactionId), matchesFilter))
    .as('split_loads');
  const matchingOriginal = scope.db
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(eq(transactions.id, splitLoads.loadId), matchesFilter));
  const [row] = await scope.db.select({ loadCount: count() }).from(splitLoads).where(notExists(matchingOriginal));
  return row?.loadCount ?? 0;
}
