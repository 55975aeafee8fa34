import { CalibrationList } from '@/components/calibration/calibration-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCalibrationLog } from '@/hooks/use-calibration';

export default function CalibrationLogRoute() {
  const query = useCalibrationLog();
  return (
    <Screen title="Calibration log" subtitle="Every cart and season" isScrollable={false} isNarrow>
      <QueryView query={query}>{(records) => <CalibrationList records={records} />}</QueryView>
    </Screen>
  );
}
