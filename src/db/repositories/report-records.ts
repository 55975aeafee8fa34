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
const LIVE_RECORDS = sql`transactions AS other WHERE other.farm_id = transactions.farm_id AND NOT other.deleted`;

/** Returns the records that match filter, oldest first. */
export function listReportRecords(scope: FarmScope, filter: TransactionFilter): Promise<ReportRecord[]> {
  return scope.db
    .select({
      ...pick(getTableColumns(transactions), REPORTED_KEYS),
      loadWeightLb: sql<number>`
        (SELECT total(other.weight_lb) FROM ${LIVE_RECORDS} AND other.id = ${LOAD_ID}) +
        (SELECT total(other.weight_lb) FROM ${LIVE_RECORDS} AND other.parent_transaction_id = ${LOAD_ID})`,
      scaleWeightLb: sql<
        number | null
      >`(SELECT other.measured_weight_lb FROM ${LIVE_RECORDS} AND other.id = ${LOAD_ID})`,
    })
    .from(transactions)
    .where(matchTransactionFilter(scope, filter))
    .orderBy(transactions.recordedAt, transactions.parentTransactionId, transactions.id);
}
