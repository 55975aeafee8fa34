import type { Account } from '@cartload/domain/api/account';
import type { ClientType } from '@cartload/domain/plans';
import { ActivityIndicator } from 'react-native';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { useConfirmation } from '@/context/confirmation-context';
import { useServices } from '@/context/runtime-context';
import { useAccountDeletion, useSignOut } from '@/hooks/use-account';
import { useSyncStatus } from '@/hooks/use-backup';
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
  const { clientType } = useServices();
  const { unsyncedCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  const isBusy = signOut.isPending || deletion.isPending;

  async function confirmSignOut() {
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
        trailing={signOut.isPending && <ActivityIndicator aria-label="Signing out" />}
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
