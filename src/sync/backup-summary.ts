import { formatDayAndTime } from '@/lib/format-date';
import { formatCount, formatNumber } from '@/lib/format-number';

import type { SyncStatus } from './sync-status';

export type BackupState =
  | 'noAccount'
  | 'otherBackupDevice'
  | 'noLicense'
  | 'unsentEdits'
  | 'offline'
  | 'restoring'
  | 'backingUp'
  | 'invalidRecords'
  | 'storageFailure'
  | 'backedUp';

export function getBackupState(isSignedIn: boolean, status: SyncStatus): BackupState {
  if (!isSignedIn) return 'noAccount';
  if (status.access === 'otherBackupDevice' || status.access === 'noLicense') return status.access;
  if (status.access === 'readOnly' && status.unsyncedCount > 0) return 'unsentEdits';
  if (status.failure === 'storage') return 'storageFailure';
  if (status.failure || !status.isOnline) return 'offline';
  if (status.progress?.direction === 'download') return 'restoring';
  if (status.unsyncedCount > status.invalidCount) return 'backingUp';
  if (status.lastSyncedAt === null) return 'restoring';
  return status.invalidCount > 0 ? 'invalidRecords' : 'backedUp';
}

export function formatBackupCaption({ progress, unsyncedCount, lastSyncedAt }: SyncStatus): string {
  if (progress) return `${formatNumber(progress.completedCount)} of ${formatCount(progress.totalCount, 'record')}`;
  const timeLine = lastSyncedAt ? `Last backup: ${formatDayAndTime(lastSyncedAt)}` : 'No backup yet';
  return unsyncedCount > 0 ? `${formatCount(unsyncedCount, 'record')} waiting\n${timeLine}` : timeLine;
}
