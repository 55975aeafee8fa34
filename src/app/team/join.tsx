import { router } from 'expo-router';

import { JoinTeamForm } from '@/components/team/join-team-form';
import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';

export default function JoinTeamScreen() {
  const isSignedIn = useAccount() !== null;
  if (isSignedIn) return <JoinTeamForm />;
  return (
    <Screen title="Join a team" isNarrow>
      <EmptyView
        icon="account-circle"
        title="Sign in to join"
        message="The team’s owner sees who you are by your account. Then you can enter your invite code."
        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      />
    </Screen>
  );
}
