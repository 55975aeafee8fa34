import { CartScreen } from '@/components/cart/cart-screen';
import { OverviewScreen } from '@/components/overview/overview-screen';
import { useIsDesktop } from '@/hooks/use-is-desktop';

export default function CartRoute() {
  return useIsDesktop() ? <OverviewScreen /> : <CartScreen />;
}
