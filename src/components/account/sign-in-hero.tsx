import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsShort } from '@/hooks/use-is-short';
import { useIsWide } from '@/hooks/use-is-wide';

import { HarvestScene } from './harvest-scene';

export function SignInHero() {
  const isShort = useIsShort();
  const isLarge = useIsWide() && !isShort;
  return (
    <HeroCard style={[styles.card, isLarge && styles.largeCard, isShort && styles.shortCard]}>
      <View style={[styles.text, isLarge && styles.largeText]}>
        <Text variant="display" color="onHero" role="heading" aria-level={1}>
          Cartload
        </Text>
        <Text color="onHeroMuted">Every unload weighed and recorded, without touching the screen.</Text>
      </View>
      <HarvestScene height={isLarge ? 250 : 150} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: 500, justifyContent: 'space-between', gap: 0, padding: 0 },
  largeCard: { flex: 1, minHeight: 500 },
  shortCard: { flex: 1, alignSelf: 'stretch' },
  text: { gap: spacing.xs, padding: spacing.xl, paddingBottom: 0 },
  largeText: { padding: spacing.xxxl },
});
