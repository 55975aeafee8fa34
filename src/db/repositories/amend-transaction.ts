import { shiftTimestamp } from '@cartload/domain/entities/common';
import type { Transaction } from '@cartload/domain/entities/transaction';
import { and, eq } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import type { RecordChanges } from './records';

/** Stores changes that no user made. updatedAt advances by only 1 ms, so a concurrent edit wins the conflict. */
export async function amendTransaction(
  scope: FarmScope,
  stored: Transaction,
  changes: RecordChanges<'transactions'>,
): Promise<void> {
  const updatedAt = shiftTimestamp(stored.updatedAt, 1);
  await scope.db
    .update(transactions)
    .set({ ...changes, updatedAt, syncState: 'pending' })
    .where(and(eq(transactions.farmId, scope.farmId), eq(transactions.id, stored.id)));
}
