import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { customType, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

const TIMESTAMP_TYPE = 'timestamp (3) with time zone';

/** A timestamp column whose values are ISO strings in TypeScript. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => TIMESTAMP_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});

export function formatIsoTimestamp(value: SQL | PgColumn): SQL<string> {
  return sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function joinWithCommas(fragments: SQL[]): SQL {
  return sql.join(fragments, sql`, `);
}

/** The expression for the current row of table as JSON, with the TypeScript property names and no serverUpdatedAt. */
export function buildRowJson<Row>(table: PgTable): SQL<Row> {
  const properties = Object.entries(getTableColumns(table))
    .filter(([property]) => property !== 'serverUpdatedAt')
    .map(([property, column]) => {
      const value = column.getSQLType() === TIMESTAMP_TYPE ? formatIsoTimestamp(column) : column;
      return sql`${value} as ${sql.identifier(property)}`;
    });
  return sql`(select row_to_json(properties) from (select ${joinWithCommas(properties)}) as properties)`;
}
