import { LIST_ID_KEYS, type Selection } from '@cartload/domain/entities/lists';
import { EMPTY_TRANSACTION_DETAILS, type Transaction } from '@cartload/domain/entities/transaction';
import { getLoadId, isMergedPart } from '@cartload/domain/split-load';
import { and, eq } from 'drizzle-orm';
import { pick, sumBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { findRecord, getRecord, insertRecord, updateRecord, type StoredRecord } from './records';
import { restoreLoads, restoreSelectedListItems } from './transaction-bulk-edits';

/** The properties that the user can edit. */
export type TransactionValues = Selection & Pick<Transaction, 'weightLb' | 'moisturePct' | 'recordedAt' | 'notes'>;

export type PartValues = Selection & Pick<Transaction, 'weightLb'>;

export interface Load {
  /** The record that was asked for. */
  transaction: Transaction;
  /** The record with the scale's weight and curve. It equals transaction unless that is a part. */
  original: Transaction;
  /** The original and its parts, without deleted records. */
  records: Transaction[];
}

const INHERITED_KEYS = [
  'kind',
  'cartId',
  'loadNumber',
  'recordedAt',
  'lat',
  'lon',
  'moisturePct',
  'isEstimated',
] as const;

export function getSelection(transaction: Selection): Selection {
  return pick(transaction, Object.values(LIST_ID_KEYS));
}

/** Returns the parts split off the load, deleted parts included. */
export function listLoadParts(scope: FarmScope, loadId: string): Promise<StoredRecord<'transactions'>[]> {
  return scope.db
    .select()
    .from(transactions)
    .where(and(eq(transactions.farmId, scope.farmId), eq(transactions.parentTransactionId, loadId)));
}

async function getLoad(scope: FarmScope, transaction: Transaction): Promise<Load> {
  const loadId = getLoadId(transaction);
  // During a sync, a part can arrive before its original.
  const original = await findRecord(scope, 'transactions', loadId);
  const parts = await listLoadParts(scope, loadId);
  const records = (original ? [original, ...parts] : parts).filter((record) => !record.deleted);
  return { transaction, original: original ?? transaction, records };
}

/** Returns the load that the transaction with this id belongs to, or null. The transaction may be deleted. */
export async function findLoad(scope: FarmScope, id: string): Promise<Load | null> {
  const transaction = await findRecord(scope, 'transactions', id);
  return transaction && !isMergedPart(transaction) ? getLoad(scope, transaction) : null;
}

export async function addManualLoad(scope: FarmScope, values: TransactionValues): Promise<void> {
  await insertRecord(scope, 'transactions', { ...EMPTY_TRANSACTION_DETAILS, ...values, kind: 'manual' });
  await restoreSelectedListItems(scope, [values]);
}

async function addPartsWeight(scope: FarmScope, loadId: string, weightLb: number): Promise<void> {
  const { partsWeightLb } = await getRecord(scope, 'transactions', loadId);
  await updateRecord(scope, 'transactions', loadId, { partsWeightLb: (partsWeightLb ?? 0) + weightLb });
}

/** The id is derived, so two offline devices that split one load write the same part. */
async function findUnusedPartId(scope: FarmScope, loadId: string): Promise<string> {
  let partNumber = 2;
  while (await findRecord(scope, 'transactions', `${loadId}_${partNumber}`)) partNumber += 1;
  return `${loadId}_${partNumber}`;
}

/** Applies changes, and a new recordedAt to the whole load. Restores a load that another device deleted meanwhile. */
export async function editTransaction(
  scope: FarmScope,
  id: string,
  changes: Partial<TransactionValues>,
): Promise<void> {
  await restoreLoads(scope, [id]);
  // A later updatedAt without a change would win against another device's real edit.
  if (Object.keys(changes).length === 0) return;

  const previous = await getRecord(scope, 'transactions', id);
  const transaction = await updateRecord(scope, 'transactions', id, changes);
  if (transaction.parentTransactionId !== null && transaction.weightLb !== previous.weightLb) {
    await addPartsWeight(scope, transaction.parentTransactionId, transaction.weightLb - previous.weightLb);
  }
  await restoreSelectedListItems(scope, [changes]);

  const { recordedAt } = changes;
  if (recordedAt === undefined) return;
  const { records } = await getLoad(scope, transaction);
  for (const record of records) {
    if (record.id !== id) await updateRecord(scope, 'transactions', record.id, { recordedAt });
  }
}

/** Moves part.weightLb from the transaction to a new part of the same load. */
export async function splitTransaction(scope: FarmScope, id: string, part: PartValues): Promise<Transaction> {
  const source = await getRecord(scope, 'transactions', id);
  if (source.deleted) throw new Error(`Cannot split the deleted transaction ${id}`);

  await updateRecord(scope, 'transactions', id, { weightLb: source.weightLb - part.weightLb });
  const loadId = getLoadId(source);
  if (id === loadId) await addPartsWeight(scope, loadId, part.weightLb);
  await restoreSelectedListItems(scope, [part]);
  const values = {
    ...EMPTY_TRANSACTION_DETAILS,
    ...pick(source, INHERITED_KEYS),
    ...part,
    parentTransactionId: loadId,
  };
  return insertRecord(scope, 'transactions', values, await findUnusedPartId(scope, loadId));
}

/** Returns the weight after revertLoad: the scale's, or the sum of the parts when the scale did not weigh the load. */
export function getRevertedWeightLb({ original, records }: Load): number {
  return original.measuredWeightLb ?? sumBy(records, (record) => record.weightLb);
}

/** Merges the parts of the transaction's load into its original, and gives that the reverted weight. */
export async function revertLoad(scope: FarmScope, id: string): Promise<void> {
  const transaction = await getRecord(scope, 'transactions', id);
  const loadId = getLoadId(transaction);
  // A conflict between two devices can leave only some records of a load deleted.
  await restoreLoads(scope, [id]);
  const load = await getLoad(scope, transaction);

  await updateRecord(scope, 'transactions', loadId, { weightLb: getRevertedWeightLb(load), partsWeightLb: null });
  for (const part of load.records.filter((record) => record.id !== loadId)) {
    await updateRecord(scope, 'transactions', part.id, { deleted: true, parentTransactionId: part.id });
  }
}
