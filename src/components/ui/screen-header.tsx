import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { navigateBack } from '@/lib/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  hasBackButton: boolean;
}

/** A longer title, such as a user's own name for a bin, wraps at a smaller size. */
const MAX_LARGE_TITLE_LENGTH = 22;

export function ScreenHeader({ title, subtitle, actions, hasBackButton }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-left" label="Back" onPress={navigateBack} />
        </View>
      )}
      <View style={styles.titles}>
        <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading" aria-level={1}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 74, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  titles: { flex: 1 },
});
