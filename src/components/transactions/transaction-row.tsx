import type { Selection } from '@cartload/domain/entities/lists';
import type { Transaction } from '@cartload/domain/entities/transaction';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useWeightFormatter } from '@/hooks/use-weight-formatter';
import { formatTime } from '@/lib/format-date';

interface TransactionRowProps {
  transaction: Selection & Pick<Transaction, 'id' | 'weightLb' | 'recordedAt' | 'isEstimated'>;
}

export function TransactionRow({ transaction }: TransactionRowProps) {
  const { fields, trucks, destinations } = useCatalog();
  const formatCropWeight = useWeightFormatter();
  const truckName = findById(trucks, transaction.truckId)?.name ?? 'No truck';
  const destinationName = findById(destinations, transaction.destinationId)?.name ?? 'No destination';
  const weight = formatCropWeight(transaction.weightLb, transaction.cropId);

  return (
    <Touchable onPress={() => router.push(`/transactions/${transaction.id}`)} style={styles.row}>
      <View style={styles.names}>
        <Text variant="heading">{findById(fields, transaction.fieldId)?.name ?? 'No field'}</Text>
        <Text variant="caption">{`${truckName} → ${destinationName}`}</Text>
      </View>
      <View style={styles.figures}>
        <Text variant="value">{transaction.isEstimated ? `≈ ${weight}` : weight}</Text>
        <Text variant="caption">{formatTime(transaction.recordedAt)}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  names: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end' },
});
