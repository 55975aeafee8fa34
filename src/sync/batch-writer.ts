import type { RecordBatch } from '@cartload/domain/api/sync';

import type { FarmScope } from '@/db/farm-scope';
import { listUnpushedPositions, savePosition } from '@/db/repositories/late-positions';
import { mergeServerRecords } from '@/db/repositories/sync-merge';

import type { SyncDevice } from './sync-device';

const MIN_NOTIFICATION_INTERVAL_MS = 2000;

/**
 * Each farmData.write makes every open screen run its queries again. So that a large transfer leaves the screens
 * usable, batches that hold only transactions share one notification per interval.
 */
export interface BatchWriter {
  /** Runs mutation and then merges serverRecords, in one transaction. */
  commitBatch(serverRecords: RecordBatch, mutation: (scope: FarmScope) => Promise<void>): Promise<void>;
  flushNotification(): Promise<void>;
}

export function createBatchWriter({ database, farmData, deviceId, services }: SyncDevice): BatchWriter {
  let notifiedAtMs = Date.now();
  let isNotificationPending = false;

  async function writeAndNotify(mutation: (scope: FarmScope) => Promise<void>): Promise<void> {
    await farmData.write(mutation, 'sync');
    notifiedAtMs = Date.now();
    isNotificationPending = false;
  }

  return {
    async commitBatch(serverRecords, mutation) {
      async function applyBatch(scope: FarmScope): Promise<void> {
        await mutation(scope);
        const positions = await listUnpushedPositions(scope, serverRecords.transactions ?? []);
        await mergeServerRecords(scope, deviceId, serverRecords);
        for (const position of positions) await savePosition(scope, position);
      }

      const { transactions: _transactions, ...otherRecords } = serverRecords;
      const mayChangeCatalog = Object.values(otherRecords).some((records) => records.length > 0);
      if (mayChangeCatalog || Date.now() - notifiedAtMs >= MIN_NOTIFICATION_INTERVAL_MS) {
        return writeAndNotify(applyBatch);
      }
      const farmId = farmData.catalog.getState().farm.id;
      await database.write((connection) => applyBatch({ ...connection, farmId, createId: services.createId }));
      isNotificationPending = true;
    },

    async flushNotification() {
      if (isNotificationPending) await writeAndNotify(async () => undefined);
    },
  };
}
