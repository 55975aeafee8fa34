import type { Transaction } from '@cartload/domain/entities/transaction';
import { getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { matchTransactionFilter, type TransactionFilter } from './transaction-list';

const REPORTED_KEYS = [
  'id',
  'parentTransactionId',
  'kind',
  'isEstimated',
  'cartId',
  'loadNumber',
  'recordedAt',
  'weightLb',
  'moisturePct',
  'fieldId',
  'cropId',
  'destinationId',
] as const;

/** A record, with figures of its whole load that include the parts outside the filter. */
export interface ReportRecord extends Pick<Transaction, (typeof REPORTED_KEYS)[number]> {
  /** The sum of the load's original and parts. */
  loadWeightLb: number;
  /** The measuredWeightLb of the load's original. */
  scaleWeightLb: number | null;
}

const LOAD_ID = sql`coalesce(transactions.parent_transaction_id, transactions.id)`;
const IS_LIVE = sql`other.farm_id = transactions.farm_id AND NOT other.deleted`;
const FROM_ORIGINAL = sql`FROM transactions AS other WHERE other.id = ${LOAD_ID} AND ${IS_LIVE}`;
// Without INDEXED BY, SQLite scans the covering time index once for every record.
const FROM_PARTS = sql`
  FROM transactions AS other INDEXED BY transactions_by_parent
  WHERE other.parent_transaction_id = ${LOAD_ID} AND ${IS_LIVE}`;

/** Returns the records that match filter, oldest first. */
export function listReportRecords(scope: FarmScope, filter: TransactionFilter): Promise<ReportRecord[]> {
  return scope.db
    .select({
      ...pick(getTableColumns(transactions), REPORTED_KEYS),
      loadWeightLb: sql<number>`(SELECT total(weight_lb) ${FROM_ORIGINAL}) + (SELECT total(weight_lb) ${FROM_PARTS})`,
      scaleWeightLb: sql<number | null>`(SELECT measured_weight_lb ${FROM_ORIGINAL})`,
    })
    .from(transactions)
    .where(matchTransactionFilter(scope, filter))
    .orderBy(transactions.recordedAt, transactions.parentTransactionId, transactions.id);
}
