import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';

export function DocumentRows() {
  return (
    <RowGroup>
      <ItemRow
        title="Landlord statements"
        caption="Dry bushels and shares"
        icon="handshake-outline"
        onPress={() => router.push('/reports/landlords')}
      />
      <ItemRow
        title="Crop insurance record"
        caption="Every load, by unit and field"
        icon="shield-check-outline"
        onPress={() => router.push('/reports/insurance')}
      />
      <ItemRow
        title="Load tickets"
        caption="Open a load to print its ticket"
        icon="receipt-text-outline"
        onPress={() => router.dismissTo('/transactions')}
      />
    </RowGroup>
  );
}
