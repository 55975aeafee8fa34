import { CartScreen } from '@/components/cart/cart-screen';

export default function CartRoute() {
  return <CartScreen />;
}
