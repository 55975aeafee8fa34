import { useState } from 'react';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

/** Lets a keyboard user pass the sidebar. It is off the screen until it has focus. */
export function SkipButton({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Touchable
      onPress={onPress}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={[styles.button, hasFocus && styles.visible]}
    >
      <Text variant="label" color="onPrimary">
        Skip to content
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    top: '-100%',
    left: spacing.md,
    zIndex: 1,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  visible: { top: spacing.md },
}));
