import { weightUnitSchema } from '@cartload/domain/units';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { layout, spacing } from '@/constants/theme';
import { getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import type { TransferFormState } from '@/hooks/use-transfer-form';
import { formatWeightInput } from '@/lib/weight-input';

const UNIT_OPTIONS = weightUnitSchema.options.map((unit) => ({ value: unit, label: unit }));

export function AmountInput({ form: { control, draft, changeDraft } }: { form: TransferFormState }) {
  const testWeightLbPerBu = getTestWeightLbPerBu(useCatalog().crops, draft.cropId);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'amountText' });

  return (
    <View style={styles.row}>
      <View style={styles.amount}>
        <TextInput
          ref={ref}
          label="Amount"
          isNumeric
          value={value ?? formatWeightInput(draft.exactAmountLb, draft.unit, testWeightLbPerBu)}
          error={error?.message}
          onChangeText={onChange}
        />
      </View>
      <View style={styles.unit}>
        <Text variant="caption">Unit</Text>
        <SegmentedControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={draft.unit}
          onChange={(unit) => changeDraft({ unit })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  amount: { flex: 1 },
  unit: { minWidth: UNIT_OPTIONS.length * (layout.minTouchTarget + spacing.xs), gap: spacing.sm },
});
