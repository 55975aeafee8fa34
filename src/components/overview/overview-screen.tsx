import { DailyHarvestChart } from '@/components/charts/daily-harvest-chart';
import { BalanceSection } from '@/components/destinations/balance-section';
import { SeasonPicker } from '@/components/pickers/season-picker';
import { UnitPicker } from '@/components/pickers/unit-picker';
import { CropCards } from '@/components/totals/crop-cards';
import { Card } from '@/components/ui/card';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TwoColumns } from '@/components/ui/two-columns';
import { useHarvestActivity } from '@/hooks/use-harvest-activity';
import { useIsWide } from '@/hooks/use-is-wide';
import { useSeason } from '@/hooks/use-season';
import { useListTotals } from '@/hooks/use-totals';

import { LatestLoads } from './latest-loads';
import { LiveCarts } from './live-carts';
import { SeasonCard } from './season-card';

export function OverviewScreen() {
  const isWide = useIsWide();
  const { seasonYear, range } = useSeason();
  const totalsQuery = useListTotals('fields', range);
  const activityQuery = useHarvestActivity(range);

  return (
    <Screen
      title="Overview"
      subtitle={`${seasonYear} harvest`}
      actions={
        <>
          <SeasonPicker />
          <UnitPicker />
        </>
      }
    >
      <QueryView query={totalsQuery}>
        {(totals) =>
          totals.loadCount === 0 ? (
            <>
              <Card>
                <EmptyView
                  icon="tractor"
                  title="No loads this season"
                  message="Sign in to Cartload in the cab with this account, and each unload appears here by itself."
                />
              </Card>
              <LiveCarts />
              <BalanceSection />
            </>
          ) : (
            <>
              <SeasonCard fieldTotals={totals} dayTotals={activityQuery.data?.dayTotals} />
              <CropCards cropTotals={totals.cropTotals} maxColumnCount={isWide ? 4 : 2} />
              <LiveCarts />
              <Section title="Harvest per day">
                <QueryView query={activityQuery} isSection>
                  {({ dayTotals }) => <DailyHarvestChart dayTotals={dayTotals} />}
                </QueryView>
              </Section>
              <TwoColumns first={<LatestLoads range={range} />} second={<BalanceSection />} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
