// A copy of what the database refused, kept in a separate store so that it survives the end of the process.
import { noop } from 'es-toolkit';

import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Position } from '@/services/location';

import type { RecordingState } from './recording-state';
import type { Unload } from './unload-record';

const STORAGE_KEY = 'cartload.journalBackup';

/** The content of one database transaction. */
export interface JournalWrite {
  /** Increases with every attempt. A committed revision includes the unloads and positions of all earlier ones. */
  revision: number;
  state: RecordingState;
  unloads: Unload[];
  positions: { unload: Unload; position: Position }[];
}

/** Errors of storage are ignored: a full disk fails both stores, and the journal already reports its own failure. */
export function createJournalBackup(storage: KeyValueStorage) {
  let hasBackup = false;

  return {
    /** Returns the stored write, unless the database has committed it or a later one. */
    async loadWrite(committedRevision: number): Promise<JournalWrite | null> {
      const write = await storage
        .getItem(STORAGE_KEY)
        .then((json) => JSON.parse(json ?? 'null') as JournalWrite | null)
        .catch(() => null);
      hasBackup = write !== null;
      return write && write.revision > committedRevision ? write : null;
    },

    saveWrite(write: JournalWrite): void {
      hasBackup = true;
      storage.setItem(STORAGE_KEY, JSON.stringify(write)).catch(noop);
    },

    removeWrite(): void {
      if (hasBackup) storage.removeItem(STORAGE_KEY).catch(noop);
      hasBackup = false;
    },
  };
}
