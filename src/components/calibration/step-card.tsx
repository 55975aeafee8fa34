import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

interface StepCardProps {
  stepNumber: number;
  title: string;
  isCurrent: boolean;
  /** The outcome of a completed step. */
  result?: string | null;
  trailing?: ReactNode;
  /** Shown while isCurrent is true. */
  children?: ReactNode;
}

export function StepCard({ stepNumber, title, isCurrent, result, trailing, children }: StepCardProps) {
  const styles = useStyles();
  const isUpcoming = !isCurrent && !result;
  return (
    <Card style={isCurrent ? styles.currentCard : styles.collapsedCard}>
      <View style={styles.header}>
        <View aria-hidden style={[styles.marker, isUpcoming && styles.upcomingMarker]}>
          {result ? (
            <Icon name="check" size={18} color="onPrimary" />
          ) : (
            <Text variant="label" color={isUpcoming ? 'foregroundMuted' : 'onPrimary'}>
              {stepNumber}
            </Text>
          )}
        </View>
        <View aria-live="polite" style={styles.text}>
          <Text
            variant="heading"
            color={isUpcoming ? 'foregroundMuted' : 'foreground'}
            role="heading"
            aria-level={2}
            aria-label={`Step ${stepNumber}: ${title}`}
          >
            {title}
          </Text>
          {result ? <Text variant="caption">{result}</Text> : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {isCurrent && children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  currentCard: { borderColor: colors.primary },
  collapsedCard: { paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  upcomingMarker: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: 2 },
  trailing: { marginHorizontal: -spacing.md },
}));
