import { FREE_ENTITLEMENT } from '@cartload/domain/plans';
import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { useAccount } from '@/hooks/use-account';
import { formatDate } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

export function PlanRow() {
  const { tier, licenseCount, expiresAt } = useAccount()?.entitlement ?? FREE_ENTITLEMENT;
  const caption =
    tier === 'pro'
      ? joinCaption('Pro', formatCount(licenseCount, 'license'), expiresAt && `Paid to ${formatDate(expiresAt)}`)
      : 'Free plan';
  return (
    <ItemRow
      icon="star-four-points"
      tone="warning"
      title="Subscription"
      caption={caption}
      onPress={() => router.push('/upgrade')}
    />
  );
}
