import type { RecordBatch } from '@cartload/domain/api/sync';
import { OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';
import { ENTITY_NAMES, type EntityName } from '@cartload/domain/entities/registry';
import { chunk } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { TABLE_LAYOUTS } from '../table-layouts';
import { listRecords } from './records';
import { keepCartSetups } from './sync-carts';

/** Serializing more records at once would block the JavaScript thread for several frames. */
const MAX_STATEMENT_RECORD_COUNT = 2000;

/**
 * Builds a statement that stores the rows of selectSql, except where the stored updated_at is later.
 * selectSql returns the entity's columns and then sync_state, and must have a WHERE clause.
 */
export function buildMergeSql(entityName: EntityName, selectSql: string): string {
  const { tableName, columnNames } = TABLE_LAYOUTS[entityName];
  const allColumnNames = [...columnNames, 'sync_state'];
  const assignments = allColumnNames
    .filter((name) => name !== 'farm_id' && name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  return `INSERT INTO ${tableName} (${allColumnNames.join(', ')}) ${selectSql}
    ON CONFLICT (farm_id, id) DO UPDATE SET ${assignments.join(', ')} WHERE excluded.updated_at >= updated_at`;
}

/** Stores records from the server. Each replaces the local record, unless that has a later updatedAt. */
export async function mergeServerRecords(scope: FarmScope, deviceId: string, batch: RecordBatch): Promise<void> {
  const previousCarts = batch.carts?.length ? await listRecords(scope, 'carts') : [];

  for (const entityName of ENTITY_NAMES) {
    const records: Record<string, unknown>[] | undefined = batch[entityName];
    if (!records?.length) continue;
    const { properties } = TABLE_LAYOUTS[entityName];
    const values = properties.map((_, index) => `json_extract(value, '$[${index}]')`);
    // Without the materialized JSONB, SQLite serializes and parses each row again for every column.
    const selectSql = `WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
      SELECT ${values.join(', ')}, 'synced' FROM incoming WHERE TRUE`;
    for (const statementRecords of chunk(records, MAX_STATEMENT_RECORD_COUNT)) {
      const rows = statementRecords.map((record) => properties.map(({ key }) => record[key]));
      await scope.driver.executeQuery(buildMergeSql(entityName, selectSql), [JSON.stringify(rows)]);
    }
  }

  await keepCartSetups(scope, deviceId, previousCarts);
}

/** Deletes the records that a pull can replace. The farm's own record stays, because the catalog requires it. */
export async function deleteSyncedRecords({ driver, farmId }: FarmScope): Promise<void> {
  for (const { tableName } of Object.values(TABLE_LAYOUTS)) {
    await driver.executeQuery(
      `DELETE FROM ${tableName} WHERE farm_id = ? AND id <> farm_id AND sync_state = 'synced' AND updated_at > ?`,
      [farmId, OLDEST_TIMESTAMP],
    );
  }
}
