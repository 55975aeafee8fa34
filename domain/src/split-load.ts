// A load is one original transaction and the parts split off it, which reference it as their parent. Reverting a split
// adds each part's weight back to the original, deletes the part and makes it its own parent. Such a merged part
// belongs to no load, so restoring the load later cannot count its weight twice.
import type { Transaction } from './entities/transaction';

type LoadMember = Pick<Transaction, 'id' | 'parentTransactionId'>;

/** Returns the id of the original, which all records of a load share. */
export function getLoadId({ id, parentTransactionId }: LoadMember): string {
  return parentTransactionId ?? id;
}

export function isMergedPart({ id, parentTransactionId }: LoadMember): boolean {
  return parentTransactionId === id;
}
