import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useIsWide } from '@/hooks/use-is-wide';

export function ViewOnlyBar() {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={[styles.bar, !isWide && styles.narrowBar]}>
      <Icon name="eye-outline" size={20} color="info" />
      <Text variant="caption" color="foreground" style={styles.message}>
        <Text variant="label" color="info">
          View only.
        </Text>{' '}
        {isWide && 'On the free plan you can read and export here, and edit on your phone.'}
      </Text>
      <Button
        label="Upgrade to edit"
        isCompact
        onPress={() => router.navigate('/upgrade')}
        style={isWide && styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.infoContainer,
  },
  narrowBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  message: { flex: 1 },
  button: { minHeight: 36 },
}));
