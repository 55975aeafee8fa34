import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { formatDifference, isMonitorWithinTolerance, MONITOR_TOLERANCE_PCT } from '@/lib/calibration/difference';

export function MonitorVerdict({ errorPct }: { errorPct: number }) {
  const isWithinTolerance = isMonitorWithinTolerance(errorPct);
  const tone = isWithinTolerance ? 'primary' : 'warning';
  const advice = `The monitor reads ${errorPct > 0 ? 'high' : 'low'}. Enter the cart’s weight in the combine’s calibration.`;
  return (
    <Banner
      tone={tone}
      icon={isWithinTolerance ? 'check-circle' : 'alert'}
      title={`${isWithinTolerance ? 'Within' : 'Off by more than'} ${MONITOR_TOLERANCE_PCT}%`}
      message={isWithinTolerance ? 'The monitor agrees with the cart.' : advice}
    >
      <Text variant="display" color={tone} isCentered>
        {formatDifference(errorPct)}
      </Text>
    </Banner>
  );
}
