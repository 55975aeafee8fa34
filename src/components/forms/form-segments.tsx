import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface FormSegmentsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: readonly { value: string; label: string }[];
}

/** A labelled SegmentedControl bound to a value of a react-hook-form form. */
export function FormSegments<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormSegmentsProps<Values, Output>) {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <View style={styles.container}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <SegmentedControl<string> label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs }, label: { paddingHorizontal: 2 } });
