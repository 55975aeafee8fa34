import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';

export function JoinTeamRow() {
  return (
    <RowGroup>
      <ItemRow
        icon="ticket-confirmation"
        tone="info"
        title="Join a team"
        caption="Free with an invite code"
        onPress={() => router.push('/team/join')}
      />
    </RowGroup>
  );
}
