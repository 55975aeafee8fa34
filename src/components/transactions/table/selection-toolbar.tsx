import type { TimeRange } from '@cartload/domain/season';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDeleteLoads } from '@/hooks/use-load-actions';
import { formatNumber } from '@/lib/format-number';

import { BulkEditBar } from '../bulk-edit-bar';

interface SelectionToolbarProps {
  selectedIds: ReadonlySet<string>;
  range: TimeRange;
  onDone(): void;
}

/** Replaces the filter bar, at the same height, so that the rows do not move under the pointer. */
export function SelectionToolbar({ selectedIds, range, onDone }: SelectionToolbarProps) {
  const deleteLoads = useDeleteLoads();
  const countLabel = `${formatNumber(selectedIds.size)} selected`;
  return (
    <View style={styles.bar}>
      <Chip
        label={countLabel}
        accessibilityLabel={`${countLabel}. Clear selection`}
        tone="primary"
        trailingIcon="close"
        onPress={onDone}
      />
      <Text variant="caption" style={styles.label}>
        Change
      </Text>
      <BulkEditBar selectedIds={selectedIds} range={range} onDone={onDone} isInline />
      <Chip
        label="Delete"
        accessibilityLabel="Delete selected loads"
        icon="trash-can-outline"
        tone="error"
        onPress={() => deleteLoads([...selectedIds], onDone)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, marginTop: -spacing.sm },
  label: { marginLeft: 'auto' },
});
