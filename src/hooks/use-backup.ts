import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { countOtherFarmUnsyncedLoads, listUnsyncedRecords, retryRejectedRecords } from '@/db/repositories/sync-outbox';
import { getBackupState, type BackupState } from '@/sync/backup-summary';
import type { SyncStatus } from '@/sync/sync-status';

import { useFarmQuery } from './use-farm-data';

const MAX_LISTED_RECORD_COUNT = 50;

export function useSyncStatus(): SyncStatus {
  return useStore(useRuntime().sync.status);
}

export function useBackupState(): BackupState {
  const { session, sync } = useRuntime();
  const isSignedIn = useStore(session, ({ status }) => status === 'signedIn');
  return useStore(sync.status, (status) => getBackupState(isSignedIn, status));
}

export function useManualBackup() {
  const { farmData, sync } = useRuntime();
  const showToast = useToast();
  return useMutation({
    async mutationFn() {
      await farmData.write(retryRejectedRecords, 'sync');
      if (!(await sync.syncNow())) throw new Error('The sync cycle failed');
    },
    onSuccess() {
      if (sync.status.getState().unsyncedCount === 0) showToast({ message: 'The backup is up to date.' });
    },
    onError: () =>
      showToast({ message: 'The backup didn’t finish. Your records are safe on this device.', isError: true }),
  });
}

export function useInvalidRecords() {
  return useFarmQuery(['invalidRecords'], (scope) => listUnsyncedRecords(scope, 'invalid', MAX_LISTED_RECORD_COUNT));
}

export function useOtherFarmLoadCount(): number {
  return useFarmQuery(['otherFarmLoadCount'], countOtherFarmUnsyncedLoads).data ?? 0;
}
