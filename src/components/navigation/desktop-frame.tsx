import { usePathname } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsTabScreenContext } from '@/context/tab-context';
import { SetHasUnsavedFormContext } from '@/context/unsaved-form-context';
import { useSyncStatus } from '@/hooks/use-backup';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useCloseWarning } from '@/hooks/use-close-warning';
import { useIsWide } from '@/hooks/use-is-wide';
import { useSeasonPersistence } from '@/hooks/use-season-persistence';

import { Sidebar } from './sidebar';
import { findSidebarPath } from './sidebar-groups';
import { SkipButton } from './skip-button';
import { ViewOnlyBar } from './view-only-bar';

export function DesktopFrame({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  const pathname = usePathname();
  const { canEdit } = useCapabilities();
  const mainRef = useRef<View>(null);
  const [hasUnsavedForm, setHasUnsavedForm] = useState(false);
  const activePath = findSidebarPath(pathname);
  useSeasonPersistence();
  useCloseWarning('unsentEdits', useSyncStatus().unsyncedCount > 0);

  return (
    <View style={styles.frame}>
      {isWide && <SkipButton onPress={() => mainRef.current?.focus()} />}
      {isWide && <Sidebar activePath={activePath} hasUnsavedForm={hasUnsavedForm} />}
      <View ref={mainRef} role="main" tabIndex={-1} style={styles.main}>
        {!canEdit && pathname !== '/upgrade' && <ViewOnlyBar />}
        <IsTabScreenContext value={isWide && pathname === activePath}>
          <SetHasUnsavedFormContext value={setHasUnsavedForm}>{children}</SetHasUnsavedFormContext>
        </IsTabScreenContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
