import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { FlashList } from '@shopify/flash-list';
import { chunk, partition } from 'es-toolkit';
import { router } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/ui/empty-view';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { Grid } from '@/components/ui/grid';
import { ListActivity } from '@/components/ui/list-activity';
import { RowGroupItem } from '@/components/ui/row-group-item';
import { SearchInput } from '@/components/ui/search-input';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useSeason } from '@/hooks/use-season';
import { searchByName } from '@/lib/list-names';

import { ListItemRow } from './list-item-row';

interface ListRowsProps {
  listName: ListName;
  items: ListItem[];
  /** Scrolls with the rows, above them. */
  header: ReactNode;
  /** With more than one column, each item is a card of its own. */
  columnCount: number;
}

const MIN_SEARCHABLE_ITEM_COUNT = 10;

/** The active items, then the archived ones. */
export function ListRows({ listName, items, header, columnCount }: ListRowsProps) {
  const { seasonYear } = useSeason();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const rows = partition(searchByName(items, searchText), (item) => !item.archived).flatMap((group) =>
    chunk(group, columnCount).map((rowItems, index) => ({
      rowItems,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  );

  function renderListItem(item: ListItem, isFirst = true, isLast = true) {
    return (
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <Touchable onPress={() => router.push(`/lists/${listName}/${item.id}`)}>
          <ListItemRow listName={listName} item={item} seasonYear={seasonYear} />
        </Touchable>
      </RowGroupItem>
    );
  }

  return (
    <>
      {(items.length >= MIN_SEARCHABLE_ITEM_COUNT || isSearching) && (
        <SearchInput label={`Search ${listName}`} value={searchText} onChangeText={setSearchText} />
      )}
      <ListActivity>
        <FlashList
          data={rows}
          keyExtractor={({ rowItems }) => rowItems[0]!.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // Otherwise an item added at the top of the list would appear above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={header && !isSearching ? <View style={styles.header}>{header}</View> : null}
          ListEmptyComponent={
            <EmptyView
              icon="magnify"
              tone="neutral"
              title="No matches"
              message="Check the spelling, or clear the search."
            />
          }
          renderItem={({ item: { rowItems, isFirst, isLast } }) => (
            <>
              {isFirst && rowItems[0]!.archived && (
                <View style={styles.archivedTitle}>
                  <Section title="Archived" />
                </View>
              )}
              {columnCount === 1 ? (
                renderListItem(rowItems[0]!, isFirst, isLast)
              ) : (
                <View style={styles.cardRow}>
                  <Grid columnCount={columnCount} gap={spacing.md}>
                    {rowItems.map((item) => (
                      <Fragment key={item.id}>{renderListItem(item)}</Fragment>
                    ))}
                  </Grid>
                </View>
              )}
            </>
          )}
        />
      </ListActivity>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingBottom: spacing.md },
  cardRow: { paddingBottom: spacing.md },
  archivedTitle: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
