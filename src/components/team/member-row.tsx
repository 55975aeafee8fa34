import type { Member } from '@cartload/domain/api/team';

import { IconButton } from '@/components/ui/icon-button';
import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import { useConfirmation } from '@/context/confirmation-context';
import { useAccount } from '@/hooks/use-account';
import { useMemberRemoval } from '@/hooks/use-team';
import { joinCaption } from '@/lib/format-text';

export function MemberRow({ member: { uid, displayName, email, role, hasLicense } }: { member: Member }) {
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const removal = useMemberRemoval();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName}?`,
      message: 'They lose access to this farm at once. The loads they recorded stay in your records.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(uid);
  }

  const title = uid === account?.uid ? `${displayName} (you)` : displayName;
  if (role === 'owner') {
    return <ItemRow icon="account-star" tone="warning" title={title} caption={joinCaption('Owner', email)} />;
  }

  const removeButton = (
    <IconButton
      icon="account-remove-outline"
      label={`Remove ${displayName}`}
      color="error"
      isDisabled={removal.isPending}
      onPress={() => void confirmRemoval()}
    />
  );
  return (
    <ItemRow icon="account" title={title} caption={email} trailing={account?.role === 'owner' && removeButton}>
      {!hasLicense && (
        <Text variant="caption" color="warning">
          No license, so their loads aren’t syncing
        </Text>
      )}
    </ItemRow>
  );
}
