import { Banner } from '@/components/ui/banner';
import { useDeviceAccess, useScaleState } from '@/hooks/use-scale';

import { SCALE_PROBLEM_MESSAGES } from './scale-messages';

/** Shows nothing while Bluetooth is unavailable, because the scale is then not the cause. */
export function ScaleProblemBanner() {
  const { problem } = useScaleState();
  const { bluetoothStatus } = useDeviceAccess();
  if (!problem || bluetoothStatus !== 'ready') return null;
  return <Banner tone="warning" icon="alert" {...SCALE_PROBLEM_MESSAGES[problem]} />;
}
