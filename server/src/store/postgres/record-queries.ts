// Records cross the connection as JSON, one statement per entity, so a batch costs no per-row work in the driver.
import { ENTITY_NAMES, type EntityName } from '@cartload/domain/entities/registry';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import { sum } from 'es-toolkit';

import type { ChangeRange, RecordChange, RecordQueries } from '../store';
import { buildRowJson, formatIsoTimestamp } from './columns';
import { ENTITY_TABLES, transactions } from './record-schema';
import { prepareUpsert } from './upsert-query';

function buildEntityUnion(buildSelect: (table: PgTable, entityName: EntityName) => SQL): SQL {
  const selects = ENTITY_NAMES.map((entityName) => sql`(${buildSelect(ENTITY_TABLES[entityName], entityName)})`);
  return sql.join(selects, sql` union all `);
}

function buildChangesQuery(farmId: string, { since, until, maxRecordCount, maxByteCount }: ChangeRange): SQL {
  const changes = buildEntityUnion(
    (table, entityName) => sql`
      select ${entityName}::text as entity_name, server_updated_at, ${buildRowJson(table)}::text as record_json
      from ${table}
      where farm_id = ${farmId} and server_updated_at > ${since} and server_updated_at <= ${until}
      order by server_updated_at limit ${maxRecordCount}`,
  );
  return sql`
    select entity_name as "entityName", record_json as "json",
      ${sql.raw(formatIsoTimestamp('server_updated_at'))} as "serverUpdatedAt"
    from (
      select *, sum(octet_length(record_json)) over (order by server_updated_at) as byte_count
      from (${changes} order by server_updated_at limit ${maxRecordCount}) as changes
    ) as measured_changes
    where byte_count <= ${maxByteCount}
    order by server_updated_at`;
}

export function createRecordQueries(db: NodePgDatabase): RecordQueries {
  /** Returns the column `value` of every row of query. */
  async function selectValues<Value>(query: SQL): Promise<Value[]> {
    const { rows } = await db.execute(query);
    return rows.map((row) => row.value as Value);
  }

  return {
    findRecords(farmId, entityName, ids) {
      const table = ENTITY_TABLES[entityName];
      // One primary key lookup per id. With `id = any(...)`, the planner scans a farm that its statistics do not know.
      return selectValues(sql`
        select value from unnest(${sql.param(ids)}::text[]) as requested_id, lateral (
          select ${buildRowJson(table)} as value from ${table} where farm_id = ${farmId} and id = requested_id limit 1
        ) as found`);
    },

    listRecords(farmId, entityName) {
      const table = ENTITY_TABLES[entityName];
      return selectValues(sql`select ${buildRowJson(table)} as value from ${table} where farm_id = ${farmId}`);
    },

    upsertRecords: (entityName, records) => prepareUpsert(db, ENTITY_TABLES[entityName])(records),

    async listChanges(farmId, range) {
      const { rows } = await db.execute<RecordChange & Record<string, unknown>>(buildChangesQuery(farmId, range));
      return rows;
    },

    async countRecords(farmId) {
      const counts = buildEntityUnion(
        (table) => sql`select count(*)::int as value from ${table} where farm_id = ${farmId}`,
      );
      return sum(await selectValues<number>(counts));
    },

    listReferencedIds(farmId, { entityName, property }, ids) {
      const table: PgTable = ENTITY_TABLES[entityName];
      const column = getTableColumns(table)[property];
      return selectValues(sql`
        select distinct ${column} as value from ${table}
        where farm_id = ${farmId} and not deleted and ${column} = any(${sql.param(ids)})`);
    },

    listTransactionIds(farmId) {
      return selectValues(sql`
        select id as value from ${transactions} where farm_id = ${farmId} and not deleted order by recorded_at, id`);
    },

    async deleteRecords(farmId) {
      for (const table of Object.values(ENTITY_TABLES)) {
        await db.execute(sql`delete from ${table} where farm_id = ${farmId}`);
      }
    },
  };
}
