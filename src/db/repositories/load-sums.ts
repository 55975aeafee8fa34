import { LIST_ID_KEYS, type ListName } from '@cartload/domain/entities/lists';
import type { TimeRange } from '@cartload/domain/season';
import { sql } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';

interface LoadAttributes {
  /** The id in the list that the query groups by, or null for unassigned records. */
  itemId: string | null;
  cropId: string | null;
  moisturePct: number | null;
}

/**
 * Records of one item and crop whose moisture is all missing, all above or all at most the crop's standard. Dry weight
 * is linear in moisture within each of these classes, so the weighted average in moisturePct gives it exactly.
 */
export interface LoadSum extends LoadAttributes {
  weightLb: number;
  recordCount: number;
}

/** The original record or a part of a split load. All records of one load have the same loadId. */
export interface SplitRecord extends LoadAttributes {
  loadId: string;
}

type AttributeColumns = [itemId: string | null, cropId: string | null, moisturePct: number | null];

function getItemColumn(listName: ListName) {
  return sql.identifier(snakeCase(LIST_ID_KEYS[listName]));
}

function matchRange(scope: FarmScope, range: TimeRange) {
  return sql`farm_id = ${scope.farmId} AND deleted = 0 AND recorded_at >= ${range.from} AND recorded_at < ${range.to}`;
}

export async function listLoadSums(scope: FarmScope, listName: ListName, range: TimeRange): Promise<LoadSum[]> {
  // Crops need no index of their own, because each list's index is also ordered by crop.
  const indexColumnName = snakeCase(LIST_ID_KEYS[listName === 'crops' ? 'trucks' : listName]);
  // The subquery groups in index order, so only its result is sorted for the outer GROUP BY.
  const rows = await scope.db.values<[...AttributeColumns, number, number]>(sql`
    SELECT item_id, crop_id, sum(weight_lb * moisture_pct) / sum(weight_lb), sum(weight_lb), sum(record_count)
    FROM (
      SELECT ${getItemColumn(listName)} AS item_id, crop_id, moisture_pct,
        sum(weight_lb) AS weight_lb, count(*) AS record_count
      FROM transactions INDEXED BY ${sql.identifier(`transactions_by_${indexColumnName}`)}
      WHERE ${matchRange(scope, range)}
      GROUP BY ${sql.identifier(indexColumnName)}, crop_id, moisture_pct
    )
    LEFT JOIN crops ON crops.farm_id = ${scope.farmId} AND crops.id = crop_id
    GROUP BY item_id, crop_id, moisture_pct > crops.standard_moisture_pct`);

  return rows.map(([itemId, cropId, moisturePct, weightLb, recordCount]) => ({
    itemId,
    cropId,
    moisturePct,
    weightLb,
    recordCount,
  }));
}

export async function listSplitRecords(scope: FarmScope, listName: ListName, range: TimeRange): Promise<SplitRecord[]> {
  const attributes = sql`${getItemColumn(listName)}, crop_id, moisture_pct`;
  // INDEXED BY and CROSS JOIN fix the query plan, so that it reads the few split records and scans no others.
  const rows = await scope.db.values<[...AttributeColumns, string]>(sql`
    SELECT ${attributes}, parent_transaction_id
    FROM transactions INDEXED BY transactions_by_parent
    WHERE parent_transaction_id IS NOT NULL AND ${matchRange(scope, range)}
    UNION ALL
    SELECT ${attributes}, id
    FROM (
      SELECT DISTINCT parent_transaction_id AS load_id FROM transactions
      WHERE farm_id = ${scope.farmId} AND parent_transaction_id IS NOT NULL
    )
    CROSS JOIN transactions ON id = load_id
    WHERE ${matchRange(scope, range)}`);

  return rows.map(([itemId, cropId, moisturePct, loadId]) => ({ itemId, cropId, moisturePct, loadId }));
}
