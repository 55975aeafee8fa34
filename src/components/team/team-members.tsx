import { QueryView } from '@/components/ui/query-view';
import { TwoColumns } from '@/components/ui/two-columns';
import { useAccount } from '@/hooks/use-account';
import { useTeam } from '@/hooks/use-team';

import { JoinTeamRow } from './join-team-row';
import { LeaveTeamButton } from './leave-team-button';
import { LicenseCard } from './license-card';
import { MemberList } from './member-list';

export function TeamMembers() {
  const isOwner = useAccount()?.role === 'owner';
  return (
    <QueryView query={useTeam()} isSection errorMessage="The member list needs an internet connection.">
      {(team) => (
        <TwoColumns
          first={<LicenseCard team={team} isOwner={isOwner} />}
          second={
            <>
              <MemberList members={team.members} />
              {team.members.length === 1 && <JoinTeamRow />}
              {!isOwner && <LeaveTeamButton />}
            </>
          }
        />
      )}
    </QueryView>
  );
}
