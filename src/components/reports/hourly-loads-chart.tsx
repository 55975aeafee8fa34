import { BarChart } from '@/components/charts/bar-chart';
import { formatCount } from '@/lib/format-number';

/** For example "2 PM". */
function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
}

export function HourlyLoadsChart({ loadCountsByHour }: { loadCountsByHour: number[] }) {
  const bars = loadCountsByHour.map((loadCount, hour) => ({
    value: loadCount,
    label: formatHour(hour),
    valueText: formatCount(loadCount, 'load'),
    caption: `${formatHour(hour)} to ${formatHour(hour + 1)}`,
  }));
  return <BarChart label="Loads by hour" peakLabel="Busiest hour" bars={bars} />;
}
