import { KnownWeightScreen } from '@/components/calibration/known-weight-screen';
import { NoCartScreen } from '@/components/calibration/no-cart-screen';
import { useRecordingSetup } from '@/hooks/use-recorder';

export default function KnownWeightRoute() {
  const { binding } = useRecordingSetup();
  return binding.role === 'record' ? <KnownWeightScreen cart={binding.cart} /> : <NoCartScreen />;
}
