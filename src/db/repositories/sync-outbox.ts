// The records that the server does not have yet. Each function runs at most one statement per entity.
import type { RecordBatch } from '@cartload/domain/api/sync';
import { OLDEST_TIMESTAMP, type SyncedRecord } from '@cartload/domain/entities/common';
import { LIST_ID_KEYS, LIST_NAMES } from '@cartload/domain/entities/lists';
import { ENTITY_NAMES, type EntityName, type EntityRecords } from '@cartload/domain/entities/registry';
import { isLoadReferenceName, LOAD_REFERENCE_KEYS, type Transaction } from '@cartload/domain/entities/transaction';

import type { FarmScope } from '../farm-scope';
import type { SyncState } from '../schema';
import { TABLE_LAYOUTS } from '../table-layouts';

type UnsyncedState = Exclude<SyncState, 'synced'>;
export type EntityRecord = { [Name in EntityName]: { entityName: Name; record: EntityRecords[Name] } }[EntityName];

interface UnsyncedCount {
  entityName: EntityName;
  syncState: UnsyncedState;
  recordCount: number;
}

/** SQLite uses a partial index only for a query that repeats its condition. */
const IS_UNSYNCED = "sync_state <> 'synced'";

/** List tombstones go last, because the server archives a deleted item that its stored records still reference. */
const PUSH_ORDER = [
  ...ENTITY_NAMES.map((entityName) => ({ entityName, condition: entityName in LIST_ID_KEYS ? 'NOT deleted' : 'TRUE' })),
  ...LIST_NAMES.map((entityName) => ({ entityName, condition: 'deleted' })),
];

/** Returns the non-zero counts. */
export async function countUnsyncedRecords({ driver, farmId }: FarmScope): Promise<UnsyncedCount[]> {
  const selects = ENTITY_NAMES.map(
    (entityName) => `SELECT '${entityName}', sync_state, count(*) FROM ${TABLE_LAYOUTS[entityName].tableName}
      WHERE farm_id = ? AND ${IS_UNSYNCED} GROUP BY sync_state`,
  );
  const farmIds = selects.map(() => farmId);
  const rows = await driver.executeQuery(selects.join(' UNION ALL '), farmIds);
  return rows.map(([entityName, syncState, recordCount]) => ({ entityName, syncState, recordCount }) as UnsyncedCount);
}

/** Returns the entities that have a record in syncState. Unlike a count, it takes constant time. */
export async function listEntitiesInState(scope: FarmScope, syncState: UnsyncedState): Promise<EntityName[]> {
  const tests = ENTITY_NAMES.map(
    (entityName) => `EXISTS (SELECT 1 FROM ${TABLE_LAYOUTS[entityName].tableName}
      WHERE farm_id = ? AND sync_state = ? AND ${IS_UNSYNCED})`,
  );
  const params = tests.flatMap(() => [scope.farmId, syncState]);
  const [row] = await scope.driver.executeQuery(`SELECT ${tests.join(', ')}`, params);
  return ENTITY_NAMES.filter((_, index) => row?.[index]);
}

/** Returns at most maxRecordCount records in syncState, in the order that they must be pushed. */
export async function listUnsyncedRecords(
  scope: FarmScope,
  syncState: UnsyncedState,
  maxRecordCount: number,
  excludedIds: string[] = [],
): Promise<EntityRecord[]> {
  const entityNames = await listEntitiesInState(scope, syncState);
  const entityRecords: EntityRecord[] = [];

  for (const { entityName, condition } of PUSH_ORDER) {
    if (!entityNames.includes(entityName) || entityRecords.length === maxRecordCount) continue;
    const { tableName, properties, columnNames } = TABLE_LAYOUTS[entityName];
    const rows = await scope.driver.executeQuery(
      `SELECT ${columnNames.join(', ')} FROM ${tableName}
        WHERE farm_id = ? AND sync_state = ? AND ${IS_UNSYNCED} AND ${condition}
        AND id NOT IN (SELECT value FROM json_each(?)) LIMIT ?`,
      [scope.farmId, syncState, JSON.stringify(excludedIds), maxRecordCount - entityRecords.length],
    );
    for (const row of rows) {
      const record: Record<string, unknown> = {};
      properties.forEach(({ key, column }, index) => {
        record[key] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
      });
      entityRecords.push({ entityName, record } as EntityRecord);
    }
  }
  return entityRecords;
}

export function groupByEntity(entityRecords: EntityRecord[]): RecordBatch {
  const batch: Partial<Record<EntityName, SyncedRecord[]>> = {};
  for (const { entityName, record } of entityRecords) (batch[entityName] ??= []).push(record);
  return batch as RecordBatch;
}

/** Sets syncState on each of pushedRecords that has not been edited since it was read. */
export async function markPushedRecords(
  { driver, farmId }: FarmScope,
  pushedRecords: EntityRecord[],
  syncState: SyncState,
): Promise<void> {
  const batch = groupByEntity(pushedRecords);
  for (const entityName of ENTITY_NAMES) {
    const versions = batch[entityName]?.map(({ id, updatedAt }) => [id, updatedAt]);
    if (!versions) continue;
    const { tableName } = TABLE_LAYOUTS[entityName];
    // CROSS JOIN fixes the join order, so each version is one primary key lookup.
    await driver.executeQuery(
      `UPDATE ${tableName} SET sync_state = ? WHERE rowid IN (
        SELECT stored.rowid FROM json_each(?) AS version CROSS JOIN ${tableName} AS stored
        WHERE stored.farm_id = ? AND stored.id = version.value ->> 0 AND stored.updated_at = version.value ->> 1)`,
      [syncState, JSON.stringify(versions), farmId],
    );
  }
}

/** Queues the rejected records for another push. */
export async function retryRejectedRecords({ driver, farmId }: FarmScope): Promise<void> {
  for (const { tableName } of Object.values(TABLE_LAYOUTS)) {
    await driver.executeQuery(
      `UPDATE ${tableName} SET sync_state = 'pending' WHERE farm_id = ? AND ${IS_UNSYNCED} AND sync_state <> 'pending'`,
      [farmId],
    );
  }
}

/** Queues the list items and carts that the server refused before it had storedLoads, which reference them. */
export async function retryReferencedRecords(scope: FarmScope, storedLoads: Transaction[]): Promise<void> {
  const entityNames = await listEntitiesInState(scope, 'accessEnded');
  for (const entityName of entityNames.filter(isLoadReferenceName)) {
    const ids = storedLoads.map((load) => load[LOAD_REFERENCE_KEYS[entityName]]);
    await scope.driver.executeQuery(
      `UPDATE ${TABLE_LAYOUTS[entityName].tableName} SET sync_state = 'pending'
        WHERE farm_id = ? AND sync_state = 'accessEnded' AND id IN (SELECT value FROM json_each(?))`,
      [scope.farmId, JSON.stringify(ids)],
    );
  }
}

/** Queues every record but the unedited defaults, which the server creates itself. */
export async function markAllRecordsPending({ driver, farmId }: FarmScope): Promise<void> {
  for (const { tableName } of Object.values(TABLE_LAYOUTS)) {
    await driver.executeQuery(
      `UPDATE ${tableName} SET sync_state = 'pending' WHERE farm_id = ? AND sync_state <> 'pending' AND updated_at > ?`,
      [farmId, OLDEST_TIMESTAMP],
    );
  }
}

/** Counts the loads that were not uploaded before the device changed to the active farm. */
export async function countOtherFarmUnsyncedLoads({ driver, farmId }: FarmScope): Promise<number> {
  const [row] = await driver.executeQuery(
    `SELECT count(*) FROM transactions AS other
      WHERE farm_id <> ? AND ${IS_UNSYNCED} AND NOT deleted AND parent_transaction_id IS NULL
      AND NOT EXISTS (SELECT 1 FROM transactions WHERE farm_id = ? AND id = other.id)`,
    [farmId, farmId],
  );
  return Number(row?.[0]);
}
