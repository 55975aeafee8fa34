// The desktop table sorts once into a list of row ids, and then reads only the page in view. OFFSET would repeat the
// sort for every page, and a cursor could not follow a dragged scroll bar.
import { LIST_ID_KEYS, LIST_NAMES, type ListName } from '@cartload/domain/entities/lists';
import type { Transaction } from '@cartload/domain/entities/transaction';
import { compareByName } from '@cartload/domain/name-order';
import { and, count, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { crops, ENTITY_TABLES, transactions } from '../schema';
import { matchLiveRecords } from './records';
import { LISTED_KEYS, matchTransactionFilter, type TransactionFilter } from './transaction-list';

export const SORT_COLUMNS = ['time', 'load', ...LIST_NAMES, 'moisture', 'weight'] as const;
export type SortColumn = (typeof SORT_COLUMNS)[number];

export interface TableSort {
  /** `bushels` is the weight column in that unit, where the order also depends on each crop's test weight. */
  column: SortColumn | 'bushels';
  direction: 'asc' | 'desc';
}

const ROW_KEYS = [...LISTED_KEYS, 'loadNumber', 'moisturePct', 'cartId', 'notes'] as const;
export type TableRow = Pick<Transaction, (typeof ROW_KEYS)[number]> & { rowId: number };

export const TOP_ROW_COUNT = 100;
const rowId = sql<number>`${transactions}.rowid`;

interface SortKey {
  value: SQLWrapper;
  /** Follows the table in the FROM clause. */
  source?: SQL;
}

/** Ranks the items as the catalog does, because SQLite would put "Bin 10" before "Bin 2". */
async function createNameSortKey(scope: FarmScope, listName: ListName): Promise<SortKey> {
  const table = ENTITY_TABLES[listName];
  const items = await scope.db
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(matchLiveRecords(scope, table));
  const sortedIds = items.sort(compareByName).map((item) => item.id);
  // MATERIALIZED and the cast let SQLite index the ranks.
  const ranks = sql`WITH ranks AS MATERIALIZED (
    SELECT CAST(value AS TEXT) AS item_id, key AS item_rank FROM json_each(${JSON.stringify(sortedIds)})
  ) SELECT * FROM ranks`;
  return {
    value: sql`item_rank`,
    source: sql`LEFT JOIN (${ranks}) ON item_id = ${transactions[LIST_ID_KEYS[listName]]}`,
  };
}

async function createSortKey(scope: FarmScope, column: TableSort['column']): Promise<SortKey> {
  switch (column) {
    case 'time':
      return { value: transactions.recordedAt };
    case 'load':
      return { value: transactions.loadNumber };
    case 'moisture':
      return { value: transactions.moisturePct };
    case 'weight':
      return { value: transactions.weightLb };
    case 'bushels':
      return {
        value: sql`${transactions.weightLb} / ${crops.testWeightLbPerBu}`,
        source: sql`LEFT JOIN ${crops} ON ${and(eq(crops.farmId, scope.farmId), eq(crops.id, transactions.cropId))}`,
      };
    default:
      return createNameSortKey(scope, column);
  }
}

export async function countTableRows(scope: FarmScope, filter: TransactionFilter): Promise<number> {
  const [row] = await scope.db
    .select({ rowCount: count() })
    .from(transactions)
    .where(matchTransactionFilter(scope, filter));
  return row!.rowCount;
}

/**
 * Returns the row ids of the matches in the order of sort. Empty values come last, and equal values oldest first.
 * The `top` extent returns the first TOP_ROW_COUNT, which takes one scan instead of a full sort.
 */
export async function listSortedRowIds(
  scope: FarmScope,
  filter: TransactionFilter,
  sort: TableSort,
  extent: 'top' | 'all',
): Promise<number[]> {
  const { value, source } = await createSortKey(scope, sort.column);
  const direction = sort.direction === 'asc' ? sql`ASC` : sql`DESC`;
  const remainingOrder = sort.column === 'time' ? undefined : sql`NULLS LAST, ${transactions.recordedAt}, row_id`;
  const limit = extent === 'top' ? sql`LIMIT ${TOP_ROW_COUNT}` : undefined;
  // One JSON value crosses from the SQLite worker several times faster than a row per id.
  const [row] = await scope.db.values<[string]>(sql`
    SELECT json_group_array(row_id) FROM (
      SELECT ${rowId} AS row_id FROM ${transactions} ${source}
      WHERE ${matchTransactionFilter(scope, filter)}
      ORDER BY ${value} ${direction} ${remainingOrder} ${limit}
    )`);
  return JSON.parse(row![0]) as number[];
}

function matchRowIds(scope: FarmScope, rowIds: number[]): SQL {
  // The unary plus stops SQLite from scanning an index on farm_id instead of seeking each row id.
  return sql`${rowId} IN (SELECT value FROM json_each(${JSON.stringify(rowIds)}))
    AND +${transactions.farmId} = ${scope.farmId}`;
}

/** Returns the rows in no particular order. */
export function listTableRows(scope: FarmScope, rowIds: number[]): Promise<TableRow[]> {
  return scope.db
    .select({ rowId, ...pick(getTableColumns(transactions), ROW_KEYS) })
    .from(transactions)
    .where(matchRowIds(scope, rowIds));
}

export async function listIdsOfRows(scope: FarmScope, rowIds: number[]): Promise<string[]> {
  const rows = await scope.db.select({ id: transactions.id }).from(transactions).where(matchRowIds(scope, rowIds));
  return rows.map((row) => row.id);
}
