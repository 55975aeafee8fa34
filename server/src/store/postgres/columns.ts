import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { customType, getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

const TIMESTAMP_TYPE = 'timestamp (3) with time zone';

/** A timestamp column whose values are ISO strings in TypeScript. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => TIMESTAMP_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});

export function getKeyColumns(table: PgTable): PgColumn[] {
  const { primaryKeys, columns } = getTableConfig(table);
  return primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
}

export function formatIsoTimestamp(columnName: string): string {
  return `to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * The expression for the current row of table as JSON, with the TypeScript property names and no serverUpdatedAt.
 * It is plain text made of the schema's names, which avoids rendering a fragment per column on every request.
 */
export function buildRowJson(table: PgTable): SQL {
  const properties = Object.entries(getTableColumns(table))
    .filter(([property]) => property !== 'serverUpdatedAt')
    .map(([property, column]) => {
      const columnName = `"${getTableName(table)}"."${column.name}"`;
      return `${column.getSQLType() === TIMESTAMP_TYPE ? formatIsoTimestamp(columnName) : columnName} as "${property}"`;
    });
  return sql.raw(`(select row_to_json(properties) from (select ${properties.join(', ')}) as properties)`);
}
