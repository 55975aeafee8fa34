import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { HOVERED_STYLE, PRESSED_STYLE } from '@/constants/motion';
import { useServices } from '@/context/runtime-context';
import { createStyles } from '@/context/theme-context';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: press, hover and disabled feedback, and a haptic tick. */
export function Touchable({ style, onPress, role = 'button', disabled, ...pressableProps }: TouchableProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [isHovered, setIsHovered] = useState(false);

  function handlePress() {
    haptics.playPattern('press');
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        isHovered && styles.hoveredBackground,
        style,
        isHovered && HOVERED_STYLE,
        pressed && PRESSED_STYLE,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Translucent, so that it suits any surface. A control's own background replaces it.
  hoveredBackground: { backgroundColor: `${colors.foregroundMuted}1A` },
  disabled: { opacity: 0.45 },
}));
