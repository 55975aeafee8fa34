import type { TimeRange } from '@cartload/domain/season';
import { sql } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';

/** Every UTC offset is a multiple of 15 minutes, so an interval lies within one local hour in any time zone. */
const INTERVAL_SECONDS = sql.raw('900');

/** True for one record of each load: its original, or its first part while a sync has left it without an original. */
const IS_COUNTED_RECORD = sql`
  CASE WHEN parent_transaction_id IS NULL THEN 1 ELSE NOT EXISTS (
    SELECT 1 FROM transactions
    WHERE farm_id = record.farm_id AND id = record.parent_transaction_id AND NOT deleted
    UNION ALL
    SELECT 1 FROM transactions INDEXED BY transactions_by_parent
    WHERE farm_id = record.farm_id AND parent_transaction_id = record.parent_transaction_id AND NOT deleted
      AND rowid < record.rowid
  ) END`;

/** The records of one crop within one 15-minute interval. */
export interface IntervalSum {
  startMs: number;
  cropId: string | null;
  weightLb: number;
  /** A split load counts in one sum only. */
  loadCount: number;
}

/** Returns the sums of the intervals that have a record, oldest first. */
export async function listIntervalSums(scope: FarmScope, range: TimeRange): Promise<IntervalSum[]> {
  const rows = await scope.db.values<[number, string | null, number, number]>(sql`
    SELECT unixepoch(recorded_at) / ${INTERVAL_SECONDS} * ${INTERVAL_SECONDS} AS start_seconds, crop_id,
      sum(weight_lb), sum(${IS_COUNTED_RECORD})
    FROM transactions AS record INDEXED BY transactions_by_time
    WHERE farm_id = ${scope.farmId} AND deleted = 0 AND recorded_at >= ${range.from} AND recorded_at < ${range.to}
    GROUP BY start_seconds, crop_id
    ORDER BY start_seconds, crop_id`);

  return rows.map(([startSeconds, cropId, weightLb, loadCount]) => ({
    startMs: startSeconds * 1000,
    cropId,
    weightLb,
    loadCount,
  }));
}
