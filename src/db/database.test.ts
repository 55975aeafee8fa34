import { ENTITY_NAMES, ENTITY_SCHEMAS } from '@cartload/domain/entities/registry';
import { snakeCase } from 'es-toolkit';

import { NodeSqliteDriver } from '../../dev/node/node-sqlite-driver';
import { START_TIME } from '../../tests/support/clock';
import { insertField, openTestFarmData } from '../../tests/support/records';
import { openDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { listRecords } from './repositories/records';

test.each(ENTITY_NAMES)('the %s table has one column per entity property', async (entityName) => {
  const driver = new NodeSqliteDriver();
  await openDatabase(driver);
  const columnRows = await driver.executeQuery('SELECT name FROM pragma_table_info(?)', [snakeCase(entityName)]);
  const expectedColumns = [...Object.keys(ENTITY_SCHEMAS[entityName].shape), 'syncState'].map(snakeCase);
  expect(columnRows.flat().sort()).toEqual(expectedColumns.sort());
});

test('reopening a database keeps its records', async () => {
  const driver = new NodeSqliteDriver();
  await (await openTestFarmData(driver)).write((scope) => insertField(scope, { name: 'Airport' }));
  const reopened = await openTestFarmData(driver);
  expect(reopened.catalog.getState().fields).toMatchObject([{ name: 'Airport' }]);
});

test('a version 1 database opens with its loads', async () => {
  const driver = new NodeSqliteDriver();
  for (const statement of [...MIGRATIONS[0], 'PRAGMA user_version = 1']) await driver.executeQuery(statement, []);
  await driver.executeQuery(
    `INSERT INTO transactions (
      farm_id, id, updated_at, recorded_at, deleted, sync_state, kind, weight_lb, load_number, is_estimated, notes
    ) VALUES ('local', 'load-1', ?, ?, 0, 'pending', 'unload', 28000, 7, 0, '')`,
    [START_TIME.toISOString(), START_TIME.toISOString()],
  );

  const farmData = await openTestFarmData(driver);
  expect(await farmData.read((scope) => listRecords(scope, 'transactions'))).toMatchObject([
    { id: 'load-1', weightLb: 28_000, loadNumber: 7, syncState: 'pending' },
  ]);
});

test('refuses a database written by a later version', async () => {
  const driver = new NodeSqliteDriver();
  await driver.executeQuery('PRAGMA user_version = 99', []);
  await expect(openDatabase(driver)).rejects.toThrow('Database version 99 is newer');
});

test('a rollback does not erase a concurrent write', async () => {
  const farmData = await openTestFarmData();
  await Promise.allSettled([
    farmData.write(async (scope) => {
      await insertField(scope, { name: 'Rolled back' });
      throw new Error('mutation failed');
    }),
    farmData.write((scope) => insertField(scope, { name: 'Committed' })),
  ]);
  expect(await farmData.read((scope) => listRecords(scope, 'fields'))).toMatchObject([{ name: 'Committed' }]);
});
