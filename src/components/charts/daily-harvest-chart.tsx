import dayjs from 'dayjs';

import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { usePreference } from '@/hooks/use-preferences';
import { formatDay } from '@/lib/format-date';
import { formatAmount, formatCount } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import { fillIdleDays, type DayTotal } from '@/lib/reports/harvest-activity';
import { formatWeightTotal, sumWeights } from '@/lib/totals/weight-total';

import { BarChart } from './bar-chart';

/** The harvest of each day in the user's unit. Renders nothing when dayTotals is empty. */
export function DailyHarvestChart({ dayTotals }: { dayTotals: DayTotal[] }) {
  const { crops } = useCatalog();
  const [unit] = usePreference('unit');
  const calendarDayTotals = fillIdleDays(dayTotals);
  const allWeights = dayTotals.flatMap((total) => total.cropWeights);
  const { hint } = formatWeightTotal(allWeights, unit, crops);

  const bars = (calendarDayTotals ?? dayTotals).map(({ day, loadCount, cropWeights }) => {
    const { amount } = sumWeights(cropWeights, unit, crops);
    return {
      value: amount ?? 0,
      label: dayjs(day).format('MMM D'),
      valueText: formatAmount(amount, unit),
      caption: joinCaption(formatDay(day), formatCount(loadCount, 'load')),
    };
  });

  return (
    <BarChart label="Harvest per day" peakLabel="Best day" bars={bars}>
      {calendarDayTotals === null && <Text variant="caption">Days without loads are left out.</Text>}
      {hint && (
        <Text variant="caption" color="warning">
          {hint}
        </Text>
      )}
    </BarChart>
  );
}
