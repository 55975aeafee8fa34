import { Link } from 'expo-router';
import { memo, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

import type { SidebarEntry } from './sidebar-groups';

interface SidebarLinkProps {
  entry: SidebarEntry;
  isActive: boolean;
  shouldReplace: boolean;
}

export const SidebarLink = memo(function SidebarLink({ entry, isActive, shouldReplace }: SidebarLinkProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Link href={entry.path} replace={shouldReplace} asChild>
      <Pressable
        aria-current={isActive ? 'page' : undefined}
        onHoverIn={() => setIsHovered(true)}
        onHoverOut={() => setIsHovered(false)}
        // Link does not accept a child with an array of styles.
        style={StyleSheet.flatten([styles.link, isHovered && styles.hovered, isActive && styles.active])}
      >
        <Icon name={entry.icon} size={20} color={isActive ? 'primary' : 'foregroundMuted'} />
        <Text variant="label" color={isActive ? 'primary' : 'foreground'}>
          {entry.title}
        </Text>
      </Pressable>
    </Link>
  );
});

const useStyles = createStyles(({ colors }) => ({
  link: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  hovered: { backgroundColor: colors.surfaceMuted },
  active: { backgroundColor: colors.primaryContainer },
}));
