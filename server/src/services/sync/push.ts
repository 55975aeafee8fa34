import type { PushRequest, PushResponse, RecordBatch, Rejection } from '@cartload/domain/api/sync';
import { ENTITY_NAMES, type EntityName } from '@cartload/domain/entities/registry';
import { groupBy, isEqual, mapValues, partition, takeWhile } from 'es-toolkit';

import type { Queries, Store } from '../../store/store';
import { loadCaller, type Caller } from '../access';
import { ApiError } from '../api-error';
import { trackBackupDevice } from '../devices';
import { listCreatableIds } from './ended-access';
import { openRecordWriter } from './record-writer';
import { findRecordsById, getJsonByteCount, type AnyRecord } from './records';
import { resolveConflict } from './resolve-conflict';
import { restoreListItems } from './restore-list-items';
import { validateRecords } from './validate-records';

/** The response shares one timeout with a request of up to MAX_BATCH_BYTE_COUNT. */
const MAX_WINNER_BYTE_COUNT = 110_000;

interface EntityBatch {
  entityName: EntityName;
  records: AnyRecord[];
}

interface Resolution {
  entityName: EntityName;
  pushed: AnyRecord;
  stored: AnyRecord | undefined;
  winner: AnyRecord;
}

async function resolveBatch(
  queries: Queries,
  farmId: string,
  { entityName, records }: EntityBatch,
): Promise<Resolution[]> {
  const ids = records.map((record) => record.id);
  const storedRecords = await findRecordsById(queries, farmId, entityName, ids);
  return records.map((pushed) => {
    const stored = storedRecords.get(pushed.id);
    return { entityName, pushed, stored, winner: resolveConflict(pushed, stored) };
  });
}

/** Separates the changes that caller may write from the rest. */
async function partitionByAccess(
  queries: Queries,
  caller: Caller,
  entityName: EntityName,
  changes: Resolution[],
): Promise<[allowed: Resolution[], refused: Resolution[]]> {
  if (caller.access === 'full') return [changes, []];
  const newRecords = changes.filter(({ stored }) => !stored).map(({ pushed }) => pushed);
  const creatableIds = await listCreatableIds(queries, caller, entityName, newRecords);
  return partition(changes, ({ pushed }) => creatableIds.includes(pushed.id));
}

function createAccessRejection({ entityName, pushed }: Resolution): Rejection {
  const message = 'Only new transactions with recordedAt up to device.accessEndedAt, and their new items, are accepted';
  return { entityName, id: pushed.id, reason: 'accessEnded', message };
}

function collectWinners(resolutions: Resolution[]): RecordBatch {
  let byteCount = 0;
  const included = takeWhile(resolutions, ({ winner }) => {
    byteCount += getJsonByteCount(winner);
    return byteCount <= MAX_WINNER_BYTE_COUNT;
  });
  const groups = groupBy(included, ({ entityName }) => entityName);
  return mapValues(groups, (group) => group.map(({ winner }) => winner)) as RecordBatch;
}

async function mergeBatches(queries: Queries, caller: Caller, batches: EntityBatch[]): Promise<PushResponse> {
  const { farmId, lastServerUpdatedAt } = caller.farmState;
  const writer = openRecordWriter(queries, farmId, lastServerUpdatedAt);
  const resolutions: Resolution[] = [];
  const rejections: Rejection[] = [];
  const writtenRecords = new Map<EntityName, AnyRecord[]>();

  // Without access, the stored transactions decide which other records are accepted.
  const orderedBatches =
    caller.access === 'full' ? batches : partition(batches, ({ entityName }) => entityName === 'transactions').flat();

  for (const batch of orderedBatches) {
    const batchResolutions = await resolveBatch(queries, farmId, batch);
    const changes = batchResolutions.filter(({ winner, stored }) => winner !== stored);
    const [allowed, refused] = await partitionByAccess(queries, caller, batch.entityName, changes);
    const records = allowed.map(({ winner }) => winner);
    await writer.writeRecords(batch.entityName, records);
    writtenRecords.set(batch.entityName, records);
    resolutions.push(...batchResolutions);
    rejections.push(...refused.map(createAccessRejection));
  }

  const restoredItems = await restoreListItems(queries, writer, farmId, writtenRecords);
  // A device without access must not read the farm through winners.
  if (caller.access !== 'full') return { rejections, winners: {}, cursorAdvance: null };

  const overridden = resolutions
    .map((resolution) => {
      const restoredItem = restoredItems.get(resolution.entityName)?.find(({ id }) => id === resolution.pushed.id);
      return restoredItem ? { ...resolution, winner: restoredItem } : resolution;
    })
    .filter(({ pushed, winner }) => !isEqual(pushed, winner));
  const needsDownload = overridden.length > 0 || restoredItems.size > 0;
  return {
    rejections,
    winners: collectWinners(overridden),
    cursorAdvance: needsDownload ? null : { from: lastServerUpdatedAt, to: writer.getLastServerUpdatedAt() },
  };
}

export async function pushRecords(store: Store, caller: Caller, request: PushRequest): Promise<PushResponse> {
  const batches = ENTITY_NAMES.map((entityName) => ({
    entityName,
    ...validateRecords(entityName, request.records[entityName] ?? [], caller.farmId),
  }));
  await trackBackupDevice(store, caller);

  const response = await store.runTransaction([caller.farmId], async (queries) => {
    // Read again under the lock, because the session or the farm may have changed while this request waited for it.
    const lockedCaller = await loadCaller(queries, caller.session.id);
    if (request.farmId !== caller.farmId || request.farmId !== lockedCaller.farmId) {
      throw new ApiError('farmMismatch', `farmId must be the session's farm, received ${request.farmId}`);
    }
    if (lockedCaller.access === 'readOnly') throw new ApiError('proRequired', 'clientType desktop needs Pro to write');
    return mergeBatches(
      queries,
      lockedCaller,
      batches.filter(({ records }) => records.length > 0),
    );
  });
  return { ...response, rejections: [...batches.flatMap(({ rejections }) => rejections), ...response.rejections] };
}
