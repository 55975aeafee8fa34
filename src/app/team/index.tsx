import { MIN_TEAM_LICENSE_COUNT } from '@cartload/domain/plans';

import { LeaveTeamButton } from '@/components/team/leave-team-button';
import { LiveCartGrid } from '@/components/team/live-cart-grid';
import { TeamLock } from '@/components/team/team-lock';
import { TeamMembers } from '@/components/team/team-members';
import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/hooks/use-account';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCatalog } from '@/hooks/use-catalog';

export default function TeamScreen() {
  const account = useAccount();
  const { canUseTeam } = useCapabilities();
  const { farm } = useCatalog();

  if (account?.role === 'member' && account.device.access === 'noLicense') {
    return (
      <Screen title="Team" subtitle={farm.name}>
        <EmptyView
          icon="lock"
          tone="warning"
          title="The team has no license for you"
          message={`Ask the owner to add one. A team requires at least ${MIN_TEAM_LICENSE_COUNT} licenses. This device keeps recording, and syncs once you have a license.`}
        >
          <LeaveTeamButton />
        </EmptyView>
      </Screen>
    );
  }
  if (!canUseTeam) {
    return (
      <Screen title="Team" isNarrow>
        <TeamLock />
      </Screen>
    );
  }
  return (
    <Screen title="Team" subtitle={farm.name}>
      <Section title="Live carts">
        <LiveCartGrid />
      </Section>
      <Section title="Members">
        <TeamMembers />
      </Section>
    </Screen>
  );
}
