import { StyleSheet, View } from 'react-native';

import { ItemRow } from '@/components/ui/item-row';
import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';

export function ChoiceRow<Value extends string>({
  caption,
  ...controlProps
}: SegmentedControlProps<Value> & { caption?: string }) {
  return (
    <ItemRow title={controlProps.label} caption={caption}>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </ItemRow>
  );
}

const styles = StyleSheet.create({ control: { marginTop: spacing.sm, marginBottom: spacing.xs } });
