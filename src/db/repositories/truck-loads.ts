import { DAY_MS, MINUTE_MS } from '@cartload/domain/durations';
import { OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';
import { and, eq, gt, lte, max, sql } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { findRecord, matchLiveRecords, upsertRecord } from './records';

/** Another cart's clock can be this far ahead. A load dated later than that is not on the truck now. */
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;
/** Longer than a rain delay with a loaded truck. Older loads have left it, even if nobody pressed Empty. */
const MAX_LOAD_AGE_MS = 21 * DAY_MS;

export interface TruckLoad {
  truckId: string;
  emptiedAt: string;
  /** The sum of every cart's loads onto the truck after emptiedAt. */
  weightLb: number;
  /** Null for an empty truck. */
  lastLoadedAtMs: number | null;
}

export async function getTruckLoad(scope: FarmScope, truckId: string): Promise<TruckLoad> {
  const latestTimestamp = new Date(Date.now() + MAX_CLOCK_SKEW_MS).toISOString();
  const status = await findRecord(scope, 'truckStatuses', truckId);
  // An emptiedAt in the future would hide every load until then.
  const emptiedAt = status && status.emptiedAt <= latestTimestamp ? status.emptiedAt : OLDEST_TIMESTAMP;
  const fromMs = Math.max(Date.parse(emptiedAt), Date.now() - MAX_LOAD_AGE_MS);
  const [row] = await scope.db
    .select({ weightLb: sql<number>`total(${transactions.weightLb})`, lastLoadedAt: max(transactions.recordedAt) })
    .from(transactions)
    .where(
      and(
        matchLiveRecords(scope, transactions),
        eq(transactions.truckId, truckId),
        gt(transactions.recordedAt, new Date(fromMs).toISOString()),
        lte(transactions.recordedAt, latestTimestamp),
      ),
    );
  const lastLoadedAtMs = row?.lastLoadedAt ? Date.parse(row.lastLoadedAt) : null;
  return { truckId, emptiedAt, weightLb: row?.weightLb ?? 0, lastLoadedAtMs };
}

export async function saveTruckEmptiedAt(
  scope: FarmScope,
  { truckId, emptiedAt }: Pick<TruckLoad, 'truckId' | 'emptiedAt'>,
): Promise<void> {
  await upsertRecord(scope, 'truckStatuses', truckId, { truckId, emptiedAt });
}
