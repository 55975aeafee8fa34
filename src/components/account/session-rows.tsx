import type { Account } from '@cartload/domain/api/account';
import type { ClientType } from '@cartload/domain/plans';
import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { useConfirmation } from '@/context/confirmation-context';
import { useRuntime } from '@/context/runtime-context';
import { useAccountDeletion, useSignOut } from '@/hooks/use-account';
import { formatCount } from '@/lib/format-number';

function getSignOutMessage(clientType: ClientType, unsyncedCount: number): string {
  const backupText =
    unsyncedCount === 0
      ? 'Everything is backed up.'
      : `${formatCount(unsyncedCount, 'record is', 'records are')} not backed up yet.`;
  return clientType === 'phone'
    ? `${backupText} Your records stay on this device, and the backup continues when you sign in to this account again.`
    : `${backupText} Signing out removes all of the farm’s records from this browser.`;
}

function getDeletionMessage(clientType: ClientType, { role }: Account): string {
  return [
    'This deletes your account and your own farm’s backup for good.',
    role === 'member' && 'Your team keeps its records.',
    role === 'owner' && clientType === 'phone' && 'The records on this device stay here.',
    'It does not cancel an App Store subscription.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function SessionRows({ account }: { account: Account }) {
  const { services, sync } = useRuntime();
  const { clientType } = services;
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  const finalSync = useMutation({ mutationFn: sync.syncNow });
  const isSigningOut = finalSync.isPending || signOut.isPending;
  const isBusy = isSigningOut || deletion.isPending;

  async function confirmSignOut() {
    if (clientType === 'desktop' && sync.status.getState().unsyncedCount > 0) await finalSync.mutateAsync();
    const { unsyncedCount } = sync.status.getState();
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: getSignOutMessage(clientType, unsyncedCount),
      confirmLabel: 'Sign out',
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) signOut.mutate();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: getDeletionMessage(clientType, account),
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <RowGroup>
      <ItemRow
        icon="logout"
        tone="neutral"
        title="Sign out"
        trailing={isSigningOut && <ActivityIndicator aria-label="Signing out" />}
        onPress={isBusy ? undefined : confirmSignOut}
      />
      <ItemRow
        icon="account-remove"
        tone="error"
        title="Delete account"
        trailing={deletion.isPending && <ActivityIndicator aria-label="Deleting account" />}
        onPress={isBusy ? undefined : confirmDeletion}
      />
    </RowGroup>
  );
}
