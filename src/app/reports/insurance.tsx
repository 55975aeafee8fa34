import { SeasonPicker } from '@/components/pickers/season-picker';
import { InsuranceRows } from '@/components/reports/insurance-rows';
import { ReportScreen } from '@/components/reports/report-screen';
import { useSeason } from '@/hooks/use-season';

export default function InsuranceScreen() {
  const { seasonYear } = useSeason();
  return (
    <ReportScreen title="Crop insurance" subtitle={`${seasonYear} harvest`} actions={<SeasonPicker />} isNarrow>
      <InsuranceRows />
    </ReportScreen>
  );
}
