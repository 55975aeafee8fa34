import type { Account } from '@cartload/domain/api/account';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FarmScope } from '@/db/farm-scope';
import { LOCAL_FARM_ID } from '@/db/repositories/active-farm';
import { defineDeviceValue } from '@/db/repositories/device-state';
import { retryRejectedRecords } from '@/db/repositories/sync-outbox';

import { detachOwnedFarm, startFullResync, switchDesktopFarm, switchPhoneFarm } from './account-farm';
import type { SessionState } from './session-state';
import type { SyncDevice } from './sync-device';

interface StoredSession {
  /** `expired` is `signedOut` without the user having asked for it. */
  status: SessionState['status'] | 'expired';
  /** The account that the active farm belongs to. It outlasts a sign-out. */
  lastAccount: Account | null;
}

const storedSession = defineDeviceValue<StoredSession>('session');
const EMPTY_SESSION: StoredSession = { status: 'signedOut', lastAccount: null };

/** Stores the session in the same transaction as the change of farm that it causes. */
export interface SessionManager {
  state: StoreApi<SessionState>;
  /** The account of the stored session, or null when no user is signed in. */
  getAccount(): Account | null;
  hasSessionExpired(): boolean;
  startSession(account: Account): Promise<void>;
  /** Applies a newer Account of the signed-in user, and ignores any other. */
  updateAccount(account: Account): Promise<void>;
  startLocalSession(): Promise<void>;
  /** Keeps the records even on the desktop site, so that unsent edits survive until the next sign-in. */
  expireSession(): Promise<void>;
  endSession(reason: 'signOut' | 'accountDeleted'): Promise<void>;
}

function getSessionState({ status, lastAccount }: StoredSession): SessionState {
  return { status: status === 'expired' ? 'signedOut' : status, account: status === 'signedIn' ? lastAccount : null };
}

/** True when a pull cursor of one account is valid for the other. */
export function hasSameHistory(left: Account, right: Account): boolean {
  return left.farmId === right.farmId && left.syncEpoch === right.syncEpoch;
}

export async function openSessionManager(device: SyncDevice): Promise<SessionManager> {
  const { database, farmData, deviceId } = device;
  const { clientType } = device.services;
  let session = (await database.read(storedSession.get)) ?? EMPTY_SESSION;
  const state = createStore(() => getSessionState(session));
  const getAccount = () => getSessionState(session).account;

  async function saveSession(nextSession: StoredSession, changeRecords?: (scope: FarmScope) => Promise<void>) {
    if (changeRecords) {
      await farmData.write(async (scope) => {
        await changeRecords(scope);
        await storedSession.set(scope, nextSession);
      }, 'sync');
    } else {
      await database.write((connection) => storedSession.set(connection, nextSession));
    }
    session = nextSession;
    state.setState(getSessionState(session));
  }

  function startSession(account: Account): Promise<void> {
    return saveSession({ status: 'signedIn', lastAccount: account }, async (scope) => {
      if (scope.farmId !== account.farmId) {
        if (clientType === 'phone') await switchPhoneFarm(scope, deviceId, session.lastAccount, account);
        else await switchDesktopFarm(scope, account.farmId);
      }
      await startFullResync({ ...scope, farmId: account.farmId }, clientType);
    });
  }

  return {
    state,
    getAccount,
    hasSessionExpired: () => session.status === 'expired',
    startSession,

    async updateAccount(account) {
      const previousAccount = getAccount();
      if (previousAccount?.uid !== account.uid || isEqual(previousAccount, account)) return;
      if (!hasSameHistory(previousAccount, account)) return startSession(account);
      // Any change can allow more: the end of a membership without a license moves accessEndedAt forward.
      const hasAccessChanged = previousAccount.device.access !== account.device.access;
      await saveSession({ ...session, lastAccount: account }, hasAccessChanged ? retryRejectedRecords : undefined);
    },

    async startLocalSession() {
      if (clientType === 'desktop') throw new Error('clientType desktop requires an account');
      await saveSession({ ...session, status: 'local' });
    },

    expireSession: () => saveSession({ ...session, status: 'expired' }),

    endSession(reason) {
      const { lastAccount } = session;
      if (clientType === 'desktop')
        return saveSession(EMPTY_SESSION, (scope) => switchDesktopFarm(scope, LOCAL_FARM_ID));
      if (reason === 'signOut' || !lastAccount) return saveSession({ status: 'signedOut', lastAccount });
      return saveSession(EMPTY_SESSION, (scope) => detachOwnedFarm(scope, deviceId, lastAccount));
    },
  };
}
