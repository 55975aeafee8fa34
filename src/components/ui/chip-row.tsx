import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';

/** Wraps on a wide screen. On a phone it is one line that scrolls to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  if (useIsWide()) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrolledContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  scrolledContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
