import { Screen } from '@/components/ui/screen';

export default function TotalsScreen() {
  return <Screen title="Totals">{null}</Screen>;
}
