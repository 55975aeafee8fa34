import { Screen } from '@/components/ui/screen';

export default function CartScreen() {
  return <Screen title="Cart">{null}</Screen>;
}
