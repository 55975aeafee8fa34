import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card. A virtualized list renders it directly, because its rows share no parent view. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    flexGrow: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { overflow: 'hidden', borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
