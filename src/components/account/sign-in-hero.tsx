import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';

import { HarvestScene } from './harvest-scene';

export function SignInHero() {
  const isWide = useIsWide();
  return (
    <HeroCard style={[styles.card, isWide && styles.wideCard]}>
      <View style={[styles.text, isWide && styles.wideText]}>
        <Text variant="display" color="onHero" role="heading" aria-level={1}>
          Cartload
        </Text>
        <Text color="onHeroMuted">Every unload weighed and recorded, without touching the screen.</Text>
      </View>
      <HarvestScene height={isWide ? 250 : 150} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: 500, justifyContent: 'space-between', gap: 0, padding: 0 },
  wideCard: { flex: 1, minHeight: 500 },
  text: { gap: spacing.xs, padding: spacing.xl, paddingBottom: 0 },
  wideText: { padding: spacing.xxxl },
});
