import { LIST_ID_KEYS, type Selection } from '@cartload/domain/entities/lists';
import type { Transaction } from '@cartload/domain/entities/transaction';
import type { TimeRange } from '@cartload/domain/season';
import { and, desc, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { matchLiveRecords } from './records';

export const TRANSACTION_PAGE_SIZE = 100;

/** An omitted id matches every transaction, and null matches the unassigned ones. */
export interface TransactionFilter extends Partial<Selection> {
  range: TimeRange;
}

export const LISTED_KEYS = [
  'id',
  'recordedAt',
  'updatedAt',
  'weightLb',
  'isEstimated',
  'fieldId',
  'truckId',
  'destinationId',
  'cropId',
] as const;
const listedColumns = pick(getTableColumns(transactions), LISTED_KEYS);

export type ListedTransaction = Pick<Transaction, (typeof LISTED_KEYS)[number]>;

/** SQLite seeks on one upper bound only, so a page passes its cursor as upperBound in place of the range's end. */
export function matchTransactionFilter(
  scope: FarmScope,
  filter: TransactionFilter,
  upperBound: SQL = lt(transactions.recordedAt, filter.range.to),
): SQL | undefined {
  const idConditions = Object.values(LIST_ID_KEYS)
    .filter((key) => filter[key] !== undefined)
    .map((key) => sql`${transactions[key]} IS ${filter[key]}`);
  return and(
    matchLiveRecords(scope, transactions),
    gte(transactions.recordedAt, filter.range.from),
    upperBound,
    ...idConditions,
  );
}

/** Returns one page, latest first. cursor is the last transaction of the previous page. */
export function listTransactionPage(
  scope: FarmScope,
  filter: TransactionFilter,
  cursor?: ListedTransaction,
): Promise<ListedTransaction[]> {
  const { recordedAt, id } = transactions;
  const isBeforeCursor = cursor && sql`(${recordedAt}, ${id}) < (${cursor.recordedAt}, ${cursor.id})`;
  return scope.db
    .select(listedColumns)
    .from(transactions)
    .where(matchTransactionFilter(scope, filter, isBeforeCursor))
    .orderBy(desc(recordedAt), desc(id))
    .limit(TRANSACTION_PAGE_SIZE);
}

export async function listTransactionIds(scope: FarmScope, filter: TransactionFilter): Promise<string[]> {
  const rows = await scope.db
    .select({ id: transactions.id })
    .from(transactions)
    .where(matchTransactionFilter(scope, filter));
  return rows.map((row) => row.id);
}

/** Returns one page of the transactions that can be restored, latest deletion first. */
export function listDeletedTransactionPage(scope: FarmScope, cursor?: ListedTransaction): Promise<ListedTransaction[]> {
  const { farmId, deleted, updatedAt, id, parentTransactionId } = transactions;
  const isBeforeCursor = cursor && sql`(${updatedAt}, ${id}) < (${cursor.updatedAt}, ${cursor.id})`;
  const isNotMergedPart = sql`${parentTransactionId} IS NOT ${id}`;
  return scope.db
    .select(listedColumns)
    .from(transactions)
    .where(and(eq(farmId, scope.farmId), eq(deleted, true), isNotMergedPart, isBeforeCursor))
    .orderBy(desc(updatedAt), desc(id))
    .limit(TRANSACTION_PAGE_SIZE);
}
