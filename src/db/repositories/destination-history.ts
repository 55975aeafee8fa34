import { and, desc, eq, or, sql, type AnyColumn } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions, transfers } from '../schema';
import { matchLiveRecords } from './records';

const PAGE_SIZE = 50;

/** The sort key of the last entry of the previous page. */
export interface HistoryCursor {
  at: string;
  id: string;
}

interface BalanceChange extends HistoryCursor {
  cropId: string | null;
  /** Negative for a transfer out. */
  changeLb: number;
}

interface LoadEntry extends BalanceChange {
  kind: 'load';
  fieldId: string | null;
  truckId: string | null;
  isEstimated: boolean;
}

interface TransferEntry extends BalanceChange {
  kind: 'transfer';
  /** The source of a transfer in, or the target of a transfer out. */
  otherDestinationId: string | null;
  note: string;
}

export type HistoryEntry = LoadEntry | TransferEntry;

interface HistoryPage {
  entries: HistoryEntry[];
  nextCursor: HistoryCursor | null;
}

/** Returns one page of a destination's loads and transfers over all seasons, latest first. */
export async function getHistoryPage(
  scope: FarmScope,
  destinationId: string,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  const candidates = [
    ...(await listLoadEntries(scope, destinationId, cursor)),
    ...(await listTransferEntries(scope, destinationId, cursor)),
  ];
  const entries = orderBy(candidates, ['at', 'id'], ['desc', 'desc']).slice(0, PAGE_SIZE);
  return { entries, nextCursor: entries[PAGE_SIZE - 1] ?? null };
}

function matchBeforeCursor(timeColumn: AnyColumn, idColumn: AnyColumn, cursor: HistoryCursor | null) {
  return cursor ? sql`(${timeColumn}, ${idColumn}) < (${cursor.at}, ${cursor.id})` : undefined;
}

async function listLoadEntries(
  scope: FarmScope,
  destinationId: string,
  cursor: HistoryCursor | null,
): Promise<LoadEntry[]> {
  const { id, recordedAt, cropId, weightLb, fieldId, truckId, isEstimated } = transactions;
  const rows = await scope.db
    .select({ id, at: recordedAt, cropId, changeLb: weightLb, fieldId, truckId, isEstimated })
    .from(transactions)
    .where(
      and(
        matchLiveRecords(scope, transactions),
        eq(transactions.destinationId, destinationId),
        matchBeforeCursor(recordedAt, id, cursor),
      ),
    )
    .orderBy(desc(recordedAt), desc(id))
    .limit(PAGE_SIZE);
  return rows.map((row) => ({ ...row, kind: 'load' }));
}

async function listTransferEntries(
  scope: FarmScope,
  destinationId: string,
  cursor: HistoryCursor | null,
): Promise<TransferEntry[]> {
  const rows = await scope.db
    .select()
    .from(transfers)
    .where(
      and(
        matchLiveRecords(scope, transfers),
        or(eq(transfers.fromDestinationId, destinationId), eq(transfers.toDestinationId, destinationId)),
        matchBeforeCursor(transfers.at, transfers.id, cursor),
      ),
    )
    .orderBy(desc(transfers.at), desc(transfers.id))
    .limit(PAGE_SIZE);

  return rows.map(({ id, at, cropId, note, amountLb, fromDestinationId, toDestinationId }) => {
    const isIncoming = toDestinationId === destinationId;
    const otherDestinationId = isIncoming ? fromDestinationId : toDestinationId;
    return { kind: 'transfer', id, at, cropId, note, otherDestinationId, changeLb: isIncoming ? amountLb : -amountLb };
  });
}
