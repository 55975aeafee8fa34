import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a wide screen, and stacked on a narrow one. */
export function TwoColumns({ first, second }: TwoColumnsProps) {
  const isWide = useIsWide();
  const columnStyle = [styles.stack, isWide && styles.wideColumn];
  return (
    <View style={isWide ? styles.row : styles.stack}>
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
