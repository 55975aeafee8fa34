import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { mapValues, snakeCase } from 'es-toolkit';

import { ENTITY_TABLES } from './schema';

/** The SQL names of each entity's table and record properties, for bulk statements that bypass Drizzle. */
export const TABLE_LAYOUTS = mapValues(ENTITY_TABLES, (table) => {
  const properties = Object.entries<Column>(getTableColumns(table))
    .filter(([key]) => key !== 'syncState')
    .map(([key, column]) => ({ key, column }));
  return { tableName: getTableName(table), properties, columnNames: properties.map(({ key }) => snakeCase(key)) };
});
