import { LIST_ID_KEYS, type ListName } from '@cartload/domain/entities/lists';
import { and, eq, or } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions, transfers } from '../schema';
import { findRecord, matchLiveRecords, updateRecord } from './records';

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
