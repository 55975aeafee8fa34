import { router } from 'expo-router';

import { Badge } from '@/components/ui/badge';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';

export function LockedExportKeyRow() {
  return (
    <RowGroup>
      <ItemRow
        title="CSV link"
        caption="Keep a spreadsheet or farm software up to date"
        icon="link-variant"
        trailing={<Badge label="Pro" tone="warning" />}
        onPress={() => router.push('/upgrade')}
      />
    </RowGroup>
  );
}
