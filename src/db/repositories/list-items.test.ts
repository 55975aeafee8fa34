import {
  insertDestination,
  insertField,
  insertTransaction,
  insertTransfer,
  insertTruck,
  openTestFarmData,
} from '../../../tests/support/records';
import { deleteUnusedListItem, restoreReferencedListItem } from './list-items';
import { updateRecord } from './records';

let farmData;

beforeEach(async () => {
  farmData = await openTestFarmData();
  await farmData.write(async (scope) => {
    await insertField(scope, { id: 'north' });
    await insertTruck(scope, { id: 'semi' });
    await insertDestination(scope, { id: 'bin' });
  });
});

function deleteItem(listName, id) {
  return farmData.write((scope) => deleteUnusedListItem(scope, listName, id));
}

test.each([
  ['a field with a load', 'fields', 'north', insertTransaction, 'fieldId'],
  ['a truck with a load', 'trucks', 'semi', insertTransaction, 'truckId'],
  ['a destination with a load', 'destinations', 'bin', insertTransaction, 'destinationId'],
  ['a crop with a load', 'crops', 'crop-corn', insertTransaction, 'cropId'],
  ['the source of a transfer', 'destinations', 'bin', insertTransfer, 'fromDestinationId'],
  ['the target of a transfer', 'destinations', 'bin', insertTransfer, 'toDestinationId'],
])('does not delete %s', async (_description, listName, id, insertReference, key) => {
  await farmData.write((scope) => insertReference(scope, { [key]: id }));
  expect(await deleteItem(listName, id)).toBe(false);
  expect(farmData.catalog.getState()[listName]).toContainEqual(expect.objectContaining({ id }));
});

test('does not delete the crop of a transfer', async () => {
  await farmData.write((scope) => insertTransfer(scope, { toDestinationId: 'bin', cropId: 'crop-corn' }));
  expect(await deleteItem('crops', 'crop-corn')).toBe(false);
});

test('deletes a field whose only load is deleted', async () => {
  const { id } = await farmData.write((scope) => insertTransaction(scope, { fieldId: 'north' }));
  await farmData.write((scope) => updateRecord(scope, 'transactions', id, { deleted: true }));
  expect(await deleteItem('fields', 'north')).toBe(true);
  expect(farmData.catalog.getState().fields).toEqual([]);
});

test('a deleted item that a restored record references returns as archived', async () => {
  await deleteItem('fields', 'north');
  await farmData.write((scope) => restoreReferencedListItem(scope, 'fields', 'north'));
  expect(farmData.catalog.getState().fields).toMatchObject([{ archived: true }]);
});

test('an active item that a restored record references stays active', async () => {
  await farmData.write((scope) => restoreReferencedListItem(scope, 'fields', 'north'));
  expect(farmData.catalog.getState().fields).toMatchObject([{ archived: false }]);
});
