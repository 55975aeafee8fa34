import { formatDayAndTime } from '@/lib/format-date';
import { formatCount, formatNumber } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import type { SyncStatus } from './sync-status';

export type BackupState =
  | 'noAccount'
  | 'otherBackupDevice'
  | 'noLicense'
  | 'offline'
  | 'restoring'
  | 'backingUp'
  | 'invalidRecords'
  | 'storageFailure'
  | 'backedUp';

export function getBackupState(isSignedIn: boolean, status: SyncStatus): BackupState {
  if (!isSignedIn) return 'noAccount';
  if (status.access === 'otherBackupDevice' || status.access === 'noLicense') return status.access;
  if (status.failure === 'storage') return 'storageFailure';
  if (status.failure || !status.isOnline) return 'offline';
  if (status.progress?.direction === 'download') return 'restoring';
  if (status.unsyncedCount > status.invalidCount) return 'backingUp';
  if (status.lastSyncedAt === null) return 'restoring';
  return status.invalidCount > 0 ? 'invalidRecords' : 'backedUp';
}

/** For example "1,500 of 4,000 records", or "3 records waiting · Last backup: Today, 2:41 PM". */
export function formatBackupCaption({ progress, unsyncedCount, lastSyncedAt }: SyncStatus): string {
  if (progress) return `${formatNumber(progress.completedCount)} of ${formatCount(progress.totalCount, 'record')}`;
  return joinCaption(
    unsyncedCount > 0 && `${formatCount(unsyncedCount, 'record')} waiting`,
    lastSyncedAt ? `Last backup: ${formatDayAndTime(lastSyncedAt)}` : 'No backup yet',
  );
}
