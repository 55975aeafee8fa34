// A truck holds its loads that are dated after it was last emptied. Once a clock has been set back, times no longer
// give that order, so the device also stores the ids of the emptied loads that have a later date.
import { DAY_MS, MINUTE_MS } from '@cartload/domain/durations';
import { OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';
import { and, eq, gt, inArray, lte, max, notInArray, sql, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { defineDeviceValue } from './device-state';
import { findRecord, matchLiveRecords, upsertRecord } from './records';

/** Another cart's clock can be this far ahead. A later time comes from a clock that is or was wrong. */
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;
/** Longer than a rain delay with a loaded truck. Older loads have left it, even if nobody pressed Empty. */
const MAX_LOAD_AGE_MS = 21 * DAY_MS;

/** Selects the loads that have left the truck. */
export interface TruckCutoff {
  truckId: string;
  emptiedAt: string;
  /** The loads that have left although they are dated after emptiedAt. */
  emptiedLoadIds: string[];
}

export interface TruckLoad extends TruckCutoff {
  /** The sum of every cart's loads on the truck. */
  weightLb: number;
  /** Null for an empty truck. */
  lastLoadedAtMs: number | null;
  /** The loads on the truck that are dated more than MAX_CLOCK_SKEW_MS ahead. */
  futureLoadIds: string[];
}

interface StoredCutoff extends TruckCutoff {
  /** The emptiedAt of the synced status that this cutoff stands for. */
  statusEmptiedAt: string;
}

const defineStoredCutoff = (truckId: string) => defineDeviceValue<StoredCutoff>(`truckCutoff.${truckId}`);
const getLatestTimestamp = () => new Date(Date.now() + MAX_CLOCK_SKEW_MS).toISOString();

function matchLoadsAfter(scope: FarmScope, { truckId, emptiedLoadIds }: TruckCutoff, timestamp: string) {
  return and(
    matchLiveRecords(scope, transactions),
    eq(transactions.truckId, truckId),
    gt(transactions.recordedAt, timestamp),
    notInArray(transactions.id, emptiedLoadIds),
  );
}

function listLoads({ db }: FarmScope, ...conditions: (SQL | undefined)[]) {
  return db
    .select({ id: transactions.id, weightLb: transactions.weightLb })
    .from(transactions)
    .where(and(...conditions));
}

async function getCutoff(scope: FarmScope, truckId: string): Promise<StoredCutoff> {
  const statusEmptiedAt = (await findRecord(scope, 'truckStatuses', truckId))?.emptiedAt ?? OLDEST_TIMESTAMP;
  const stored = await defineStoredCutoff(truckId).get(scope);
  if (stored?.statusEmptiedAt === statusEmptiedAt) return stored;
  // Another device's emptiedAt in the future would hide every load until then.
  const emptiedAt = statusEmptiedAt <= getLatestTimestamp() ? statusEmptiedAt : (stored?.emptiedAt ?? OLDEST_TIMESTAMP);
  return { truckId, statusEmptiedAt, emptiedAt, emptiedLoadIds: stored?.emptiedLoadIds ?? [] };
}

export async function getTruckLoad(scope: FarmScope, truckId: string): Promise<TruckLoad> {
  const cutoff = await getCutoff(scope, truckId);
  const latestTimestamp = getLatestTimestamp();
  const from = new Date(Math.max(Date.parse(cutoff.emptiedAt), Date.now() - MAX_LOAD_AGE_MS)).toISOString();
  const [row] = await scope.db
    .select({ weightLb: sql<number>`total(${transactions.weightLb})`, lastLoadedAt: max(transactions.recordedAt) })
    .from(transactions)
    .where(and(matchLoadsAfter(scope, cutoff, from), lte(transactions.recordedAt, latestTimestamp)));
  const futureLoads = await listLoads(scope, matchLoadsAfter(scope, cutoff, latestTimestamp));
  const futureLoadedAtMs = futureLoads.length > 0 ? Date.now() : null;
  return {
    ...cutoff,
    weightLb: (row?.weightLb ?? 0) + sumBy(futureLoads, (load) => load.weightLb),
    lastLoadedAtMs: row?.lastLoadedAt ? Date.parse(row.lastLoadedAt) : futureLoadedAtMs,
    futureLoadIds: futureLoads.map((load) => load.id),
  };
}

export async function saveTruckCutoff(
  scope: FarmScope,
  { truckId, emptiedAt, emptiedLoadIds }: TruckCutoff,
): Promise<void> {
  await upsertRecord(scope, 'truckStatuses', truckId, { truckId, emptiedAt });
  const cutoff = { truckId, statusEmptiedAt: emptiedAt, emptiedAt, emptiedLoadIds: [] };
  const laterLoads = await listLoads(
    scope,
    matchLoadsAfter(scope, cutoff, emptiedAt),
    inArray(transactions.id, emptiedLoadIds),
  );
  await defineStoredCutoff(truckId).set(scope, { ...cutoff, emptiedLoadIds: laterLoads.map((load) => load.id) });
}

/** Moves a cutoff in the future to the present on this device, so that it selects the same loads but no new one. */
export async function rewindTruckCutoff(scope: FarmScope, truckId: string): Promise<void> {
  const cutoff = await getCutoff(scope, truckId);
  const now = new Date().toISOString();
  if (cutoff.emptiedAt <= now) return;
  const loads = await listLoads(
    scope,
    matchLoadsAfter(scope, cutoff, now),
    lte(transactions.recordedAt, cutoff.emptiedAt),
  );
  const emptiedLoadIds = [...cutoff.emptiedLoadIds, ...loads.map((load) => load.id)];
  await defineStoredCutoff(truckId).set(scope, { ...cutoff, emptiedAt: now, emptiedLoadIds });
}
