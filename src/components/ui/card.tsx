import { View, type ViewProps } from 'react-native';

import { radii, shadows, spacing, type Theme } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

/** The surface of a card, for controls that look like one. */
export function getCardStyle({ colors }: Theme) {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  };
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createStyles((theme) => ({
  card: { ...getCardStyle(theme), padding: spacing.lg, gap: spacing.md },
}));
