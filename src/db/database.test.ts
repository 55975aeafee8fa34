import { ENTITY_NAMES, ENTITY_SCHEMAS } from '@cartload/domain/entities/registry';
import { snakeCase } from 'es-toolkit';

import { NodeSqliteDriver } from '../../dev/node/node-sqlite-driver';
import { insertField, openTestFarmData } from '../../tests/support/records';
import { openDatabase } from './database';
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
