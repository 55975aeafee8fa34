import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { durationsMs } from '@/constants/motion';
import { layout, radii, spacing } from '@/constants/theme';
import { useServices } from '@/context/runtime-context';
import { createStyles } from '@/context/theme-context';
import { useIsShort } from '@/hooks/use-is-short';

import { getTabs, TABS } from './tabs';

const TAB_WIDTH_PCT = 100 / TABS.length;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isShort = useIsShort();
  const tabs = getTabs(useServices().clientType);
  const activeIndex = state.index;
  const indicatorPosition = useAnimatedStyle(() => ({
    left: withTiming(`${activeIndex * TAB_WIDTH_PCT}%` as const, { duration: durationsMs.indicatorSlide }),
  }));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View aria-hidden style={[styles.indicatorSlot, indicatorPosition]}>
          <View style={styles.indicator} />
        </Animated.View>
        {tabs.map(({ routeName, label, icon }, index) => {
          const color = index === activeIndex ? 'primary' : 'foregroundMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={index === activeIndex}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isShort && styles.inlineTab]}
            >
              <Icon name={icon} size={26} color={color} />
              <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  inlineTab: { minHeight: layout.minTouchTarget, flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  indicatorSlot: { position: 'absolute', top: -1, width: `${TAB_WIDTH_PCT}%`, alignItems: 'center' },
  indicator: { width: spacing.xxl, height: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
