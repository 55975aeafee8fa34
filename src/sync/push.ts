import { MAX_BATCH_BYTE_COUNT, type PushResponse } from '@cartload/domain/api/sync';
import { groupBy, sumBy, takeWhile } from 'es-toolkit';

import type { FarmScope } from '@/db/farm-scope';
import { pullCheckpoint } from '@/db/repositories/sync-checkpoint';
import {
  countUnsyncedRecords,
  groupByEntity,
  listEntitiesInState,
  listUnsyncedRecords,
  markPushedRecords,
  type EntityRecord,
} from '@/db/repositories/sync-outbox';
import type { SyncState } from '@/db/schema';

import { requireAccount, type CycleContext } from './cycle-context';

/** True when there are pending records, and the server may accept some of them. */
export async function hasPushableRecords(context: CycleContext): Promise<boolean> {
  const { access, accessEndedAt } = requireAccount(context).device;
  if (access !== 'full' && accessEndedAt === null) return false;
  return (await context.farmData.read((scope) => listEntitiesInState(scope, 'pending'))).length > 0;
}

/** Pushes batches until no record is pending. */
export async function pushPendingRecords(context: CycleContext): Promise<void> {
  const { api, farmData, status, writer, signal, maxPushRecordCount } = context;
  const { farmId } = requireAccount(context);
  const counts = await farmData.read(countUnsyncedRecords);
  const totalCount = sumBy(counts, ({ syncState, recordCount }) => (syncState === 'pending' ? recordCount : 0));
  const readBatch = () => farmData.read((scope) => readPendingBatch(scope, maxPushRecordCount));
  let completedCount = 0;

  for (let batch = await readBatch(); batch.length > 0; batch = await readBatch()) {
    if (batch.length < totalCount && completedCount < totalCount) {
      status.setState({ progress: { direction: 'upload', completedCount, totalCount } });
    }
    const response = await api.callRoute('pushRecords', { body: { farmId, records: groupByEntity(batch) }, signal });
    await writer.commitBatch(response.winners, (scope) => acknowledgeBatch(scope, batch, response));
    completedCount += batch.length;
  }
}

async function readPendingBatch(scope: FarmScope, maxRecordCount: number): Promise<EntityRecord[]> {
  let jsonLength = 0;
  return takeWhile(await listUnsyncedRecords(scope, 'pending', maxRecordCount), ({ record }) => {
    jsonLength += JSON.stringify(record).length;
    return jsonLength <= MAX_BATCH_BYTE_COUNT;
  });
}

async function acknowledgeBatch(scope: FarmScope, batch: EntityRecord[], response: PushResponse): Promise<void> {
  const reasons = new Map(response.rejections.map(({ entityName, id, reason }) => [`${entityName}/${id}`, reason]));
  const recordsByState = groupBy(
    batch,
    ({ entityName, record }) => reasons.get(`${entityName}/${record.id}`) ?? 'synced',
  );
  for (const [syncState, records] of Object.entries(recordsByState)) {
    await markPushedRecords(scope, records, syncState as SyncState);
  }

  const checkpoint = await pullCheckpoint.get(scope);
  if (checkpoint && checkpoint.cursor === response.cursorAdvance?.from) {
    await pullCheckpoint.set(scope, { ...checkpoint, cursor: response.cursorAdvance.to });
  }
}
