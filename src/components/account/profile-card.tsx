import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { useAccount } from '@/hooks/use-account';

import { BACKUP_APPEARANCE } from './backup-appearance';
import { HeroHeading } from './hero-heading';

export function ProfileCard() {
  const account = useAccount();
  if (account) {
    return (
      <HeroCard>
        <HeroHeading icon="account" title={account.displayName} caption={account.email} />
      </HeroCard>
    );
  }
  return (
    <HeroCard>
      <HeroHeading icon="account-off" title="Not signed in" caption={BACKUP_APPEARANCE.noAccount.message} />
      <Button label="Sign in to back up" variant="heroPrimary" onPress={() => router.push('/sign-in')} />
    </HeroCard>
  );
}
