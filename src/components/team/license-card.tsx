import type { Team } from '@cartload/domain/api/team';
import { router } from 'expo-router';

import { HeroHeading } from '@/components/account/hero-heading';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useInviteCreation } from '@/hooks/use-team';
import { formatCount } from '@/lib/format-number';

import { InviteSheet } from './invite-sheet';

export function LicenseCard({ team: { licenseCount, members }, isOwner }: { team: Team; isOwner: boolean }) {
  const invite = useInviteCreation();
  const usedCount = Math.min(members.length, licenseCount);
  const unusedCount = licenseCount - usedCount;

  return (
    <HeroCard>
      <HeroHeading
        icon="account-group"
        title={`${usedCount} of ${licenseCount} licenses used`}
        caption={
          unusedCount > 0
            ? `Room for ${formatCount(unusedCount, 'more member')}`
            : 'Each member uses one, the owner included'
        }
      />
      <ProgressBar fraction={usedCount / licenseCount} color="grain" trackColor="heroControl" height={8} />
      {isOwner && unusedCount > 0 && (
        <Button
          label="Invite a member"
          icon="account-plus"
          variant="heroPrimary"
          isBusy={invite.isPending}
          onPress={() => invite.mutate()}
        />
      )}
      {isOwner && unusedCount === 0 && (
        <Button
          label="Add licenses"
          icon="plus"
          variant="heroPrimary"
          onPress={() => router.push(`/upgrade?minLicenseCount=${licenseCount + 1}`)}
        />
      )}
      {invite.data && <InviteSheet invite={invite.data} onClose={invite.reset} />}
    </HeroCard>
  );
}
