import { LIST_ID_KEYS, type ListName } from '@cartload/domain/entities/lists';
import { and, eq, or } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions, transfers } from '../schema';
import { findRecord, insertRecord, matchLiveRecords, updateRecord, type RecordValues } from './records';

const OPTIONAL_VALUES = {
  fields: { acres: null, boundaryGeoJson: null },
  crops: {},
  trucks: { capacityLb: null },
  destinations: { capacityAmount: null, capacityUnit: 'bu', locationDescription: '' },
} satisfies { [Name in ListName]: Partial<RecordValues<Name>> };

export type NewListItem<Name extends ListName> = Partial<RecordValues<Name>> & { name: string };

/** Inserts an active item. The optional properties that values omits are empty. */
export function insertListItem<Name extends ListName>(scope: FarmScope, listName: Name, values: NewListItem<Name>) {
  const item = { archived: false, ...OPTIONAL_VALUES[listName], ...values };
  return insertRecord(scope, listName, item as RecordValues<Name>);
}

/** True when a transaction or transfer that is not deleted references the item. */
export async function isListItemInUse(scope: FarmScope, listName: ListName, id: string): Promise<boolean> {
  const [transaction] = await scope.db
    .select({ recordedAt: transactions.recordedAt })
    .from(transactions)
    .where(and(matchLiveRecords(scope, transactions), eq(transactions[LIST_ID_KEYS[listName]], id)))
    .limit(1);
  if (transaction) return true;
  if (listName === 'fields' || listName === 'trucks') return false;

  const referencesItem =
    listName === 'crops'
      ? eq(transfers.cropId, id)
      : or(eq(transfers.fromDestinationId, id), eq(transfers.toDestinationId, id));
  const [transfer] = await scope.db
    .select({ id: transfers.id })
    .from(transfers)
    .where(and(matchLiveRecords(scope, transfers), referencesItem))
    .limit(1);
  return transfer !== undefined;
}

/** Deletes the item and returns true, or returns false and changes nothing when the item is in use. */
export async function deleteUnusedListItem(scope: FarmScope, listName: ListName, id: string): Promise<boolean> {
  if (await isListItemInUse(scope, listName, id)) return false;
  await updateRecord(scope, listName, id, { deleted: true });
  return true;
}

/** Restores the item as archived if it is deleted, because a restored record references it. A null id is ignored. */
export async function restoreReferencedListItem(
  scope: FarmScope,
  listName: ListName,
  id: string | null,
): Promise<void> {
  const item = id === null ? null : await findRecord(scope, listName, id);
  if (item?.deleted) await updateRecord(scope, listName, item.id, { deleted: false, archived: true });
}
