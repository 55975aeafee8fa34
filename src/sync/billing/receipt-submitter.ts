// A store transaction is finished only after the server has recorded it. Until then the store keeps it, so a payment
// survives a lost connection and a killed app.
import { noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { StoreBilling, StoreTransaction } from '@/services/store-billing';

import { getApiErrorCode } from '../api-error';
import type { BillingDependencies, BillingState } from './billing-service';

/** True when submitting the same receipt again cannot succeed. */
export function isReceiptRejected(error: unknown): boolean {
  const code = getApiErrorCode(error);
  return code === 'invalidReceipt' || code === 'otherFarmReceipt';
}

export function startReceiptSubmitter(
  store: StoreBilling,
  state: StoreApi<BillingState>,
  { api, accountActions, sync }: BillingDependencies,
) {
  let isRetryNeeded = true;

  async function submitTransaction({ transactionId, signedTransaction }: StoreTransaction): Promise<void> {
    try {
      await accountActions.applyAccount(await api.callRoute('submitReceipt', { body: { signedTransaction } }));
      await store.finishTransaction(transactionId);
      state.setState({ pendingStep: null });
    } catch (error) {
      if (isReceiptRejected(error)) state.setState({ pendingStep: null });
      else isRetryNeeded = true;
      throw error;
    }
  }

  async function submitUnfinishedTransactions(): Promise<void> {
    isRetryNeeded = false;
    for (const transaction of await store.listUnfinishedTransactions()) {
      await submitTransaction(transaction).catch(noop);
    }
  }

  const updates = store.addListener('onTransactionUpdate', ({ transaction }) => {
    submitTransaction(transaction).catch(noop);
  });
  const unsubscribeFromSync = sync.status.subscribe(({ lastSyncedAt }, previousStatus) => {
    if (lastSyncedAt === previousStatus.lastSyncedAt) return;
    // Null follows a change of farm, and the next farm may own a receipt that this one was refused.
    if (lastSyncedAt === null) isRetryNeeded = true;
    else if (isRetryNeeded) void submitUnfinishedTransactions();
  });

  return {
    submitTransaction,
    stop(): void {
      updates.remove();
      unsubscribeFromSync();
    },
  };
}
