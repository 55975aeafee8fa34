// Every cart sends a live reading every 2 s, and a database round trip costs more than the rest of that request.
// Concurrent requests therefore share one statement. Nothing is cached: a statement starts after all of its calls.
import { setTimeout as delay } from 'node:timers/promises';

import DataLoader from 'dataloader';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop, sortBy, uniqBy } from 'es-toolkit';

import type { StoredLiveReading } from '../rows';
import { liveReadings } from './account-schema';
import { prepareSessionContextQuery } from './session-context-query';
import { prepareUpsert } from './upsert-query';

const SESSION_BATCH_INTERVAL_MS = 5;
/** No user waits for the response to a live reading. */
const READING_BATCH_INTERVAL_MS = 15;

/** Batches start at least intervalMs apart, so on an idle server a call runs at once. */
function batchCalls<Input, Output>(
  intervalMs: number,
  runBatch: DataLoader.BatchLoadFn<Input, Output>,
): (input: Input) => Promise<Output> {
  let intervalEnd = Promise.resolve();
  const loader = new DataLoader(runBatch, {
    cache: false,
    batchScheduleFn(startBatch) {
      intervalEnd = intervalEnd.then(startBatch).then(() => delay(intervalMs));
    },
  });
  return (input) => loader.load(input);
}

export function createBatchedQueries(db: NodePgDatabase) {
  const upsertReadings = prepareUpsert(db, liveReadings);
  return {
    findSessionContext: batchCalls(SESSION_BATCH_INTERVAL_MS, prepareSessionContextQuery(db)),

    upsertLiveReading: batchCalls<StoredLiveReading, void>(READING_BATCH_INTERVAL_MS, async (readings) => {
      const latestReadings = uniqBy(readings.toReversed(), ({ farmId, cartId }) => `${farmId} ${cartId}`);
      // Locking in a fixed order prevents deadlocks.
      await upsertReadings(sortBy(latestReadings, ['farmId', 'cartId']));
      return readings.map(noop);
    }),
  };
}
