import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/hooks/use-is-wide';

import { SideNavigation } from './side-navigation';

export function NavigationFrame({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <View style={styles.frame}>
      {isWide && <SideNavigation />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, main: { flex: 1 } });
