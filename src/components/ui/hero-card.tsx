import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

/** The green gradient card. Its content uses the `onHero` colors. */
export function HeroCard({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet, padding: spacing.lg, gap: spacing.md, overflow: 'hidden' },
});
