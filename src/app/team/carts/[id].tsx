import { useLocalSearchParams } from 'expo-router';

import { RemoteSettingsLoader } from '@/components/team/remote-settings-loader';
import { TeamLock } from '@/components/team/team-lock';
import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';
import { useCapabilities } from '@/hooks/use-capabilities';
import { navigateBack } from '@/lib/navigation';

export default function RemoteSettingsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMember = useAccount()?.role === 'member';
  const { canUseTeam } = useCapabilities();

  if (canUseTeam && !isMember) return <RemoteSettingsLoader key={id} cartId={id} />;
  return (
    <Screen title="Remote settings" isNarrow>
      {isMember ? (
        <EmptyView
          icon="lock"
          tone="neutral"
          title="For the owner only"
          message="Only the team’s owner can change a cart’s settings remotely."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <TeamLock />
      )}
    </Screen>
  );
}
