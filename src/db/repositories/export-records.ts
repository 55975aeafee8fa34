import type { CsvTransaction } from '@cartload/domain/csv/transactions-csv';
import type { Transfer } from '@cartload/domain/entities/transfer';
import type { TimeRange } from '@cartload/domain/season';
import { and, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions, transfers } from '../schema';
import { matchLiveRecords } from './records';

const EXPORT_PAGE_SIZE = 1000;

const exportedColumns = omit(getTableColumns(transactions), [
  'farmId',
  'updatedAt',
  'deleted',
  'syncState',
  'calibrationFactor',
  'weightCurve',
  'partsWeightLb',
]);

/** Returns one page, oldest first. cursor is the last transaction of the previous page. */
export function listExportTransactionPage(
  scope: FarmScope,
  range: TimeRange,
  cursor?: CsvTransaction,
): Promise<CsvTransaction[]> {
  const { recordedAt, id } = transactions;
  const lowerBound = cursor
    ? sql`(${recordedAt}, ${id}) > (${cursor.recordedAt}, ${cursor.id})`
    : gte(recordedAt, range.from);
  return scope.db
    .select(exportedColumns)
    .from(transactions)
    .where(and(matchLiveRecords(scope, transactions), lowerBound, lt(recordedAt, range.to)))
    .orderBy(recordedAt, id)
    .limit(EXPORT_PAGE_SIZE);
}

/** Returns the transfers in range, oldest first. */
export function listExportTransfers(scope: FarmScope, range: TimeRange): Promise<Transfer[]> {
  return scope.db
    .select()
    .from(transfers)
    .where(and(matchLiveRecords(scope, transfers), gte(transfers.at, range.from), lt(transfers.at, range.to)))
    .orderBy(transfers.at, transfers.id);
}
