import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { ListActivity } from '@/components/ui/list-activity';
import { QueryView } from '@/components/ui/query-view';
import { RowGroupItem } from '@/components/ui/row-group-item';
import type { TransactionFilter } from '@/db/repositories/transaction-list';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useToday } from '@/hooks/use-today';
import type { TransactionSelection } from '@/hooks/use-transaction-selection';
import { useTransactionList } from '@/hooks/use-transactions';
import { groupByLocalDay, type DayGroupItem } from '@/lib/transactions/day-groups';

import { DayHeader } from './day-header';
import { EmptyTransactionList } from './empty-transaction-list';
import { SelectableTransactionRow } from './selectable-transaction-row';
import { TransactionRow } from './transaction-row';
import { TransactionSummaryCard } from './transaction-summary-card';

interface TransactionListProps {
  filter: TransactionFilter;
  selection: TransactionSelection;
}

export function TransactionList({ filter, selection }: TransactionListProps) {
  const { canEdit } = useCapabilities();
  const today = useToday();
  const query = useTransactionList(filter);
  const items = useMemo(() => groupByLocalDay(query.data ?? []), [query.data]);

  function renderItem({ item }: { item: DayGroupItem }) {
    if (item.type === 'header') return <DayHeader day={item.day} filter={filter} selection={selection} />;

    const { transaction, isFirst, isLast } = item;
    const toggleRow = () => selection.toggleIds([transaction.id]);
    return (
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        {selection.selectedIds ? (
          <SelectableTransactionRow
            transaction={transaction}
            isSelected={selection.selectedIds.has(transaction.id)}
            onToggle={toggleRow}
          />
        ) : (
          <TransactionRow transaction={transaction} onLongPress={canEdit ? toggleRow : undefined} />
        )}
      </RowGroupItem>
    );
  }

  if (query.data?.length === 0) return <EmptyTransactionList />;
  return (
    <QueryView query={query}>
      {() => (
        <ListActivity>
          <FlashList
            // Another filter starts at the top.
            key={JSON.stringify(filter)}
            data={items}
            extraData={today}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            ListHeaderComponent={<TransactionSummaryCard filter={filter} selection={selection} />}
            onEndReached={query.loadNextPage}
            onEndReachedThreshold={2}
            // By default, the first load of a new day would be inserted above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        </ListActivity>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FLOATING_BUTTON_CLEARANCE } });
