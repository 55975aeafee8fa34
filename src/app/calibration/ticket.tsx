import { NoCartScreen } from '@/components/calibration/no-cart-screen';
import { TicketScreen } from '@/components/calibration/ticket-screen';
import { useRecordingSetup } from '@/hooks/use-recorder';

export default function TicketRoute() {
  const { binding } = useRecordingSetup();
  return binding.role === 'record' ? <TicketScreen cart={binding.cart} /> : <NoCartScreen />;
}
