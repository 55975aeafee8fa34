import { canReadFarm } from '@cartload/domain/api/account';
import { MAX_BATCH_BYTE_COUNT, MAX_BATCH_RECORD_COUNT, type PullResponse } from '@cartload/domain/api/sync';
import { OLDEST_TIMESTAMP } from '@cartload/domain/entities/common';

import type { RecordChange, Store } from '../../store/store';
import type { Caller } from '../access';
import { trackBackupDevice } from '../devices';
import { listDevicePendingSettings } from '../remote-settings';

interface Page extends Omit<PullResponse, 'account' | 'records'> {
  changes: RecordChange[];
}

export async function pullRecords(store: Store, caller: Caller, requestedSince: string | undefined): Promise<Page> {
  const since = requestedSince && requestedSince > OLDEST_TIMESTAMP ? requestedSince : OLDEST_TIMESTAMP;
  if (!canReadFarm(caller)) {
    return { changes: [], cursor: since, hasMore: false, totalRecordCount: null, pendingCartSettings: [] };
  }
  await trackBackupDevice(store, caller);

  const until = caller.farmState.lastServerUpdatedAt;
  const range = { since, until, maxRecordCount: MAX_BATCH_RECORD_COUNT, maxByteCount: MAX_BATCH_BYTE_COUNT };
  const changes = since < until ? await store.listChanges(caller.farmId, range) : [];
  const cursor = changes.at(-1)?.serverUpdatedAt ?? until;
  return {
    changes,
    cursor,
    hasMore: cursor < until,
    totalRecordCount: requestedSince === undefined ? await store.countRecords(caller.farmId) : null,
    pendingCartSettings: await listDevicePendingSettings(store, caller),
  };
}
