import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionState } from '@/sync/session-state';

import type { CoreRuntime } from './core-runtime';
import type { RuntimePart } from './runtime-part';

export interface AccountRuntime {
  session: StoreApi<SessionState>;
}

export async function startAccountRuntime(_runtime: CoreRuntime): Promise<RuntimePart<AccountRuntime>> {
  const session = createStore<SessionState>(() => ({ status: 'local', account: null }));
  return { members: { session }, stop: async () => undefined };
}
