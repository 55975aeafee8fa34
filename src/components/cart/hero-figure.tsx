import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { layout, radii, spacing, type ColorName } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsShort } from '@/hooks/use-is-short';
import { useIsWide } from '@/hooks/use-is-wide';

interface HeroFigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

export function HeroFigure({ label, value, color = 'onHero' }: HeroFigureProps) {
  const isShort = useIsShort();
  const isLarge = useIsWide() && !isShort;
  const phoneVariant = useHasLargeText() ? 'value' : 'figure';
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={useStyles().figure}>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
      <Text variant={isLarge ? 'display' : phoneVariant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  figure: {
    flexGrow: 1,
    minHeight: layout.cabTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.heroInset,
  },
}));
