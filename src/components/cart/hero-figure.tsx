import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { layout, radii, spacing, type ColorName } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useIsWide } from '@/hooks/use-is-wide';

interface HeroFigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

export function HeroFigure({ label, value, color = 'onHero' }: HeroFigureProps) {
  const isWide = useIsWide();
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={useStyles().figure}>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
      <Text variant={isWide ? 'display' : 'figure'} color={color} numberOfLines={1} adjustsFontSizeToFit>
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
