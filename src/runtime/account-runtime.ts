import type { StoreApi } from 'zustand/vanilla';

import { createAccountActions, type AccountActions } from '@/sync/account-actions';
import { createApiClient, type ApiClient } from '@/sync/api-client';
import { createHttpClient } from '@/sync/http-client';
import { openSessionManager } from '@/sync/session-manager';
import type { SessionState } from '@/sync/session-state';
import { createSignInFlow, type SignInFlow } from '@/sync/sign-in';
import type { SyncDevice } from '@/sync/sync-device';
import { startSyncEngine, type SyncEngine } from '@/sync/sync-engine';
import { createTokenStore } from '@/sync/token-store';

import type { RuntimePart } from './runtime-part';

export interface AccountRuntime {
  session: StoreApi<SessionState>;
  signInFlow: SignInFlow;
  accountActions: AccountActions;
  api: ApiClient;
  sync: Pick<SyncEngine, 'status' | 'syncNow'>;
}

/** Waits for no request, so a slow server never delays recording. */
export async function startAccountRuntime(runtime: SyncDevice): Promise<RuntimePart<AccountRuntime>> {
  const sessionManager = await openSessionManager(runtime);
  const tokenStore = createTokenStore(runtime.services);
  const http = createHttpClient(runtime.services);
  const api = createApiClient(http, tokenStore, sessionManager);
  const engine = await startSyncEngine(runtime, sessionManager, http, api);

  const dependencies = { sessionManager, tokenStore, http, api, engine };
  const signInFlow = createSignInFlow(runtime, dependencies);
  const accountActions = createAccountActions(runtime, dependencies);
  void signInFlow.resumeRedirectSignIn();

  return {
    members: { session: sessionManager.state, signInFlow, accountActions, api, sync: engine },
    stop: engine.stop,
  };
}
