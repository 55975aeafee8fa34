import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsShort } from '@/hooks/use-is-short';
import { navigateBack } from '@/lib/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  hasBackButton: boolean;
}

/** The window width that a character of the `title` size needs. A title that needs more wraps at a smaller size. */
const TITLE_CHARACTER_WIDTH = 16.5;

export function ScreenHeader({ title, subtitle, actions, hasBackButton }: ScreenHeaderProps) {
  const isShort = useIsShort();
  const { width, fontScale } = useWindowDimensions();
  const isLongTitle = title.length * TITLE_CHARACTER_WIDTH * fontScale > width;
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      {hasBackButton && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-left" label="Back" onPress={navigateBack} />
        </View>
      )}
      <View style={[styles.titles, isShort && styles.inlineTitles]}>
        <Text variant={isLongTitle ? 'heading' : 'title'} role="heading" aria-level={1}>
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
  shortHeader: { minHeight: 52, paddingVertical: 2 },
  inlineTitles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
});
