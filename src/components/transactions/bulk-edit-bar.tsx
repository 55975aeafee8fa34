import { LIST_NAMES, type ListName } from '@cartload/domain/entities/lists';
import type { TimeRange } from '@cartload/domain/season';
import { useState } from 'react';
import { View } from 'react-native';

import { LIST_APPEARANCE } from '@/components/lists/list-appearance';
import { ListItemPicker } from '@/components/lists/list-item-picker';
import { MoistureSheet } from '@/components/pickers/moisture-sheet';
import { getCardStyle } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { layout, spacing } from '@/constants/theme';
import { useRuntime } from '@/context/runtime-context';
import { createStyles } from '@/context/theme-context';
import { useBulkEdit } from '@/hooks/use-load-actions';
import { createListChange, createMoistureChange, type DescribedChanges } from '@/lib/transactions/bulk-changes';

const MOISTURE_ACTION = { name: 'moisture', label: 'Moisture', icon: 'water-percent', tone: 'info' } as const;
const ACTIONS = [...LIST_NAMES.map((name) => ({ name, ...LIST_APPEARANCE[name] })), MOISTURE_ACTION];

interface BulkEditBarProps {
  selectedIds: ReadonlySet<string>;
  /** Contains every selected load. */
  range: TimeRange;
  /** A row of chips, for a toolbar, instead of a card. */
  isInline?: boolean;
  onDone(): void;
}

/** Changes one property of the selected loads. */
export function BulkEditBar({ selectedIds, range, isInline, onDone }: BulkEditBarProps) {
  const styles = useStyles();
  const { farmData } = useRuntime();
  const editLoads = useBulkEdit();
  const [openPicker, setOpenPicker] = useState<ListName | 'moisture' | null>(null);
  const closePicker = () => setOpenPicker(null);

  function applyChange({ changes, message }: DescribedChanges) {
    closePicker();
    editLoads({ ids: [...selectedIds], changes }, message, onDone);
  }

  return (
    <>
      <View role="toolbar" aria-label="Change the selected loads" style={isInline ? styles.inlineBar : styles.bar}>
        {ACTIONS.map(({ name, label, icon, tone }) => {
          const accessibilityLabel = `Change ${label.toLowerCase()}`;
          const onPress = () => setOpenPicker(name);
          return isInline ? (
            <Chip key={name} label={label} icon={icon} accessibilityLabel={accessibilityLabel} onPress={onPress} />
          ) : (
            <Touchable
              key={name}
              aria-label={accessibilityLabel}
              disabled={selectedIds.size === 0}
              onPress={onPress}
              style={styles.action}
            >
              <IconTile icon={icon} tone={tone} size={36} />
              <Text variant="tab">{label}</Text>
            </Touchable>
          );
        })}
      </View>
      {openPicker === 'moisture' && (
        <MoistureSheet
          label="Moisture of the selected loads"
          hint="Clear removes their moisture."
          initialMoisturePct={null}
          onSave={(moisturePct) => applyChange(createMoistureChange(moisturePct))}
          onClose={closePicker}
        />
      )}
      {openPicker !== null && openPicker !== 'moisture' && (
        <ListItemPicker
          listName={openPicker}
          title={`Change ${LIST_APPEARANCE[openPicker].label.toLowerCase()}`}
          selectedId={undefined}
          // Read from the store: an item that was just added is not in this render's catalog.
          onSelect={(id) => applyChange(createListChange(farmData.catalog.getState(), openPicker, id, range))}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const useStyles = createStyles((theme) => ({
  bar: { ...getCardStyle(theme), flexDirection: 'row', flexWrap: 'wrap' },
  inlineBar: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flexGrow: 1,
    minWidth: layout.minTouchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
