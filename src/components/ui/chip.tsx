import { StyleSheet } from 'react-native';

import { layout, radii } from '@/constants/theme';

import { Badge, type BadgeProps } from './badge';
import { Touchable } from './touchable';

interface ChipProps extends BadgeProps {
  onPress(): void;
  accessibilityLabel?: string;
}

export function Chip({ onPress, accessibilityLabel, ...badgeProps }: ChipProps) {
  return (
    <Touchable aria-label={accessibilityLabel ?? badgeProps.label} onPress={onPress} style={styles.touchTarget}>
      <Badge {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: layout.minTouchTarget, maxWidth: 260, justifyContent: 'center', borderRadius: radii.pill },
});
