import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/hooks/use-is-wide';

import { SideNavigation } from './side-navigation';
import { TABS } from './tabs';

export function NavigationFrame({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  const pathname = usePathname();
  // Held here, because a rotation unmounts SideNavigation.
  const [activePath, setActivePath] = useState('/');
  if (pathname !== activePath && TABS.some((tab) => tab.path === pathname)) setActivePath(pathname);

  return (
    <View style={styles.frame}>
      {isWide && <SideNavigation activePath={activePath} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, main: { flex: 1 } });
