import { SeasonPicker } from '@/components/pickers/season-picker';
import { LandlordRows } from '@/components/reports/landlord-rows';
import { ReportScreen } from '@/components/reports/report-screen';
import { useSeason } from '@/hooks/use-season';

export default function LandlordsScreen() {
  const { seasonYear } = useSeason();
  return (
    <ReportScreen title="Landlords" subtitle={`${seasonYear} harvest`} actions={<SeasonPicker />} isNarrow>
      <LandlordRows seasonYear={seasonYear} />
    </ReportScreen>
  );
}
