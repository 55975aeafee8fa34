import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import type { TransferFormState } from '@/hooks/use-transfer-form';
import { MIN_SIGNIFICANT_LB } from '@/lib/totals/balances';
import { formatWeightInput, getWeightInputUnit } from '@/lib/weight-input';

interface SourceBalanceProps {
  form: TransferFormState;
  availableLb: number;
}

/** States what the source holds, and warns when the amount exceeds it. */
export function SourceBalance({ form: { draft, amountLb, changeDraft }, availableLb }: SourceBalanceProps) {
  const { crops, destinations } = useCatalog();
  const source = findById(destinations, draft.fromDestinationId);
  if (!source) return null;

  const crop = findById(crops, draft.cropId);
  const testWeightLbPerBu = crop?.testWeightLbPerBu ?? null;
  const unit = getWeightInputUnit(draft.unit, testWeightLbPerBu);
  const formatWeight = (weightLb: number) => `${formatWeightInput(weightLb, unit, testWeightLbPerBu)} ${unit}`;
  const excessLb = amountLb === null ? 0 : amountLb - availableLb;

  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" style={styles.caption}>
          {`${source.name} has ${formatWeight(availableLb)} ${crop ? `of ${crop.name}` : 'without a crop'} available.`}
        </Text>
        {availableLb >= MIN_SIGNIFICANT_LB && (
          <Chip
            label="Use all"
            tone="primary"
            onPress={() => changeDraft({ unit, amountText: null, exactAmountLb: availableLb })}
          />
        )}
      </View>
      {excessLb >= MIN_SIGNIFICANT_LB && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={`This is ${formatWeight(excessLb)} more than the balance`}
          message="You can still save it. The balance will go below zero."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1, paddingHorizontal: 2 },
});
