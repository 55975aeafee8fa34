import { StyleSheet, View } from 'react-native';

import { HeroFigure } from '@/components/cart/hero-figure';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCatalog } from '@/hooks/use-catalog';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePreference } from '@/hooks/use-preferences';
import { formatAmount, formatCount, formatNumber } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import { getAverageLoad, getLoadsPerHour, type Report } from '@/lib/reports/report-figures';
import { formatWeightTotal } from '@/lib/totals/weight-total';

export function ReportSummary({ report }: { report: Report }) {
  const { totals, activity } = report;
  const { crops } = useCatalog();
  const [unit] = usePreference('unit');
  const isWide = useIsWide();
  const { text, hint } = formatWeightTotal(totals.cropTotals, unit, crops);
  const { dayTotals, activeHourCount } = activity;

  return (
    <HeroCard style={isWide && styles.wideCard}>
      <View style={isWide && styles.column}>
        <Text variant="caption" color="onHeroMuted">
          Total harvest
        </Text>
        <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {joinCaption(
            formatCount(totals.loadCount, 'load'),
            formatCount(dayTotals.length, 'day'),
            `${formatCount(activeHourCount, 'hour')} with unloading`,
          )}
        </Text>
        {hint && (
          <Text variant="caption" color="onHeroGrain">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.figures, isWide && styles.column]}>
        <HeroFigure label="Average load" value={formatAmount(getAverageLoad(totals, unit, crops), unit)} />
        <HeroFigure label="Loads per hour" value={formatNumber(getLoadsPerHour(report), 1)} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, padding: spacing.xl },
  column: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
