import { NodeSqliteDriver } from '../../dev/node/node-sqlite-driver';
import { loadDemoSeason } from '../../dev/demo/load-demo-season';
import { insertField, insertTransaction, openTestFarmData } from '../../tests/support/records';
import { activateFarm } from './repositories/active-farm';
import { CATALOG_ENTITY_NAMES, loadCatalog } from './repositories/catalog';
import { updateRecord } from './repositories/records';
import { TABLE_LAYOUTS } from './table-layouts';

test.each(CATALOG_ENTITY_NAMES)('the catalog follows a plain SQL update of %s', async (entityName) => {
  const farmData = await openTestFarmData();
  await farmData.write((scope) => loadDemoSeason(scope, { transactionCount: 1 }));
  const updateSql = `UPDATE ${TABLE_LAYOUTS[entityName].tableName} SET updated_at = '2099-01-01T00:00:00.000Z'`;
  await farmData.write(({ driver }) => driver.executeQuery(updateSql, []));
  expect(farmData.catalog.getState()).toEqual(await farmData.read(loadCatalog));
});

test('the catalog follows a plain SQL delete', async () => {
  const farmData = await openTestFarmData();
  await farmData.write((scope) => insertField(scope));
  await farmData.write(({ driver }) => driver.executeQuery('DELETE FROM fields', []));
  expect(farmData.catalog.getState().fields).toEqual([]);
});

test('saving a load reads no boundary', async () => {
  const driver = new NodeSqliteDriver();
  const farmData = await openTestFarmData(driver);
  const executeQuery = jest.spyOn(driver, 'executeQuery');
  await farmData.write((scope) => insertTransaction(scope));
  expect(executeQuery).not.toHaveBeenCalledWith(expect.stringContaining('boundary_geo_json'), expect.anything());
});

test('a write that changes no content keeps the identity of the catalog', async () => {
  const farmData = await openTestFarmData();
  const previousCatalog = farmData.catalog.getState();
  await farmData.write(({ driver }) => driver.executeQuery('UPDATE crops SET name = name', []));
  expect(farmData.catalog.getState()).toBe(previousCatalog);
});

test('editing a crop keeps the identity of the field list', async () => {
  const farmData = await openTestFarmData();
  const { fields } = farmData.catalog.getState();
  await farmData.write((scope) => updateRecord(scope, 'crops', 'crop-corn', { name: 'Maize' }));
  expect(farmData.catalog.getState().fields).toBe(fields);
});

test('a write that is queued behind a farm switch goes to the new farm', async () => {
  const farmData = await openTestFarmData();
  const [, field] = await Promise.all([
    farmData.write((scope) => activateFarm(scope, 'other-farm')),
    farmData.write((scope) => insertField(scope)),
  ]);
  expect(field.farmId).toBe('other-farm');
});

test('a failed commit leaves the catalog unchanged', async () => {
  const driver = new NodeSqliteDriver();
  const farmData = await openTestFarmData(driver);
  driver.isDiskFull = true;
  await expect(farmData.write((scope) => insertField(scope))).rejects.toThrow('disk is full');
  expect(farmData.catalog.getState().fields).toEqual([]);
});
