import type { CalibrationRecord } from '@cartload/domain/entities/cart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useMassUnit } from '@/hooks/use-preferences';
import { calculateDifferencePct, formatDifference, isMonitorWithinTolerance } from '@/lib/calibration/difference';
import { formatDayAndTime } from '@/lib/format-date';
import { formatFactor, formatWeight } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

function describeResult({ kind, calibrationFactor, referenceWeightLb, cartWeightLb }: CalibrationRecord) {
  if (kind !== 'yieldMonitor') {
    return { icon: 'scale', title: 'Cart factor', value: formatFactor(calibrationFactor) } as const;
  }
  const errorPct = calculateDifferencePct(referenceWeightLb, cartWeightLb);
  const tone = isMonitorWithinTolerance(errorPct) ? 'info' : 'warning';
  return { icon: 'gauge', tone, title: 'Yield monitor', value: formatDifference(errorPct) } as const;
}

export function CalibrationRow({ record, trailing }: { record: CalibrationRecord; trailing?: ReactNode }) {
  const unit = useMassUnit();
  const { carts, fields, crops } = useCatalog();
  const caption = joinCaption(
    formatDayAndTime(record.calibratedAt),
    findById(carts, record.cartId)?.name,
    findById(fields, record.fieldId)?.name,
    findById(crops, record.cropId)?.name,
  );
  const referenceLabel = record.kind === 'scale' ? 'Actual' : 'Monitor';

  return (
    <ItemRow {...describeResult(record)} caption={caption} trailing={trailing}>
      {record.kind === 'remote' ? (
        <Text variant="caption">Set remotely by the owner</Text>
      ) : (
        <View style={styles.weights}>
          <Text variant="caption">{`Cart ${formatWeight(record.cartWeightLb, unit)}`}</Text>
          <Text variant="caption">{`${referenceLabel} ${formatWeight(record.referenceWeightLb, unit)}`}</Text>
        </View>
      )}
    </ItemRow>
  );
}

const styles = StyleSheet.create({ weights: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md } });
