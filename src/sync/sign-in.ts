import { createStore, type StoreApi } from 'zustand/vanilla';

import { MissingSettingError } from '@/services/missing-setting-error';

import { getApiErrorCode } from './api-error';
import type { HttpClient } from './http-client';
import type { SessionManager } from './session-manager';
import type { SyncDevice } from './sync-device';
import type { SyncEngine } from './sync-engine';
import type { TokenStore } from './token-store';

export type SignInFailure = 'configuration' | 'google' | 'server' | 'storage';

interface SignInAttempt {
  isPending: boolean;
  failure: SignInFailure | null;
}

export interface SignInFlow {
  /** A store, because a sign-in by redirect completes at launch, before any screen is mounted. */
  attempt: StoreApi<SignInAttempt>;
  /** Never rejects. Resolves to false when the user cancels, or when attempt holds a failure. */
  signInWithGoogle(): Promise<boolean>;
  /** Signs in with the ID token that the app was launched with, if any. */
  resumeRedirectSignIn(): Promise<boolean>;
  continueWithoutAccount(): Promise<void>;
  /** True when Sign-in is shown because the server ended the session. */
  hasSessionExpired(): boolean;
}

function classifyFailure(error: unknown, hasIdToken: boolean): SignInFailure {
  if (error instanceof MissingSettingError) return 'configuration';
  if (!hasIdToken) return 'google';
  const code = getApiErrorCode(error);
  if (code === null) return 'storage';
  return code === 'unauthenticated' ? 'google' : 'server';
}

export function createSignInFlow(
  { services, deviceId }: SyncDevice,
  dependencies: { sessionManager: SessionManager; tokenStore: TokenStore; http: HttpClient; engine: SyncEngine },
): SignInFlow {
  const { sessionManager, tokenStore, http, engine } = dependencies;
  const attempt = createStore<SignInAttempt>(() => ({ isPending: false, failure: null }));

  async function requestIdToken(): Promise<string | null> {
    if (!services.apiUrl) throw new MissingSettingError('EXPO_PUBLIC_API_URL');
    return services.googleSignIn.requestIdToken();
  }

  async function exchangeIdToken(idToken: string): Promise<void> {
    const body = { idToken, deviceId, deviceName: services.deviceName, clientType: services.clientType };
    const { sessionToken, refreshToken, account } = await http.sendRequest('signIn', { body });
    await tokenStore.setTokens({ sessionToken, refreshToken: refreshToken ?? undefined });
    await sessionManager.startSession(account);
  }

  async function signIn(getIdToken: () => Promise<string | null>): Promise<boolean> {
    let hasIdToken = false;
    attempt.setState({ isPending: true, failure: null });
    try {
      const idToken = await getIdToken();
      if (idToken === null) return false;
      hasIdToken = true;
      await engine.interruptSync(() => exchangeIdToken(idToken));
      return true;
    } catch (error) {
      attempt.setState({ failure: classifyFailure(error, hasIdToken) });
      return false;
    } finally {
      attempt.setState({ isPending: false });
    }
  }

  return {
    attempt,
    signInWithGoogle: () => signIn(requestIdToken),
    resumeRedirectSignIn: () => signIn(() => services.googleSignIn.takeLaunchIdToken()),
    continueWithoutAccount() {
      attempt.setState({ failure: null });
      return sessionManager.startLocalSession();
    },
    hasSessionExpired: sessionManager.hasSessionExpired,
  };
}
