import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { useIsShort } from '@/hooks/use-is-short';

import { TABS } from './tabs';

/** The tabs of a tablet. It stays visible beside the screens that are pushed over a tab. */
export function SideNavigation({ activePath }: { activePath: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShort();

  function openTab(path: string) {
    if (router.canDismiss()) router.dismissTo(path);
    else router.navigate(path);
  }

  return (
    <View style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}>
      <ScrollView contentContainerStyle={styles.content}>
        {!isShort && <Logo size={52} />}
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ path, label, icon }) => {
            const isActive = path === activePath;
            const color = isActive ? 'primary' : 'foregroundMuted';
            return (
              <Touchable
                key={path}
                role="tab"
                aria-selected={isActive}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={() => openTab(path)}
                style={[styles.tab, isActive && styles.activeTab]}
              >
                <Icon name={icon} size={28} color={color} />
                <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  content: { width: 104, alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.xl },
  tabs: { width: 92, gap: spacing.sm },
  tab: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radii.card },
  activeTab: { backgroundColor: colors.primaryContainer },
}));
