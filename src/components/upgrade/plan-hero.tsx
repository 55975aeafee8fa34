import { StyleSheet, View } from 'react-native';

import { HeroHeading } from '@/components/account/hero-heading';
import { Badge } from '@/components/ui/badge';
import { HeroCard } from '@/components/ui/hero-card';
import { spacing } from '@/constants/theme';
import { useEntitlement } from '@/hooks/use-billing';
import { formatDate } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';

export function PlanHero() {
  const { tier, licenseCount, expiresAt } = useEntitlement();
  return (
    <HeroCard>
      <HeroHeading
        icon="star-four-points"
        title="Cartload Pro"
        caption="Every cart, phone and office computer on the same harvest records."
      />
      <View style={styles.badges}>
        {tier === 'pro' ? (
          <Badge
            tone="hero"
            icon="check-circle"
            iconColor="onHeroStable"
            label={`Your plan: Pro, ${formatCount(licenseCount, 'license')}`}
          />
        ) : (
          <Badge tone="hero" label="Your plan: Free" />
        )}
        {expiresAt && <Badge tone="hero" label={`Paid to ${formatDate(expiresAt)}`} />}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
