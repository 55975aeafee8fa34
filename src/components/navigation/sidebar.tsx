import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { SyncStatusChip } from '@/components/account/sync-status-chip';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useCatalog } from '@/hooks/use-catalog';

import { SIDEBAR_GROUPS } from './sidebar-groups';
import { SidebarLink } from './sidebar-link';

interface SidebarProps {
  activePath: string | undefined;
  /** A page then replaces the form instead of covering it, so that the form asks before it closes. */
  hasUnsavedForm: boolean;
}

export function Sidebar({ activePath, hasUnsavedForm }: SidebarProps) {
  const styles = useStyles();
  const { farm } = useCatalog();
  const openPage = hasUnsavedForm ? router.replace : router.navigate;

  return (
    <View role="navigation" aria-label="Main" style={styles.sidebar}>
      <View style={styles.brand}>
        <Logo size={40} />
        <View style={styles.names}>
          <Text variant="value">Cartload</Text>
          <Text variant="caption">{farm.name}</Text>
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.groups}>
        {SIDEBAR_GROUPS.map(({ title, entries }) => (
          <View key={title} role="group" aria-label={title} style={styles.group}>
            <Text variant="tab" color="foregroundMuted" style={styles.groupTitle}>
              {title}
            </Text>
            {entries.map((entry) => (
              <SidebarLink
                key={entry.path}
                entry={entry}
                isActive={entry.path === activePath}
                shouldReplace={hasUnsavedForm}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <SyncStatusChip openPage={openPage} />
        <IconButton
          icon="account-circle"
          label="Account"
          color="foregroundMuted"
          onPress={() => openPage('/account')}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: { width: 236, borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  names: { flex: 1 },
  groups: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  group: { gap: 2 },
  groupTitle: { paddingHorizontal: spacing.md, paddingVertical: 2 },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
