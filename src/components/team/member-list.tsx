import type { Member } from '@cartload/domain/api/team';

import { RowGroup } from '@/components/ui/row-group';

import { MemberRow } from './member-row';

export function MemberList({ members }: { members: Member[] }) {
  return (
    <RowGroup>
      {members.map((member) => (
        <MemberRow key={member.uid} member={member} />
      ))}
    </RowGroup>
  );
}
