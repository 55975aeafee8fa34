import { Section } from '@/components/ui/section';
import { useTeam } from '@/hooks/use-team';

import { MemberList } from './member-list';

/** The members of a team whose plan has lapsed, so that the owner can still remove them. */
export function RemainingMembers() {
  const { isSuccess, data: team } = useTeam();
  if (!isSuccess) return null;
  return (
    <Section title="Members">
      <MemberList members={team.members} />
    </Section>
  );
}
