import { and, eq, getTableColumns, type InferSelectModel } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Table, Tables } from '../store';
import * as schema from './account-schema';
import { getKeyColumns } from './columns';
import { prepareUpsert } from './upsert-query';

function createTable<Schema extends PgTable>(db: NodePgDatabase, tableSchema: Schema): Table<InferSelectModel<Schema>> {
  const table: PgTable = tableSchema;
  const columns = getTableColumns(table);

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
      const { rowCount } = await db
        .insert(table)
        .values(row)
        .onConflictDoNothing({ target: getKeyColumns(table) });
      return rowCount === 1;
    },
    upsertRow: (row) => prepareUpsert(db, table)([row]),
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
