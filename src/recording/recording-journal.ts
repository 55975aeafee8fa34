// The recorder's only writer. Every write stores the whole RecordingState together with all unsaved unloads, so the
// stored checkpoint moves past an unload only in the transaction that inserts that unload.
import { EventEmitter } from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import type { FarmData } from '@/db/farm-data';
import { defineDeviceValue } from '@/db/repositories/device-state';
import type { Services } from '@/services/services';

import { createJournalBackup, type JournalWrite } from './journal-backup';
import { INITIAL_RECORDING_STATE, type RecordingState } from './recording-state';
import { attachPosition, insertUnload, type Unload } from './unload-record';

const RETRY_INTERVAL_MS = 2000;

const storedState = defineDeviceValue<Pick<JournalWrite, 'revision' | 'state'>>('recordingJournal');

interface WriteStatus {
  /** Oldest first. */
  unsavedUnloads: Unload[];
  hasFailed: boolean;
  /** True when the latest weighed unload got no GPS position. */
  isLastFixMissing: boolean;
}

export interface RecordingJournal {
  state: StoreApi<RecordingState>;
  writeStatus: StoreApi<WriteStatus>;
  /** Applies changes to state and includes them in the next flush. */
  stageChanges(changes: Partial<RecordingState>): void;
  /** Includes unload in the next flush, by default under a new id. */
  stageUnload(unload: Omit<Unload, 'id'>, id?: string): void;
  /** Starts to write what is staged. It never throws: a failure appears in writeStatus and is retried. */
  flush(): void;
  /** Calls listener for each committed unload. Returns a function that removes it. */
  onUnloadSaved(listener: (unload: Unload) => void): () => void;
  stop(): void;
}

interface JournalDependencies {
  deviceId: string;
  database: Database;
  farmData: FarmData;
  services: Pick<Services, 'createId' | 'location' | 'preferenceStorage'>;
}

export async function openRecordingJournal({
  deviceId,
  database,
  farmData,
  services,
}: JournalDependencies): Promise<RecordingJournal> {
  const backup = createJournalBackup(services.preferenceStorage);
  const committed = (await database.read(storedState.get)) ?? { revision: 0, state: INITIAL_RECORDING_STATE };
  const failedWrite = await backup.loadWrite(committed.revision);

  const state = createStore(() => (failedWrite ?? committed).state);
  const writeStatus = createStore<WriteStatus>(() => ({
    unsavedUnloads: failedWrite?.unloads ?? [],
    hasFailed: false,
    isLastFixMissing: false,
  }));
  const events = new EventEmitter<{ saved: [Unload] }>();
  const unsavedPositions = failedWrite?.positions ?? [];
  let { revision } = failedWrite ?? committed;
  let isDirty = failedWrite !== null;
  let isWriting = false;
  let isStopped = false;
  let failedAtMs = -Infinity;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function collectStaged(): JournalWrite {
    revision += 1;
    const unloads = writeStatus.getState().unsavedUnloads;
    return { revision, state: state.getState(), unloads, positions: [...unsavedPositions] };
  }

  async function commitStaged(): Promise<void> {
    const { unloads, positions, ...snapshot } = collectStaged();

    if (unloads.length === 0 && positions.length === 0) {
      // farmData.write would refresh every query and start a sync for each checkpoint.
      await database.write((connection) => storedState.set(connection, snapshot));
    } else {
      await farmData.write(async (scope) => {
        for (const unload of unloads) await insertUnload(scope, deviceId, unload);
        for (const { unload, position } of positions) await attachPosition(scope, unload, position);
        await storedState.set(scope, snapshot);
      });
    }

    backup.removeWrite();
    unsavedPositions.splice(0, positions.length);
    writeStatus.setState(({ unsavedUnloads }) => ({
      unsavedUnloads: unsavedUnloads.slice(unloads.length),
      hasFailed: false,
    }));
    for (const unload of unloads) events.emit('saved', unload);
  }

  async function writeUntilClean(): Promise<void> {
    if (isWriting) return;
    isWriting = true;
    clearTimeout(retryTimer);
    try {
      while (isDirty && !isStopped) {
        isDirty = false;
        await commitStaged();
      }
    } catch {
      backup.saveWrite(collectStaged());
      isDirty = true;
      failedAtMs = Date.now();
      retryTimer = setTimeout(writeUntilClean, RETRY_INTERVAL_MS);
      writeStatus.setState({ hasFailed: true });
    } finally {
      isWriting = false;
    }
  }

  // Called for every sample and background tick, which retries a failed write while Android has paused retryTimer.
  function flush(): void {
    if (isDirty && Math.abs(Date.now() - failedAtMs) >= RETRY_INTERVAL_MS) void writeUntilClean();
  }

  /** An unload or a position does not wait for the retry interval, so that it reaches at least the backup at once. */
  function markUrgent(): void {
    isDirty = true;
    failedAtMs = -Infinity;
  }

  async function locateUnload(unload: Unload): Promise<void> {
    const position = await services.location.getPosition();
    writeStatus.setState({ isLastFixMissing: position === null });
    if (!position) return;
    unsavedPositions.push({ unload, position });
    markUrgent();
    flush();
  }

  flush();

  return {
    state,
    writeStatus,
    flush,
    stageChanges(changes) {
      isDirty = true;
      state.setState(changes);
    },
    stageUnload(values, id = services.createId()) {
      const unload = { ...values, id };
      markUrgent();
      writeStatus.setState(({ unsavedUnloads }) => ({ unsavedUnloads: [...unsavedUnloads, unload] }));
      // The cart is no longer where a recovered unload happened.
      if (unload.measurement) void locateUnload(unload);
    },
    onUnloadSaved(listener) {
      events.on('saved', listener);
      return () => void events.off('saved', listener);
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      events.removeAllListeners();
    },
  };
}
