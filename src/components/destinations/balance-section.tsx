import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';

import { Chip } from '@/components/ui/chip';
import { ItemRow } from '@/components/ui/item-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCropBalances } from '@/hooks/use-balances';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';

import { BalanceRow } from './balance-row';

/** Every destination with its balance, the archived ones last. */
export function BalanceSection() {
  const destinations = sortBy(useCatalog().destinations, ['archived']);
  const { canEdit } = useCapabilities();
  const balancesQuery = useCropBalances();

  return (
    <Section
      title="Balances"
      trailing={
        canEdit &&
        destinations.length > 0 && (
          <Chip
            label="New transfer"
            icon="swap-horizontal"
            tone="primary"
            onPress={() => router.push('/transfers/new')}
          />
        )
      }
    >
      <QueryView query={balancesQuery} isSection>
        {(balances) => (
          <RowGroup>
            {destinations.map((destination) => (
              <BalanceRow key={destination.id} destination={destination} balances={balances} />
            ))}
            {destinations.length === 0 && (
              <ItemRow
                title="No destinations yet"
                caption="Add a bin, bag, elevator or contract to track what it holds."
                icon="silo"
                tone="neutral"
                onPress={canEdit ? () => router.push('/lists/destinations/new') : undefined}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      <Text variant="caption">Loads plus transfers in, minus transfers out, over all seasons.</Text>
    </Section>
  );
}
