import { canReadFarm } from '@cartload/domain/api/account';
import type { Cart } from '@cartload/domain/entities/cart';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { pullCheckpoint } from '@/db/repositories/sync-checkpoint';

import { useAccount } from './use-account';
import { useCatalog } from './use-catalog';
import { useFarmQuery } from './use-farm-data';

interface ScaleCarts {
  availableCarts: Cart[];
  /** True when a cart is unavailable until the restore has finished. */
  isWaitingForRestore: boolean;
}

function useIsRestoreUnfinished(): boolean {
  const account = useAccount();
  const hasSynced = useStore(useRuntime().sync.status, ({ lastSyncedAt }) => lastSyncedAt !== null);
  const { data: checkpoint } = useFarmQuery(['pullCheckpoint'], pullCheckpoint.get);
  if (account && canReadFarm(account.device)) return !hasSynced;
  // A sign-out or a loss of access can leave a restore half done.
  return Boolean(checkpoint?.restoreProgress);
}

/**
 * The carts that this device may record for. A cart's next load number follows its loads on this device, so taking one
 * over before they are all restored would repeat a number.
 */
export function useScaleCarts(): ScaleCarts {
  const { deviceId } = useRuntime();
  const { carts } = useCatalog();
  const isRestoreUnfinished = useIsRestoreUnfinished();
  const availableCarts = carts.filter((cart) => !isRestoreUnfinished || cart.recordingDeviceId === deviceId);
  return { availableCarts, isWaitingForRestore: availableCarts.length < carts.length };
}
