import type { Account } from '@cartload/domain/api/account';
import { noop } from 'es-toolkit';

import { isOtherFarm } from '@/db/repositories/active-farm';

import { isRecordMoveRequested } from './account-farm';
import type { ApiClient } from './api-client';
import { ApiError } from './api-error';
import type { HttpClient } from './http-client';
import type { SessionManager } from './session-manager';
import type { SyncDevice } from './sync-device';
import type { SyncEngine } from './sync-engine';
import type { TokenStore } from './token-store';

/** An action that needs the server rejects with an ApiError. */
export interface AccountActions {
  /** Stores an Account that a route returned, and starts a sync. */
  applyAccount(account: Account): Promise<void>;
  /** Moves the free plan's backup to this device. */
  claimBackupDevice(): Promise<void>;
  /**
   * Syncs, joins the team and activates its farm, whose records then download in the background. With
   * shouldMoveRecords, a phone adds its records to the team. The user's own farm keeps them in either case.
   */
  joinTeam(code: string, options: { shouldMoveRecords: boolean }): Promise<void>;
  /** Syncs, leaves the team and activates the user's own farm. */
  leaveTeam(): Promise<void>;
  /** A phone keeps its records and needs no connection. The desktop site deletes its copy, unsent edits included. */
  signOut(): Promise<void>;
  /** A member first syncs with the team. A phone keeps the user's own records, as records without an account. */
  deleteAccount(): Promise<void>;
}

interface Dependencies {
  sessionManager: SessionManager;
  tokenStore: TokenStore;
  http: HttpClient;
  api: ApiClient;
  engine: SyncEngine;
}

export function createAccountActions(
  { services, database, farmData, recorder }: SyncDevice,
  { sessionManager, tokenStore, http, api, engine }: Dependencies,
): AccountActions {
  function requireAnsweredPrompts(): void {
    const farmId = farmData.catalog.getState().farm.id;
    if (recorder.state.getState().recoveryPrompts.some(({ context }) => !isOtherFarm(context.farmId, farmId))) {
      throw new ApiError('promptUnanswered', `A recovery prompt of farm ${farmId} is open`);
    }
  }

  /** Afterwards the previous farm may no longer accept this device's edits. */
  async function syncBeforeFarmChange(): Promise<void> {
    if (!(await engine.syncNow())) throw new ApiError('unreachable', 'The sync before a change of farm failed');
  }

  async function changeMembership(requestChange: () => Promise<Account>): Promise<void> {
    await syncBeforeFarmChange();
    await engine.interruptSync(async () => {
      await sessionManager.updateAccount(await requestChange());
    });
    await waitForFarmChange();
  }

  /** Also resolves when the sync fails. The membership has changed by then, and a later sync completes the switch. */
  function waitForFarmChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = sessionManager.state.subscribe(({ account }) => {
        if (!account?.device.nextFarmId) resolve();
      });
      void engine.syncNow().then(unsubscribe).then(resolve);
    });
  }

  async function endSession(reason: 'signOut' | 'accountDeleted'): Promise<void> {
    await sessionManager.endSession(reason);
    // Tokens that cannot be removed are never read again, because the stored session has ended.
    await tokenStore.setTokens(null).catch(noop);
  }

  async function revokeSession(): Promise<void> {
    const tokens = await tokenStore.getTokens().catch(() => null);
    const revocation = http.sendRequest('signOut', { body: { refreshToken: tokens?.refreshToken } });
    // Only the server can remove an HttpOnly cookie.
    if (services.clientType === 'desktop') await revocation;
    else revocation.catch(noop);
  }

  return {
    applyAccount: (account) => engine.interruptSync(() => sessionManager.updateAccount(account)),

    claimBackupDevice: () =>
      engine.interruptSync(async () => sessionManager.updateAccount(await api.callRoute('claimBackupDevice', {}))),

    joinTeam: (code, { shouldMoveRecords }) =>
      changeMembership(async () => {
        if (!shouldMoveRecords) requireAnsweredPrompts();
        await database.write((connection) => isRecordMoveRequested.set(connection, shouldMoveRecords || null));
        return api.callRoute('joinTeam', { body: { code } });
      }),

    leaveTeam: () =>
      changeMembership(() => {
        requireAnsweredPrompts();
        return api.callRoute('leaveTeam', {});
      }),

    signOut: () =>
      engine.interruptSync(async () => {
        await revokeSession();
        await endSession('signOut');
      }),

    async deleteAccount() {
      if (sessionManager.getAccount()?.role === 'member') await syncBeforeFarmChange();
      await engine.interruptSync(async () => {
        await api.callRoute('deleteAccount', {});
        await endSession('accountDeleted');
      });
    },
  };
}
