import { LIST_ID_KEYS, type ListName } from '@cartload/domain/entities/lists';
import { router } from 'expo-router';

import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useSeason } from '@/hooks/use-season';
import { useListTotals } from '@/hooks/use-totals';
import { UNASSIGNED_PARAM } from '@/lib/transactions/filter-params';

import { CropCards } from './crop-cards';
import { RankedTotals } from './ranked-totals';

export function SeasonTotals({ listName }: { listName: ListName }) {
  const { seasonYear, range } = useSeason();
  const { canEdit } = useCapabilities();
  const totalsQuery = useListTotals(listName, range);

  function openItem(itemId: string | null) {
    if (listName === 'destinations' && itemId !== null) router.push(`/destinations/${itemId}`);
    else
      router.navigate({ pathname: '/transactions', params: { [LIST_ID_KEYS[listName]]: itemId ?? UNASSIGNED_PARAM } });
  }

  return (
    <QueryView query={totalsQuery}>
      {({ cropTotals, itemTotals }) =>
        itemTotals.length === 0 ? (
          <EmptyView
            icon="chart-bar"
            title="No loads this season"
            message="Totals add up here as the cart unloads."
            action={canEdit ? { label: 'Add a load', onPress: () => router.push('/transactions/new') } : undefined}
          />
        ) : (
          <>
            <CropCards cropTotals={cropTotals} />
            <RankedTotals listName={listName} itemTotals={itemTotals} seasonYear={seasonYear} onSelect={openItem} />
          </>
        )
      }
    </QueryView>
  );
}
