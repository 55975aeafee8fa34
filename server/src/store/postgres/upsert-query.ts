import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';

import { getKeyColumns } from './columns';

/** Returns a function that inserts or replaces rows in one statement. No two of rows may have the same primary key. */
export function prepareUpsert(db: NodePgDatabase, table: PgTable): (rows: object[]) => Promise<void> {
  const columns = getTableColumns(table);
  const definitions = Object.entries(columns).map(([property, column]) => `"${property}" ${column.getSQLType()}`);
  const query = db
    .insert(table)
    .select(
      sql`select * from json_to_recordset(${sql.placeholder('json')}) as rows(${sql.raw(definitions.join(', '))})`,
    )
    .onConflictDoUpdate({
      target: getKeyColumns(table),
      set: mapValues(columns, (column) => sql.raw(`excluded."${column.name}"`)),
    })
    .prepare(`upsert_${getTableName(table)}`);

  return async (rows) => {
    await query.execute({ json: JSON.stringify(rows) });
  };
}
