import { PRO_PLANS } from '@cartload/domain/plans';

import type { StoreBilling } from '@/services/store-billing';

import { ApiError } from '../api-error';
import { createStorelessBilling, type BillingDependencies, type BillingService } from './billing-service';
import { isReceiptRejected, startReceiptSubmitter } from './receipt-submitter';

export function startAppStoreBilling(store: StoreBilling, dependencies: BillingDependencies): BillingService {
  const storelessBilling = createStorelessBilling(dependencies);
  const { state } = storelessBilling;
  const submitter = startReceiptSubmitter(store, state, dependencies);

  /** Asks the server, so that nobody pays while it is unreachable or for a farm that they are leaving. */
  async function requireOwnedFarmId(): Promise<string> {
    const { farmId, role, device } = await dependencies.api.callRoute('getAccount', {});
    if (role !== 'owner' || device.nextFarmId !== null) {
      throw new ApiError('ownerRequired', `role is ${role} and nextFarmId is ${device.nextFarmId}`);
    }
    return farmId;
  }

  return {
    ...storelessBilling,
    canPurchase: true,
    manageSubscription: () => store.showManageSubscriptions(),
    stop: submitter.stop,

    async listOffers() {
      const products = await store.listProducts(PRO_PLANS.map(({ planId }) => planId));
      if (products.length === 0) throw new Error('The store sells none of PRO_PLANS');
      const transactions = await store.listCurrentTransactions();
      return PRO_PLANS.flatMap((plan) => {
        const product = products.find(({ productId }) => productId === plan.planId);
        const isSubscribed = transactions.some(({ productId }) => productId === plan.planId);
        return product ? { ...plan, displayPrice: product.displayPrice, isSubscribed } : [];
      });
    },

    async purchase(planId) {
      const result = await store.purchaseProduct(planId, await requireOwnedFarmId());
      if (result.status === 'pending') state.setState({ pendingStep: 'approval' });
      if (result.status !== 'purchased') return result.status;
      try {
        await submitter.submitTransaction(result.transaction);
        return result.transaction.productId === planId ? 'purchased' : 'scheduled';
      } catch (error) {
        if (isReceiptRejected(error)) throw error;
        state.setState({ pendingStep: 'confirmation' });
        return 'pending';
      }
    },

    async restore() {
      // The server is asked first, because the App Store reports a missing connection as a cancelled sign-in.
      await storelessBilling.restore();
      if (!(await store.syncTransactions())) return null;
      for (const transaction of await store.listCurrentTransactions()) await submitter.submitTransaction(transaction);
      return storelessBilling.getEntitlement();
    },
  };
}
