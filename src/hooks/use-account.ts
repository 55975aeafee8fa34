import type { Account } from '@cartload/domain/api/account';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useConfirmation } from '@/context/confirmation-context';
import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { describeRequestFailure } from '@/sync/describe-request-failure';

export function useAccount(): Account | null {
  return useStore(useRuntime().session, (state) => state.account);
}

/** A failure is shown to the user in a toast. */
function useAccountMutation(mutationFn: () => Promise<void>, onSuccess?: () => void) {
  const showToast = useToast();
  return useMutation({
    mutationFn,
    onSuccess,
    onError: (error) => showToast({ message: describeRequestFailure(error), isError: true }),
  });
}

/** The next sign-in then opens on the first tab. */
function resetNavigation(): void {
  router.dismissTo('/');
}

export function useSignOut() {
  return useAccountMutation(useRuntime().accountActions.signOut, resetNavigation);
}

export function useAccountDeletion() {
  return useAccountMutation(useRuntime().accountActions.deleteAccount, resetNavigation);
}

export function useBackupDeviceClaim() {
  return useAccountMutation(useRuntime().accountActions.claimBackupDevice);
}

/** Explains why the team's records have left the screens when a membership ends. */
export function useMembershipEndNotice(): void {
  const { session } = useRuntime();
  const requestConfirmation = useConfirmation();
  useEffect(
    () =>
      session.subscribe(({ account }, previousState) => {
        if (previousState.account?.role !== 'member' || account?.role !== 'owner') return;
        void requestConfirmation({
          title: 'You are no longer on the team',
          message: 'This device now shows your own farm, and new loads are saved there. The team keeps its records.',
          confirmLabel: 'OK',
          cancelLabel: null,
        });
      }),
    [session, requestConfirmation],
  );
}
