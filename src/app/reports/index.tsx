import { useState } from 'react';

import { SeasonPicker } from '@/components/pickers/season-picker';
import { UnitPicker } from '@/components/pickers/unit-picker';
import { HarvestReport } from '@/components/reports/harvest-report';
import { PeriodSelector } from '@/components/reports/period-selector';
import { ReportScreen } from '@/components/reports/report-screen';
import { useCatalog } from '@/hooks/use-catalog';
import { useSeason } from '@/hooks/use-season';
import type { DayInterval } from '@/lib/day-interval';
import { createDayPeriod, createSeasonPeriod } from '@/lib/reports/report-period';

export default function ReportsScreen() {
  const { seasonYear } = useSeason();
  const { seasonStartMonth } = useCatalog().farm;
  const [days, setDays] = useState<DayInterval | null>(null);
  const period = days ? createDayPeriod(days) : createSeasonPeriod(seasonYear, seasonStartMonth);

  return (
    <ReportScreen
      title="Reports"
      subtitle={period.label}
      actions={
        <>
          {days === null && <SeasonPicker />}
          <UnitPicker />
        </>
      }
    >
      <PeriodSelector days={days} onChange={setDays} />
      <HarvestReport period={period} onShowSeason={() => setDays(null)} />
    </ReportScreen>
  );
}
