import { View } from 'react-native';

import { HeroHeading } from '@/components/account/hero-heading';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useEntitlement } from '@/hooks/use-billing';
import { formatDate } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';

export function PlanHero() {
  const styles = useStyles();
  const { tier, licenseCount, expiresAt } = useEntitlement();
  return (
    <HeroCard>
      <HeroHeading
        icon="star-four-points"
        title="Cartload Pro"
        caption="Sync every device, edit on a computer and run reports."
      />
      <View style={styles.currentPlan}>
        <Text variant="label" color="onHero">
          Your plan: {tier === 'pro' ? `Pro, ${formatCount(licenseCount, 'license')}` : 'Free'}
        </Text>
        {expiresAt && (
          <Text variant="caption" color="onHeroMuted">
            Paid to {formatDate(expiresAt)}
          </Text>
        )}
      </View>
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  currentPlan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.heroInset,
  },
}));
