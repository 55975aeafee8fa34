import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { formatDay } from '@/lib/format-date';
import { formatCount, formatNumber, NO_VALUE } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import type { DayTotal } from '@/lib/reports/harvest-activity';
import type { ListTotals } from '@/lib/totals/totals';

interface SeasonCardProps {
  fieldTotals: ListTotals;
  /** Undefined while they load. */
  dayTotals: DayTotal[] | undefined;
}

export function SeasonCard({ fieldTotals, dayTotals }: SeasonCardProps) {
  const { colors } = useTheme();
  const formatTotal = useWeightTotalFormatter();
  const total = formatTotal(fieldTotals.cropTotals);
  const lastDay = dayTotals?.at(-1);
  const figures = [
    {
      label: lastDay ? formatDay(lastDay.day) : 'Last day',
      value: lastDay ? formatTotal(lastDay.cropWeights).text : NO_VALUE,
    },
    { label: 'Harvest days', value: dayTotals ? formatNumber(dayTotals.length) : NO_VALUE },
    { label: 'Fields', value: formatNumber(fieldTotals.itemTotals.filter(({ itemId }) => itemId !== null).length) },
  ];

  return (
    <HeroCard style={styles.card}>
      <View style={styles.total}>
        <Text variant="label" color="onHeroGrain">
          Season total
        </Text>
        <Text variant="display" color="onHero">
          {total.text}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {joinCaption(formatCount(fieldTotals.loadCount, 'load'), total.hint)}
        </Text>
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} style={[styles.figure, { backgroundColor: colors.heroInset }]}>
            <Text variant="caption" color="onHeroMuted">
              {label}
            </Text>
            <Text variant="figure" color="onHero">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: spacing.xl },
  // The figures grow noticeably only once they wrap to a line of their own.
  total: { flexGrow: 100, flexShrink: 1 },
  figures: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, minWidth: 128, gap: 2, padding: spacing.lg, borderRadius: radii.card },
});
