import { defineDeviceValue } from './device-state';

export interface SyncProgress {
  completedCount: number;
  totalCount: number;
}

interface PullCheckpoint {
  cursor: string;
  /** Null once the first download of the farm has finished. */
  restoreProgress: SyncProgress | null;
}

/** How far the active farm has been pulled. Without a value, the next pull starts at the first record. */
export const pullCheckpoint = defineDeviceValue<PullCheckpoint>('pullCheckpoint');

/** When the active farm last completed a sync. */
export const storedLastSyncedAt = defineDeviceValue<string>('lastSyncedAt');
