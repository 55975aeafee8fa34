import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { useRuntime } from '@/context/runtime-context';
import { useTheme } from '@/context/theme-context';
import { useAccount } from '@/hooks/use-account';
import { useRestore, useSubscriptionManagement } from '@/hooks/use-billing';

export function SubscriptionRows() {
  const { canPurchase } = useRuntime().billing;
  const { colors } = useTheme();
  const account = useAccount();
  const restore = useRestore();
  const management = useSubscriptionManagement();

  function restorePurchases() {
    if (!account) router.push('/sign-in');
    else if (!restore.isPending) restore.mutate();
  }

  return (
    <RowGroup>
      {account?.role !== 'member' && (
        <ItemRow
          icon="restore"
          tone="info"
          title="Restore purchases"
          caption={account ? 'If this farm already has Pro' : 'Sign in if your farm already has Pro'}
          trailing={restore.isPending ? <ActivityIndicator aria-label="Restoring" color={colors.primary} /> : undefined}
          onPress={restorePurchases}
        />
      )}
      {canPurchase && (
        <ItemRow
          icon="credit-card-outline"
          tone="neutral"
          title="Manage subscription"
          caption="Change or cancel it"
          onPress={() => management.mutate()}
        />
      )}
    </RowGroup>
  );
}
