import type { Team } from '@cartload/domain/api/team';
import { router } from 'expo-router';
import { View } from 'react-native';

import { HeroHeading } from '@/components/account/hero-heading';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { radii } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useInviteCreation } from '@/hooks/use-team';
import { formatCount } from '@/lib/format-number';

import { InviteSheet } from './invite-sheet';

export function LicenseCard({ team: { licenseCount, members }, isOwner }: { team: Team; isOwner: boolean }) {
  const styles = useStyles();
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
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * usedCount) / licenseCount}%` }]} />
      </View>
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

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.heroControl },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.grain },
}));
