import type { Selection } from '@cartload/domain/entities/lists';
import type { Transaction } from '@cartload/domain/entities/transaction';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';

interface TransactionRowContentProps {
  transaction: Selection & Pick<Transaction, 'weightLb' | 'isEstimated'>;
  /** Shown below the weight. */
  caption: string;
}

export function TransactionRowContent({ transaction, caption }: TransactionRowContentProps) {
  const { fields, trucks, destinations } = useCatalog();
  const formatTotal = useWeightTotalFormatter();
  const truckName = findById(trucks, transaction.truckId)?.name ?? 'No truck';
  const destinationName = findById(destinations, transaction.destinationId)?.name ?? 'No destination';
  const { text: weight, hint } = formatTotal([transaction]);

  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <Text variant="heading" style={styles.names}>
          {findById(fields, transaction.fieldId)?.name ?? 'No field'}
        </Text>
        <Text variant="value">{transaction.isEstimated && hint === null ? `≈ ${weight}` : weight}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" style={styles.names}>{`${truckName} → ${destinationName}`}</Text>
        <View style={styles.captions}>
          {hint !== null && (
            <Text variant="caption" color="warning">
              {hint}
            </Text>
          )}
          <Text variant="caption" style={styles.caption}>
            {caption}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  names: { flex: 1 },
  captions: { maxWidth: '52%', alignItems: 'flex-end' },
  caption: { textAlign: 'right' },
});
