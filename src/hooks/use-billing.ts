import type { Entitlement } from '@cartload/domain/plans';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useConfirmation } from '@/context/confirmation-context';
import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { formatCount } from '@/lib/format-number';
import { ApiError } from '@/sync/api-error';
import type { PurchaseOutcome } from '@/sync/billing/billing-service';
import { describeRequestFailure } from '@/sync/describe-request-failure';

const PURCHASE_MESSAGES: Record<Exclude<PurchaseOutcome, 'pending'>, string> = {
  purchased: 'Thank you. Your new plan is active on every device.',
  scheduled: 'Your plan changes when it next renews.',
  cancelled: 'Purchase cancelled. You weren’t charged.',
};

export function useEntitlement(): Entitlement {
  const { billing } = useRuntime();
  return useSyncExternalStore(billing.onChange, billing.getEntitlement);
}

export function usePlanOffers() {
  const { billing } = useRuntime();
  const { licenseCount } = useEntitlement();
  return useQuery({ queryKey: ['planOffers', licenseCount], queryFn: billing.listOffers });
}

/** A failure that concerns money stays on the screen until it is read. */
function useFailureDialog(title: string): (error: unknown) => void {
  const requestConfirmation = useConfirmation();
  return (error) => {
    const cause =
      error instanceof ApiError ? describeRequestFailure(error) : 'The App Store had a problem. Try again in a moment.';
    const message = `${cause} Your plan hasn’t changed.`;
    void requestConfirmation({ title, message, confirmLabel: 'OK', cancelLabel: null });
  };
}

export function usePurchase() {
  const showToast = useToast();
  return useMutation({
    mutationFn: useRuntime().billing.purchase,
    onSuccess(outcome) {
      if (outcome !== 'pending') showToast({ message: PURCHASE_MESSAGES[outcome] });
    },
    onError: useFailureDialog('The purchase didn’t go through'),
  });
}

export function useRestore() {
  const showToast = useToast();
  return useMutation({
    mutationFn: useRuntime().billing.restore,
    onSuccess(entitlement) {
      if (!entitlement) return;
      const message =
        entitlement.tier === 'pro'
          ? `Restored Pro with ${formatCount(entitlement.licenseCount, 'license')}.`
          : 'No Pro subscription was found for this farm.';
      showToast({ message });
    },
    onError: useFailureDialog('Purchases weren’t restored'),
  });
}

export function useSubscriptionManagement() {
  return useMutation({
    mutationFn: useRuntime().billing.manageSubscription,
    onError: useFailureDialog('Subscriptions didn’t open'),
  });
}
