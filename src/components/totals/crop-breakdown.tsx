import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCatalog } from '@/hooks/use-catalog';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { getCropName } from '@/lib/totals/total-captions';
import type { CropWeight } from '@/lib/totals/weight-total';

/** The captions that explain a sum: its crops when there are several, and any weight that it excludes. */
export function CropBreakdown({ weights }: { weights: CropWeight[] }) {
  const { crops } = useCatalog();
  const formatTotal = useWeightTotalFormatter();
  const { hint } = formatTotal(weights);
  return (
    <>
      {weights.length > 1 &&
        weights.map((weight) => (
          <View key={weight.cropId} style={styles.line}>
            <Text variant="caption" style={styles.name}>
              {getCropName(crops, weight.cropId)}
            </Text>
            <Text variant="caption">{formatTotal([weight]).text}</Text>
          </View>
        ))}
      {hint && (
        <Text variant="caption" color="warning">
          {hint}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: spacing.md }, name: { flex: 1 } });
