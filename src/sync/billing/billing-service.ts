import { FREE_ENTITLEMENT, type Entitlement } from '@cartload/domain/plans';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountActions } from '../account-actions';
import type { ApiClient } from '../api-client';
import type { SessionState } from '../session-state';
import type { SyncEngine } from '../sync-engine';

export interface PlanOffer {
  planId: string;
  licenseCount: number;
  /** The price of one year. */
  displayPrice: string;
  /** True when this device's store account has an active subscription to the plan. */
  isSubscribed: boolean;
}

/** `scheduled` is a downgrade, which starts at the next renewal. After `pending`, see BillingState.pendingStep. */
export type PurchaseOutcome = 'purchased' | 'scheduled' | 'pending' | 'cancelled';

export interface BillingState {
  /** What a purchase still needs: `approval` in the store, or `confirmation` of its receipt by the server. */
  pendingStep: 'approval' | 'confirmation' | null;
}

/** Only the server grants an entitlement. A purchase or a restore that fails rejects and leaves it unchanged. */
export interface BillingService {
  /** False on a device without a store, which can only restore the farm's plan from the server. */
  canPurchase: boolean;
  state: StoreApi<BillingState>;
  /** The last known entitlement, which also applies offline. */
  getEntitlement(): Entitlement;
  /** Returns a function that removes the listener. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
  listOffers(): Promise<PlanOffer[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  /** Resolves to null when the user cancels the store's sign-in. */
  restore(): Promise<Entitlement | null>;
  manageSubscription(): Promise<void>;
  stop(): void;
}

export interface BillingDependencies {
  api: ApiClient;
  session: StoreApi<SessionState>;
  accountActions: Pick<AccountActions, 'applyAccount'>;
  sync: Pick<SyncEngine, 'status'>;
}

async function rejectStoreRequest(): Promise<never> {
  throw new Error('canPurchase is false on this device');
}

export function createStorelessBilling({ api, session, accountActions }: BillingDependencies): BillingService {
  const selectEntitlement = ({ account }: SessionState) => account?.entitlement ?? FREE_ENTITLEMENT;
  const getEntitlement = () => selectEntitlement(session.getState());

  return {
    canPurchase: false,
    state: createStore<BillingState>(() => ({ pendingStep: null })),
    getEntitlement,
    onChange: (listener) =>
      session.subscribe((state, previousState) => {
        if (selectEntitlement(state) !== selectEntitlement(previousState)) listener(selectEntitlement(state));
      }),

    async restore() {
      await accountActions.applyAccount(await api.callRoute('getAccount', {}));
      return getEntitlement();
    },

    listOffers: rejectStoreRequest,
    purchase: rejectStoreRequest,
    manageSubscription: rejectStoreRequest,
    stop: () => undefined,
  };
}
