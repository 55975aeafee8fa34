// SQLite itself logs which catalog tables were written, so no write has to declare what it changes.
import { isEqual, uniq } from 'es-toolkit';

import type { Connection } from '../database';
import type { FarmScope } from '../farm-scope';
import { TABLE_LAYOUTS } from '../table-layouts';
import { getActiveFarmId } from './active-farm';
import { CATALOG_ENTITY_NAMES, loadCatalog, loadCatalogParts, type Catalog, type CatalogEntityName } from './catalog';

/** The table and its triggers are temporary: they belong to the connection and are not stored in the file. */
export async function trackCatalogChanges({ driver }: Connection): Promise<void> {
  await driver.executeQuery('CREATE TEMP TABLE IF NOT EXISTS catalog_changes (entity_name TEXT NOT NULL)', []);
  for (const entityName of CATALOG_ENTITY_NAMES) {
    const { tableName } = TABLE_LAYOUTS[entityName];
    for (const operation of ['insert', 'update', 'delete']) {
      await driver.executeQuery(
        `CREATE TEMP TRIGGER IF NOT EXISTS log_${tableName}_${operation} AFTER ${operation} ON main.${tableName}
          BEGIN INSERT INTO catalog_changes VALUES ('${entityName}'); END`,
        [],
      );
    }
  }
}

/** Returns the active farm's catalog, which is previousCatalog itself when no content changed. Needs a transaction. */
export async function refreshCatalog(scope: FarmScope, previousCatalog: Catalog): Promise<Catalog> {
  const rows = await scope.driver.executeQuery('DELETE FROM catalog_changes RETURNING entity_name', []);
  const farmId = await getActiveFarmId(scope);
  if (farmId !== previousCatalog.farm.id) return loadCatalog({ ...scope, farmId });

  const changedEntityNames = uniq(rows.flat()) as CatalogEntityName[];
  const catalog = { ...previousCatalog, ...(await loadCatalogParts(scope, changedEntityNames)) };
  return isEqual(catalog, previousCatalog) ? previousCatalog : catalog;
}
