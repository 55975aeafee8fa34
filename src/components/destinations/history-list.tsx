import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { EmptyView } from '@/components/ui/empty-view';
import { ListActivity } from '@/components/ui/list-activity';
import { QueryView } from '@/components/ui/query-view';
import { RowGroupItem } from '@/components/ui/row-group-item';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { useDestinationHistory } from '@/hooks/use-balances';

import { HistoryRow } from './history-row';

interface HistoryListProps {
  destinationId: string;
  /** Scrolls with the list, above its title. */
  header: ReactNode;
}

export function HistoryList({ destinationId, header }: HistoryListProps) {
  const isFocused = useIsFocused();
  const historyQuery = useDestinationHistory(destinationId);
  const entries = historyQuery.data ?? [];

  function loadNextPage() {
    // Appending a page marks the whole query fresh, so it must not run while the loaded pages await a refetch.
    if (isFocused && historyQuery.hasNextPage) void historyQuery.fetchNextPage({ cancelRefetch: false });
  }

  function openTransactions() {
    router.dismissTo({ pathname: '/transactions', params: { destinationId } });
  }

  return (
    <ListActivity>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <HistoryRow entry={item} />
          </RowGroupItem>
        )}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        // The default keeps the first row in position, which would push a new transfer out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <Section
              title="History"
              trailing={<Chip label="View transactions" trailingIcon="chevron-right" onPress={openTransactions} />}
            />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={historyQuery} isSection>
            {() => (
              <EmptyView
                icon="history"
                title="Nothing here yet"
                message="Loads and transfers will be listed here. For grain already stored, tap Transfer and choose Opening balance."
              />
            )}
          </QueryView>
        }
      />
    </ListActivity>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
});
