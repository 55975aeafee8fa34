import { and, eq, getTableColumns, getTableName, sql, type InferSelectModel } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import { mapValues, once } from 'es-toolkit';

import type { Table, Tables } from '../store';
import * as schema from './account-schema';

function createTable<Schema extends PgTable>(db: NodePgDatabase, tableSchema: Schema): Table<InferSelectModel<Schema>> {
  const table: PgTable = tableSchema;
  const columns = getTableColumns(table);
  const keyColumns =
    getTableConfig(table).primaryKeys[0]?.columns ?? Object.values(columns).filter((column) => column.primary);

  // Prepared, because every live reading is an upsert.
  const getUpsertQuery = once(() => {
    const values = mapValues(columns, (_column, property) => sql`${sql.placeholder(property)}`);
    const set = mapValues(columns, (column) => sql`excluded.${sql.identifier(column.name)}`);
    return db
      .insert(table)
      .values(values)
      .onConflictDoUpdate({ target: keyColumns, set })
      .prepare(`upsert_${getTableName(table)}`);
  });

  function buildCondition(filter: object) {
    return and(...Object.entries(filter).map(([property, value]) => eq(columns[property]!, value)));
  }

  async function listRows(filter: object) {
    return (await db.select().from(table).where(buildCondition(filter))) as InferSelectModel<Schema>[];
  }

  return {
    listRows,
    findRow: async (filter) => (await listRows(filter))[0] ?? null,
    async insertRow(row) {
      const { rowCount } = await db.insert(table).values(row).onConflictDoNothing({ target: keyColumns });
      return rowCount === 1;
    },
    async upsertRow(row) {
      await getUpsertQuery().execute(row);
    },
    async updateRows(filter, changes) {
      await db.update(table).set(changes).where(buildCondition(filter));
    },
    async deleteRows(filter) {
      await db.delete(table).where(buildCondition(filter));
    },
  };
}

export function createTables(db: NodePgDatabase): Tables {
  return {
    users: createTable(db, schema.users),
    sessions: createTable(db, schema.sessions),
    farmStates: createTable(db, schema.farmStates),
    memberships: createTable(db, schema.memberships),
    displacedDevices: createTable(db, schema.displacedDevices),
    licenseGrants: createTable(db, schema.licenseGrants),
    invites: createTable(db, schema.invites),
    exportKeys: createTable(db, schema.exportKeys),
    liveReadings: createTable(db, schema.liveReadings),
    remoteSettings: createTable(db, schema.remoteSettings),
  };
}
