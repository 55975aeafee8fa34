import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { useAccount } from '@/hooks/use-account';
import { useCatalog } from '@/hooks/use-catalog';
import { joinCaption } from '@/lib/format-text';

import { PlanRow } from './plan-row';

export function AccountRows() {
  const account = useAccount();
  const { farm } = useCatalog();
  return (
    <RowGroup>
      <ItemRow
        icon="account"
        title="Account"
        caption={joinCaption(farm.name, account?.email ?? 'Not signed in')}
        onPress={() => router.push('/account')}
      />
      <PlanRow />
    </RowGroup>
  );
}
