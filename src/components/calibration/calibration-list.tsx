import type { CalibrationRecord } from '@cartload/domain/entities/cart';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { EmptyView } from '@/components/ui/empty-view';
import { IconButton } from '@/components/ui/icon-button';
import { ListActivity } from '@/components/ui/list-activity';
import { RowGroupItem } from '@/components/ui/row-group-item';
import { spacing } from '@/constants/theme';
import { useDeleteMonitorCheck } from '@/hooks/use-calibration';
import { formatDayAndTime } from '@/lib/format-date';
import { navigateBack } from '@/lib/navigation';

import { CalibrationRow } from './calibration-row';

export function CalibrationList({ records }: { records: CalibrationRecord[] }) {
  const deleteMonitorCheck = useDeleteMonitorCheck();

  // A change of the factor cannot be deleted, because it accounts for the weights of the loads after it.
  function renderDeleteButton({ id, kind, calibratedAt }: CalibrationRecord) {
    if (kind !== 'yieldMonitor') return null;
    const label = `Delete the check of ${formatDayAndTime(calibratedAt)}`;
    return (
      <IconButton
        icon="trash-can-outline"
        color="foregroundMuted"
        label={label}
        onPress={() => deleteMonitorCheck(id)}
      />
    );
  }

  if (records.length === 0) {
    return (
      <EmptyView
        icon="clipboard-text-clock"
        title="Nothing logged yet"
        message="Calibrate the cart or check a yield monitor, and it is kept here."
        action={{ label: 'Back to Calibration', onPress: navigateBack }}
      />
    );
  }

  return (
    <ListActivity>
      <FlashList
        data={records}
        keyExtractor={(record) => record.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item: record, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === records.length - 1}>
            <CalibrationRow record={record} trailing={renderDeleteButton(record)} />
          </RowGroupItem>
        )}
      />
    </ListActivity>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
