import type { Account } from '@cartload/domain/api/account';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from './api-client';
import { ApiError } from './api-error';
import type { BatchWriter } from './batch-writer';
import type { SessionManager } from './session-manager';
import type { SyncDevice } from './sync-device';
import type { SyncStatus } from './sync-status';

/** What one sync cycle works with. Nothing else changes the active farm while it runs. */
export interface CycleContext extends SyncDevice {
  api: ApiClient;
  sessionManager: SessionManager;
  status: StoreApi<SyncStatus>;
  writer: BatchWriter;
  signal: AbortSignal;
  maxPushRecordCount: number;
}

export function requireAccount({ sessionManager }: CycleContext): Account {
  const account = sessionManager.getAccount();
  if (!account) throw new ApiError('unauthenticated', 'The session ended during a sync');
  return account;
}
