import { DailyHarvestChart } from '@/components/charts/daily-harvest-chart';
import { CropCards } from '@/components/totals/crop-cards';
import { RankedTotals } from '@/components/totals/ranked-totals';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { TwoColumns } from '@/components/ui/two-columns';
import { useIsWide } from '@/hooks/use-is-wide';
import type { Report } from '@/lib/reports/report-figures';

import { DocumentRows } from './document-rows';
import { HourlyLoadsChart } from './hourly-loads-chart';
import { ReportExportRows } from './report-export-rows';
import { ReportSummary } from './report-summary';
import { YieldSection } from './yield-section';

/** The lists of fields come last, because a large farm has over a hundred. */
export function ReportSections({ report }: { report: Report }) {
  const { period, totals, activity } = report;
  const { seasonYear } = period;
  const isWide = useIsWide();
  return (
    <>
      <ReportSummary report={report} />
      <CropCards cropTotals={totals.cropTotals} maxColumnCount={isWide ? 4 : 2} />
      <TwoColumns
        first={
          <Section title="Harvest per day">
            <DailyHarvestChart dayTotals={activity.dayTotals} />
          </Section>
        }
        second={
          <Section title="Loads by hour">
            <HourlyLoadsChart loadCountsByHour={activity.loadCountsByHour} />
          </Section>
        }
      />
      <TwoColumns
        first={
          <Section title="Documents">
            <DocumentRows />
          </Section>
        }
        second={
          <Section title="Spreadsheets and farm software">
            <ReportExportRows report={report} />
          </Section>
        }
      />
      <TwoColumns
        first={
          <Section title="Totals by field">
            <RankedTotals listName="fields" itemTotals={totals.itemTotals} seasonYear={seasonYear} />
          </Section>
        }
        second={
          seasonYear === undefined ? (
            <Section title="Yield by field">
              <Banner
                tone="info"
                icon="information-outline"
                title="Choose Season to see yields"
                message="A yield needs all of a field’s loads."
              />
            </Section>
          ) : (
            <YieldSection fieldTotals={totals.itemTotals} seasonYear={seasonYear} />
          )
        }
      />
    </>
  );
}
