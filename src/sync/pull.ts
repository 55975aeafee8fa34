import { canReadFarm } from '@cartload/domain/api/account';
import type { PullResponse } from '@cartload/domain/api/sync';
import { isEqual, noop, sumBy } from 'es-toolkit';

import { pullCheckpoint, type SyncProgress } from '@/db/repositories/sync-checkpoint';

import { requireAccount, type CycleContext } from './cycle-context';
import { downloadPage } from './download-page';
import { hasSameHistory } from './session-manager';

/** Returns a function that pulls and stores the next page, and resolves to true when more pages remain. */
export function createPagePuller(context: CycleContext): () => Promise<boolean> {
  const { database, sessionManager, status, writer } = context;
  let prefetch: { since: string; page: Promise<PullResponse> } | null = null;

  return async function pullPage() {
    const previousAccount = requireAccount(context);
    const checkpoint = await database.read(pullCheckpoint.get);
    const since = checkpoint?.cursor;
    const page = await (prefetch && prefetch.since === since ? prefetch.page : downloadPage(context, since));
    prefetch = null;

    await sessionManager.updateAccount(page.account);
    if (!isEqual(page.pendingCartSettings, status.getState().pendingCartSettings)) {
      status.setState({ pendingCartSettings: page.pendingCartSettings });
    }
    if (!hasSameHistory(previousAccount, page.account)) return true;
    if (!canReadFarm(page.account.device)) return false;

    if (page.hasMore) {
      // The next page downloads while this one is stored. Its failure is handled where it is awaited.
      prefetch = { since: page.cursor, page: downloadPage(context, page.cursor) };
      prefetch.page.catch(noop);
    }

    const recordCount = sumBy(Object.values(page.records), (records) => records.length);
    const restoreProgress = page.hasMore ? advanceProgress(checkpoint?.restoreProgress, page, recordCount) : null;
    const nextCheckpoint = { cursor: page.cursor, restoreProgress };
    if (recordCount > 0) {
      await writer.commitBatch(page.records, (scope) => pullCheckpoint.set(scope, nextCheckpoint));
    } else if (!isEqual(checkpoint, nextCheckpoint)) {
      await database.write((connection) => pullCheckpoint.set(connection, nextCheckpoint));
    }
    status.setState({ progress: restoreProgress && { ...restoreProgress, direction: 'download' } });
    return page.hasMore;
  };
}

function advanceProgress(
  progress: SyncProgress | null | undefined,
  page: PullResponse,
  recordCount: number,
): SyncProgress | null {
  const totalCount = page.totalRecordCount ?? progress?.totalCount;
  if (!totalCount) return null;
  return { completedCount: Math.min((progress?.completedCount ?? 0) + recordCount, totalCount), totalCount };
}
