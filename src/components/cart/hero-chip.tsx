import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/theme';

interface HeroChipProps extends Pick<BadgeProps, 'label' | 'icon'> {
  accessibilityLabel: string;
  onPress(): void;
}

/** A pressable badge on the weight card, with a touch target for the cab. */
export function HeroChip({ accessibilityLabel, onPress, ...badgeProps }: HeroChipProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.touchTarget}>
      <Badge tone="hero" {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ touchTarget: { minHeight: layout.cabTouchTarget, justifyContent: 'center' } });
