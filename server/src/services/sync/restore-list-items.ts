import { LIST_NAMES, type ListItem, type ListName } from '@cartload/domain/entities/lists';
import type { EntityName } from '@cartload/domain/entities/registry';
import { isString, uniq } from 'es-toolkit';

import type { Queries, Reference } from '../../store/store';
import type { RecordWriter } from './record-writer';
import type { AnyRecord } from './records';

type RecordsByEntity = Map<EntityName, AnyRecord[]>;

const LIST_REFERENCES: Record<ListName, Reference[]> = {
  fields: [{ entityName: 'transactions', property: 'fieldId' }],
  trucks: [{ entityName: 'transactions', property: 'truckId' }],
  crops: [
    { entityName: 'transactions', property: 'cropId' },
    { entityName: 'transfers', property: 'cropId' },
  ],
  destinations: [
    { entityName: 'transactions', property: 'destinationId' },
    { entityName: 'transfers', property: 'fromDestinationId' },
    { entityName: 'transfers', property: 'toDestinationId' },
  ],
};

/** Returns the ids of the items of listName that writtenRecords delete or reference. */
function listAffectedIds(listName: ListName, writtenRecords: RecordsByEntity): string[] {
  const deletedIds = (writtenRecords.get(listName) ?? []).filter((item) => item.deleted).map((item) => item.id);
  const referencedIds = LIST_REFERENCES[listName].flatMap(({ entityName, property }) =>
    (writtenRecords.get(entityName) ?? []).map((record: Record<string, unknown>) => record[property]),
  );
  return uniq([...deletedIds, ...referencedIds.filter(isString)]);
}

async function findReferencedTombstones(
  queries: Queries,
  farmId: string,
  listName: ListName,
  ids: string[],
): Promise<ListItem[]> {
  if (ids.length === 0) return [];
  const tombstones = (await queries.findRecords(farmId, listName, ids)).filter((item) => item.deleted);
  if (tombstones.length === 0) return [];

  const tombstoneIds = tombstones.map((item) => item.id);
  const referencedIds: string[] = [];
  for (const reference of LIST_REFERENCES[listName]) {
    referencedIds.push(...(await queries.listReferencedIds(farmId, reference, tombstoneIds)));
  }
  return tombstones.filter((item) => referencedIds.includes(item.id));
}

/**
 * One device can delete a list item while another assigns a load to it. Whichever is pushed last, the item returns as
 * archived. Returns the restored items.
 */
export async function restoreListItems(
  queries: Queries,
  writer: RecordWriter,
  farmId: string,
  writtenRecords: RecordsByEntity,
): Promise<RecordsByEntity> {
  const restoredItems: RecordsByEntity = new Map();
  for (const listName of LIST_NAMES) {
    const affectedIds = listAffectedIds(listName, writtenRecords);
    const tombstones = await findReferencedTombstones(queries, farmId, listName, affectedIds);
    const items = tombstones.map((item) => ({ ...item, deleted: false, archived: true }));
    await writer.writeRecords(listName, items);
    if (items.length > 0) restoredItems.set(listName, items);
  }
  return restoredItems;
}
