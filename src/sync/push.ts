import { MAX_BATCH_BYTE_COUNT, type PushRequest, type PushResponse } from '@cartload/domain/api/sync';
import { groupBy, noop, sumBy } from 'es-toolkit';

import type { FarmScope } from '@/db/farm-scope';
import { pullCheckpoint } from '@/db/repositories/sync-checkpoint';
import {
  countUnsyncedRecords,
  groupByEntity,
  listEntitiesInState,
  listUnsyncedRecords,
  markPushedRecords,
  retryReferencedRecords,
  type EntityRecord,
} from '@/db/repositories/sync-outbox';
import type { SyncState } from '@/db/schema';

import { requireAccount, type CycleContext } from './cycle-context';
import { encodeBody, type EncodedBody } from './request-body';

interface PushBatch {
  records: EntityRecord[];
  body: PushRequest;
  encodedBody: EncodedBody;
}

/** True when there are pending records, and the server may accept some of them. */
export async function hasPushableRecords(context: CycleContext): Promise<boolean> {
  const { access, accessEndedAt } = requireAccount(context).device;
  if (access !== 'full' && accessEndedAt === null) return false;
  return (await context.farmData.read((scope) => listEntitiesInState(scope, 'pending'))).length > 0;
}

/**
 * Pushes the pending records. Requests go one at a time, so each has the whole link. While one is in flight, the
 * previous batch is acknowledged and the next is read and compressed.
 */
export async function pushPendingRecords(context: CycleContext): Promise<void> {
  const { api, farmData, status, writer, signal } = context;
  const counts = await farmData.read(countUnsyncedRecords);
  const totalCount = sumBy(counts, ({ syncState, recordCount }) => (syncState === 'pending' ? recordCount : 0));
  let completedCount = 0;

  function startPush(batch: PushBatch | null) {
    if (!batch) return null;
    const { records, body, encodedBody } = batch;
    const response = api.callRoute('pushRecords', { body, encodedBody, signal });
    // The failure is handled where response is awaited.
    response.catch(noop);
    return { records, response };
  }

  let push = startPush(await prepareBatch(context, []));
  while (push) {
    const { records } = push;
    if (records.length < totalCount && completedCount < totalCount) {
      status.setState({ progress: { direction: 'upload', completedCount, totalCount } });
    }
    const nextBatch = await prepareBatch(context, records);
    const response = await push.response;
    push = startPush(nextBatch);
    await writer.commitBatch(response.winners, (scope) => acknowledgeBatch(scope, records, response));
    completedCount += records.length;
  }
}

/** Returns null when only inFlightRecords are pending. */
async function prepareBatch(context: CycleContext, inFlightRecords: EntityRecord[]): Promise<PushBatch | null> {
  const inFlightIds = inFlightRecords.map(({ record }) => record.id);
  const pendingRecords = await context.farmData.read((scope) =>
    listUnsyncedRecords(scope, 'pending', context.maxPushRecordCount, inFlightIds),
  );
  return pendingRecords.length === 0 ? null : encodeBatch(requireAccount(context).farmId, pendingRecords);
}

/** Encodes records ahead of their request, halving them until they fit MAX_BATCH_BYTE_COUNT. */
function encodeBatch(farmId: string, records: EntityRecord[]): PushBatch {
  const body = { farmId, records: groupByEntity(records) };
  const json = JSON.stringify(body);
  if (json.length > MAX_BATCH_BYTE_COUNT && records.length > 1) {
    return encodeBatch(farmId, records.slice(0, Math.ceil(records.length / 2)));
  }
  return { records, body, encodedBody: encodeBody(json) };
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
  await retryReferencedRecords(scope, groupByEntity(recordsByState.synced ?? []).transactions ?? []);

  const checkpoint = await pullCheckpoint.get(scope);
  if (checkpoint && checkpoint.cursor === response.cursorAdvance?.from) {
    await pullCheckpoint.set(scope, { ...checkpoint, cursor: response.cursorAdvance.to });
  }
}
