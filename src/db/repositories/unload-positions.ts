import type { TimeRange } from '@cartload/domain/season';
import { and, between, eq, gte, lt, sql } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { matchLiveRecords } from './records';

export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Cells along each side of the bounds. A cell is about as large as the dot that is drawn for it. */
const GRID_SIZE = 48;

/** Returns where the field's loads were unloaded within bounds: one mean position per grid cell, however many loads. */
export function listUnloadPositions(
  scope: FarmScope,
  fieldId: string,
  range: TimeRange,
  { west, south, east, north }: GeoBounds,
): Promise<{ lat: number; lon: number }[]> {
  const { lat, lon, recordedAt } = transactions;
  return scope.db
    .select({ lat: sql<number>`avg(${lat})`, lon: sql<number>`avg(${lon})` })
    .from(transactions)
    .where(
      and(
        matchLiveRecords(scope, transactions),
        eq(transactions.fieldId, fieldId),
        gte(recordedAt, range.from),
        lt(recordedAt, range.to),
        between(lat, south, north),
        between(lon, west, east),
      ),
    )
    .groupBy(sql`round(${lat} / ${(north - south) / GRID_SIZE})`, sql`round(${lon} / ${(east - west) / GRID_SIZE})`);
}
