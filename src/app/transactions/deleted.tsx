import { FlashList } from '@shopify/flash-list';

import { DeletedTransactionCard } from '@/components/transactions/deleted-transaction-card';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useRestoreLoad } from '@/hooks/use-load-actions';
import { useDeletedTransactionList } from '@/hooks/use-transactions';
import { navigateBack } from '@/lib/navigation';

export default function RecentlyDeletedScreen() {
  const query = useDeletedTransactionList();
  const restoreLoad = useRestoreLoad();

  return (
    <Screen title="Recently deleted" subtitle="These loads do not count in any total" isScrollable={false} isNarrow>
      <QueryView query={query}>
        {(transactions) =>
          transactions.length === 0 ? (
            <EmptyView
              icon="delete-clock-outline"
              tone="neutral"
              title="No deleted loads"
              message="A load that you delete stays here, so you can restore it."
              action={{ label: 'Go back', onPress: navigateBack }}
            />
          ) : (
            <FlashList
              data={transactions}
              keyExtractor={(transaction) => transaction.id}
              renderItem={({ item }) => (
                <DeletedTransactionCard transaction={item} onRestore={() => restoreLoad(item.id)} />
              )}
              onEndReached={query.loadNextPage}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
