import { useStore } from 'zustand';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';

import type { StandIns } from '../services/create-stand-ins';
import { TEST_LOGINS } from '../test-logins';

/** Takes the place of Google's account chooser. */
export function TestLoginSheet({ standIns }: { standIns: StandIns }) {
  const { chooseLogin } = useStore(standIns.googleSignIn.prompt);
  if (!chooseLogin) return null;
  return (
    <BottomSheet title="Choose a test login" onClose={() => chooseLogin(null)}>
      <RowGroup>
        {Object.values(TEST_LOGINS).map(({ email, displayName, description }) => (
          <ItemRow
            key={email}
            icon="account"
            title={displayName}
            caption={description}
            onPress={() => chooseLogin(email)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
