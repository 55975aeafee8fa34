import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a wide screen or a phone in landscape, and otherwise stacked. */
export function TwoColumns({ first, second }: TwoColumnsProps) {
  const hasTwoColumns = useHasTwoColumns();
  const columnStyle = [styles.stack, hasTwoColumns && styles.wideColumn];
  return (
    <View style={hasTwoColumns ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  wideColumn: { flex: 1 },
});
