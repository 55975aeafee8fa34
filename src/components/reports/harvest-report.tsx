import { router } from 'expo-router';

import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { useHarvestActivity } from '@/hooks/use-harvest-activity';
import { useListTotals } from '@/hooks/use-totals';
import type { ReportPeriod } from '@/lib/reports/report-period';

import { ReportSections } from './report-sections';

export function HarvestReport({ period, onShowSeason }: { period: ReportPeriod; onShowSeason(): void }) {
  const totalsQuery = useListTotals('fields', period.range);
  const activityQuery = useHarvestActivity(period.range);
  const emptyState =
    period.seasonYear === undefined
      ? { title: 'No loads on these dates', action: { label: 'Show the season', onPress: onShowSeason } }
      : {
          title: 'No loads this season',
          action: { label: 'Add a load', onPress: () => router.push('/transactions/new') },
        };

  return (
    <QueryView query={totalsQuery}>
      {(totals) => (
        <QueryView query={activityQuery}>
          {(activity) =>
            totals.loadCount === 0 || activity.activeHourCount === 0 ? (
              <EmptyView icon="chart-box-outline" message="Reports fill in as the cart unloads." {...emptyState} />
            ) : (
              <ReportSections report={{ period, totals, activity }} />
            )
          }
        </QueryView>
      )}
    </QueryView>
  );
}
