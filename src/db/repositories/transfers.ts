import type { Transfer } from '@cartload/domain/entities/transfer';

import type { FarmScope } from '../farm-scope';
import { restoreReferencedListItem } from './list-items';
import { updateRecord, upsertRecord, type RecordValues } from './records';

/** Creates the transfer with this id, or replaces its values. */
export async function saveTransfer(scope: FarmScope, id: string, values: RecordValues<'transfers'>): Promise<void> {
  await restoreReferences(scope, await upsertRecord(scope, 'transfers', id, values));
}

export async function setTransferDeleted(
  scope: FarmScope,
  { id, deleted }: Pick<Transfer, 'id' | 'deleted'>,
): Promise<void> {
  const transfer = await updateRecord(scope, 'transfers', id, { deleted });
  if (!deleted) await restoreReferences(scope, transfer);
}

/** An unused list item can be deleted while the form is open, or between a delete and its Undo. */
async function restoreReferences(scope: FarmScope, transfer: Transfer): Promise<void> {
  await restoreReferencedListItem(scope, 'destinations', transfer.fromDestinationId);
  await restoreReferencedListItem(scope, 'destinations', transfer.toDestinationId);
  await restoreReferencedListItem(scope, 'crops', transfer.cropId);
}
