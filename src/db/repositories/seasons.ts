import { getSeasonRange, getSeasonYear } from '@cartload/domain/season';
import { and, gte, min } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { transactions } from '../schema';
import { getRecord, matchLiveRecords } from './records';

/** Returns the seasons that contain a load, oldest first, with one index seek per season. */
export async function listSeasonYears(scope: FarmScope): Promise<number[]> {
  const { seasonStartMonth } = await getRecord(scope, 'farms', scope.farmId);
  const seasonYears: number[] = [];
  let recordedAt = await findFirstRecordedAt(scope, '');
  while (recordedAt !== null) {
    const seasonYear = getSeasonYear(new Date(recordedAt), seasonStartMonth);
    seasonYears.push(seasonYear);
    recordedAt = await findFirstRecordedAt(scope, getSeasonRange(seasonYear, seasonStartMonth).to);
  }
  return seasonYears;
}

async function findFirstRecordedAt(scope: FarmScope, from: string): Promise<string | null> {
  const [row] = await scope.db
    .select({ recordedAt: min(transactions.recordedAt) })
    .from(transactions)
    .where(and(matchLiveRecords(scope, transactions), gte(transactions.recordedAt, from)));
  return row?.recordedAt ?? null;
}
