import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsWideDesktop } from '@/hooks/use-is-desktop';

import { Text } from './text';

interface SectionProps {
  title: string;
  /** A caption or a compact button at the right of the title. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
  const isWideDesktop = useIsWideDesktop();
  return (
    <View style={styles.section}>
      <View style={[styles.header, isWideDesktop && styles.desktopHeader]}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 2 },
  // Aligns neighboring sections, whether or not they have a trailing chip.
  desktopHeader: { height: 36 },
  title: { flex: 1 },
});
