import type { DeviceStatus } from '@cartload/domain/api/account';
import type { PendingCartSettings } from '@cartload/domain/api/carts';

import type { SyncProgress } from '@/db/repositories/sync-checkpoint';

export interface SyncStatus {
  isOnline: boolean;
  access: DeviceStatus['access'];
  /** Why the last sync failed. `storage` is the device database. */
  failure: 'server' | 'storage' | null;
  /** Set while more than one batch is being transferred. */
  progress: (SyncProgress & { direction: 'upload' | 'download' }) | null;
  /** Records of the active farm that the server does not have, rejected ones included. */
  unsyncedCount: number;
  /** Records that the server rejected as invalid. */
  invalidCount: number;
  /** Null until the first complete sync after a sign-in or a change of farm. */
  lastSyncedAt: string | null;
  /** From the last pull: remote changes to this device's cart that it has not acknowledged. */
  pendingCartSettings: PendingCartSettings[];
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isOnline: true,
  access: 'full',
  failure: null,
  progress: null,
  unsyncedCount: 0,
  invalidCount: 0,
  lastSyncedAt: null,
  pendingCartSettings: [],
};
