import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { StyleSheet, View } from 'react-native';

import { OutlineThumbnail } from '@/components/boundaries/outline-thumbnail';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemRow } from '@/components/ui/item-row';
import { spacing } from '@/constants/theme';
import { useCatalog } from '@/hooks/use-catalog';
import { useMassUnit } from '@/hooks/use-preferences';
import { getFieldBoundary } from '@/lib/boundaries/field-boundary';

import { getListItemIcon, LIST_APPEARANCE } from './list-appearance';
import { summarizeListItem } from './list-item-summary';

interface ListItemRowProps {
  listName: ListName;
  item: ListItem;
  seasonYear: number;
}

const TILE_SIZE = 42;

/** A field with a boundary shows its outline in place of the icon. */
export function ListItemRow({ listName, item, seasonYear }: ListItemRowProps) {
  const summary = summarizeListItem(item, useCatalog(), seasonYear, useMassUnit());
  const boundary = 'acres' in item && !item.archived ? getFieldBoundary(item) : null;
  const tone = item.archived ? 'neutral' : LIST_APPEARANCE[listName].tone;
  return (
    <View style={styles.row}>
      {boundary ? (
        <OutlineThumbnail boundary={boundary} size={TILE_SIZE} />
      ) : (
        <IconTile icon={getListItemIcon(listName, item)} tone={tone} size={TILE_SIZE} />
      )}
      <View style={styles.text}>
        <ItemRow title={item.name} {...summary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  text: { flex: 1, marginLeft: -spacing.xs },
});
