import { MIN_TEAM_LICENSE_COUNT } from '@cartload/domain/plans';
import { router } from 'expo-router';

import { HeroHeading } from '@/components/account/hero-heading';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/hooks/use-account';
import { useEntitlement } from '@/hooks/use-billing';
import { formatCount } from '@/lib/format-number';

import { JoinTeamRow } from './join-team-row';
import { RemainingMembers } from './remaining-members';

export function TeamLock() {
  const memberCount = useAccount()?.memberCount ?? 1;
  const { tier, licenseCount } = useEntitlement();
  return (
    <>
      <HeroCard>
        <HeroHeading
          icon="lock"
          title={`Team requires ${MIN_TEAM_LICENSE_COUNT} licenses`}
          caption={
            tier === 'pro' ? `Your Pro plan has ${formatCount(licenseCount, 'license')}.` : 'You are on the free plan.'
          }
        />
        <Button
          label="See plans"
          variant="heroPrimary"
          onPress={() => router.push(`/upgrade?minLicenseCount=${MIN_TEAM_LICENSE_COUNT}`)}
        />
      </HeroCard>
      <JoinTeamRow />
      {memberCount > 1 && <RemainingMembers />}
      <Section title="What a team gets">
        <RowGroup>
          <ItemRow icon="access-point" title="Live carts" caption="Every cart’s weight, from anywhere" />
          <ItemRow icon="tune-vertical" title="Remote settings" caption="Set up a cart without calling the cab" />
          <ItemRow icon="account-group" title="Shared records" caption="The whole crew adds to the same harvest" />
        </RowGroup>
      </Section>
    </>
  );
}
