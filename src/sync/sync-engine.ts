// Decides when to sync. A write or a network event starts a cycle directly, even during a backoff. The periodic sync
// and the retries run from a timer, or from the background tick while Android has paused the timers.
import { MAX_BATCH_RECORD_COUNT } from '@cartload/domain/api/sync';
import { Mutex } from 'async-mutex';
import { sumBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FarmScope } from '@/db/farm-scope';
import { storedLastSyncedAt } from '@/db/repositories/sync-checkpoint';
import { countUnsyncedRecords } from '@/db/repositories/sync-outbox';
import { Deadline } from '@/scale/deadline';

import type { ApiClient } from './api-client';
import { ApiError } from './api-error';
import { createBatchWriter } from './batch-writer';
import type { HttpClient } from './http-client';
import type { SessionManager } from './session-manager';
import { runSyncCycle } from './sync-cycle';
import type { SyncDevice } from './sync-device';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './sync-status';

const SYNC_INTERVAL_MS = 30_000;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;
const MIN_PUSH_RECORD_COUNT = 50;

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Runs a cycle that starts after this call. Resolves to false when it fails or no user is signed in. */
  syncNow(): Promise<boolean>;
  /** Aborts the running cycle, runs operation while no cycle can start, and then syncs. */
  interruptSync<Result>(operation: () => Promise<Result>): Promise<Result>;
  stop(): Promise<void>;
}

async function readStoredStatus(scope: FarmScope): Promise<Partial<SyncStatus>> {
  const counts = await countUnsyncedRecords(scope);
  return {
    unsyncedCount: sumBy(counts, ({ recordCount }) => recordCount),
    invalidCount: sumBy(counts, ({ syncState, recordCount }) => (syncState === 'invalid' ? recordCount : 0)),
    lastSyncedAt: await storedLastSyncedAt.get(scope),
  };
}

export async function startSyncEngine(
  device: SyncDevice,
  sessionManager: SessionManager,
  http: HttpClient,
  api: ApiClient,
): Promise<SyncEngine> {
  const status = createStore(() => INITIAL_SYNC_STATUS);
  const mutex = new Mutex();
  const nextSyncDeadline = new Deadline();
  let abortController = new AbortController();
  let queuedCycle: Promise<boolean> | null = null;
  let failureCount = 0;
  let isStopped = false;

  async function refreshStatus(changes?: Partial<SyncStatus>): Promise<void> {
    const access = sessionManager.getAccount()?.device.access;
    if (!access) return status.setState({ ...INITIAL_SYNC_STATUS, isOnline: status.getState().isOnline });
    const storedStatus = await device.farmData.read(readStoredStatus).catch(() => ({ failure: 'storage' as const }));
    status.setState({ ...changes, ...storedStatus, access });
  }

  async function runCycle(signal: AbortSignal): Promise<boolean> {
    if (signal.aborted || isStopped || !sessionManager.getAccount()) return false;
    nextSyncDeadline.cancel();
    const writer = createBatchWriter(device);
    // Smaller batches after each failure let a link that is too slow for a full one make progress.
    const maxPushRecordCount = Math.max(Math.floor(MAX_BATCH_RECORD_COUNT / 2 ** failureCount), MIN_PUSH_RECORD_COUNT);

    try {
      const context = { ...device, api, sessionManager, status, writer, signal, maxPushRecordCount };
      await runSyncCycle(context).finally(writer.flushNotification);
      failureCount = 0;
      await refreshStatus({ progress: null, failure: null });
      return true;
    } catch (error) {
      if (!signal.aborted) failureCount += 1;
      const failure = error instanceof ApiError ? 'server' : 'storage';
      await refreshStatus({ progress: null, failure: signal.aborted ? null : failure });
      return false;
    } finally {
      if (!isStopped && sessionManager.getAccount()) nextSyncDeadline.start(getDelayMs(failureCount), requestSync);
    }
  }

  function syncNow(): Promise<boolean> {
    http.abortOverdueRequests();
    const { signal } = abortController;
    queuedCycle ??= mutex.runExclusive(() => {
      if (!signal.aborted) queuedCycle = null;
      return runCycle(signal);
    });
    return queuedCycle;
  }

  function requestSync(): void {
    if (status.getState().isOnline) void syncNow();
  }

  function abortCycles(): void {
    abortController.abort();
    abortController = new AbortController();
    queuedCycle = null;
  }

  await refreshStatus();
  const removeChangeListener = device.farmData.onChange((source) => {
    if (!sessionManager.getAccount()) return;
    void refreshStatus();
    if (source === 'local') requestSync();
  });
  const removeNetworkListener = device.services.network.subscribe((isOnline) => {
    status.setState({ isOnline });
    failureCount = 0;
    // A request on the lost connection would delay the next cycle until its timeout.
    if (!isOnline) abortCycles();
    requestSync();
  });
  const removeTickListener = device.services.backgroundExecution.onTick(() => {
    http.abortOverdueRequests();
    nextSyncDeadline.expireIfDue();
  });

  return {
    status,
    syncNow,

    async interruptSync(operation) {
      abortCycles();
      try {
        return await mutex.runExclusive(operation);
      } finally {
        await refreshStatus();
        requestSync();
      }
    },

    async stop() {
      isStopped = true;
      removeChangeListener();
      removeNetworkListener();
      removeTickListener();
      nextSyncDeadline.cancel();
      abortCycles();
      await mutex.waitForUnlock();
    },
  };
}

function getDelayMs(failureCount: number): number {
  if (failureCount === 0) return SYNC_INTERVAL_MS;
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
