import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { useTransactionFilter } from '@/hooks/use-transaction-filter';
import { useDeletedTransactionList } from '@/hooks/use-transactions';

export function EmptyTransactionList() {
  const { isFiltered, clearParams } = useTransactionFilter();
  const { data: deletedTransactions = [] } = useDeletedTransactionList();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isFiltered ? (
        <EmptyView
          icon="filter-off-outline"
          tone="neutral"
          title="No loads match"
          message="Nothing was recorded with these filters."
          action={{ label: 'Clear filters', onPress: clearParams }}
        />
      ) : (
        <EmptyView
          icon="format-list-bulleted"
          title="No unloads yet."
          message="Each unload appears here as soon as the cart’s scale records it."
        >
          {deletedTransactions.length > 0 && (
            <Button label="Recently deleted" variant="tonal" onPress={() => router.push('/transactions/deleted')} />
          )}
        </EmptyView>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE } });
