import type { ListItem, ListName } from '@cartload/domain/entities/lists';
import { StyleSheet, View } from 'react-native';

import { getListItemIcon, LIST_APPEARANCE } from '@/components/lists/list-appearance';
import { Icon } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useIsWide } from '@/hooks/use-is-wide';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { formatCount } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import { formatDryCaptions } from '@/lib/totals/total-captions';
import type { ItemTotal } from '@/lib/totals/totals';

import { CropBreakdown } from './crop-breakdown';

interface TotalRowProps {
  listName: ListName;
  total: ItemTotal;
  /** The weight that fills the bar. */
  maxWeightLb: number;
  /** Null shows no yield. */
  acres: number | null;
  onPress?(): void;
}

export function TotalRow({ listName, total, maxWeightLb, acres, onPress }: TotalRowProps) {
  const catalog = useCatalog();
  const isWide = useIsWide();
  const formatTotal = useWeightTotalFormatter();
  const { label, tone } = LIST_APPEARANCE[listName];
  const item = findById<ListItem>(catalog[listName], total.itemId);
  const { bushels, bushelsPerAcre, moisture, notes } = formatDryCaptions(total, catalog.crops, acres);
  const dryCaptions = isWide ? [bushels, bushelsPerAcre] : [bushelsPerAcre ?? bushels];

  return (
    <ItemRow
      title={item?.name ?? `No ${label.toLowerCase()}`}
      icon={getListItemIcon(listName, item)}
      tone={item ? tone : 'neutral'}
      value={formatTotal(total.cropTotals).text}
      onPress={onPress}
    >
      <View style={styles.captionLine}>
        <Text variant="caption" style={styles.caption}>
          {joinCaption(formatCount(total.loadCount, 'load'), ...dryCaptions)}
        </Text>
        {moisture && (
          <>
            <Icon name="water-outline" size={16} color="foregroundMuted" />
            <Text variant="caption">{isWide ? `${moisture} moisture` : moisture}</Text>
          </>
        )}
      </View>
      <CropBreakdown weights={total.cropTotals} />
      {notes.map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
      <View style={styles.bar}>
        <ProgressBar fraction={total.weightLb / maxWeightLb} color={item ? 'primary' : 'foregroundMuted'} />
      </View>
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  caption: { flex: 1 },
  bar: { marginTop: spacing.xs },
});
