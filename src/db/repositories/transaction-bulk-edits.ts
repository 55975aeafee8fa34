// Edits of any number of transactions. Each is one UPDATE, because a statement per record is too slow on a phone.
import { LIST_ID_KEYS, LIST_NAMES, type Selection } from '@cartload/domain/entities/lists';
import { transactionSchema, type Transaction } from '@cartload/domain/entities/transaction';
import { getLoadId, isMergedPart } from '@cartload/domain/split-load';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { groupBy, pick, uniq } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { restoreReferencedListItem } from './list-items';

export type BulkChanges = Partial<Selection & Pick<Transaction, 'moisturePct'>>;

export interface BulkEdit {
  ids: string[];
  changes: BulkChanges;
}

const changesSchema = transactionSchema.partial();
const bulkColumns = pick(getTableColumns(transactions), [
  ...Object.values(LIST_ID_KEYS),
  'id',
  'deleted',
  'parentTransactionId',
  'moisturePct',
]);

/** Binds ids as one JSON array, because SQLite limits the number of parameters. */
function matchIds(scope: FarmScope, column: SQLiteColumn, ids: string[]): SQL | undefined {
  return and(
    eq(transactions.farmId, scope.farmId),
    sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`,
  );
}

function listByIds(scope: FarmScope, column: SQLiteColumn, ids: string[]) {
  return scope.db
    .select(bulkColumns)
    .from(transactions)
    .where(matchIds(scope, column, ids));
}

/** Like updateRecord, it validates changes, advances each updatedAt and marks each record pending. */
async function updateTransactions(
  scope: FarmScope,
  ids: string[],
  changes: BulkChanges | { deleted: boolean },
): Promise<void> {
  const previousPlusOneMs = sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${transactions.updatedAt}, '+0.001 seconds')`;
  const updatedAt = sql`max(${new Date().toISOString()}, ${previousPlusOneMs})`;
  await scope.db
    .update(transactions)
    .set({ ...changesSchema.parse(changes), updatedAt, syncState: 'pending' })
    .where(matchIds(scope, transactions.id, ids));
}

/** Restores as archived each deleted list item that one of selections references. */
export async function restoreSelectedListItems(scope: FarmScope, selections: Partial<Selection>[]): Promise<void> {
  for (const listName of LIST_NAMES) {
    const itemIds = uniq(selections.map((selection) => selection[LIST_ID_KEYS[listName]] ?? null));
    for (const itemId of itemIds) await restoreReferencedListItem(scope, listName, itemId);
  }
}

/** Applies changes to those transactions that are not deleted and that differ. Returns the edits that undo it. */
export async function applyBulkEdit(scope: FarmScope, { ids, changes }: BulkEdit): Promise<BulkEdit[]> {
  const keys = Object.keys(changes) as (keyof BulkChanges)[];
  const rows = await listByIds(scope, transactions.id, ids);
  const changedRows = rows.filter((row) => !row.deleted && keys.some((key) => row[key] !== changes[key]));

  await updateTransactions(
    scope,
    changedRows.map((row) => row.id),
    changes,
  );
  await restoreSelectedListItems(scope, [changes]);

  const rowsByPreviousValues = groupBy(changedRows, (row) => JSON.stringify(pick(row, keys)));
  return Object.entries(rowsByPreviousValues).map(([previousJson, group]) => ({
    ids: group.map((row) => row.id),
    changes: JSON.parse(previousJson) as BulkChanges,
  }));
}

/** Returns every record, deleted or not, of the loads that ids belong to. */
async function listLoadRecords(scope: FarmScope, ids: string[]) {
  const rows = await listByIds(scope, transactions.id, ids);
  const loadIds = uniq(rows.map(getLoadId));
  const originals = await listByIds(scope, transactions.id, loadIds);
  const parts = await listByIds(scope, transactions.parentTransactionId, loadIds);
  return originals.concat(parts).filter((row) => !isMergedPart(row));
}

/** Deletes the loads that ids belong to, each with all its parts. */
export async function deleteLoads(scope: FarmScope, ids: string[]): Promise<void> {
  const rows = (await listLoadRecords(scope, ids)).filter((row) => !row.deleted);
  await updateTransactions(
    scope,
    rows.map((row) => row.id),
    { deleted: true },
  );
}

/** Restores the loads that ids belong to, each with all its parts and the list items that they reference. */
export async function restoreLoads(scope: FarmScope, ids: string[]): Promise<void> {
  const rows = (await listLoadRecords(scope, ids)).filter((row) => row.deleted);
  await updateTransactions(
    scope,
    rows.map((row) => row.id),
    { deleted: false },
  );
  await restoreSelectedListItems(scope, rows);
}

/** Counts what deleteLoads would delete. recordCount exceeds loadCount when a load is split. */
export async function countLoadRecords(
  scope: FarmScope,
  ids: string[],
): Promise<{ loadCount: number; recordCount: number }> {
  const rows = (await listLoadRecords(scope, ids)).filter((row) => !row.deleted);
  return { loadCount: uniq(rows.map(getLoadId)).length, recordCount: rows.length };
}
