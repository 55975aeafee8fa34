import { Stack } from 'expo-router';

import { useIsDesktop } from '@/hooks/use-is-desktop';

import { DesktopFrame } from './desktop-frame';
import { DesktopRouteGuard } from './desktop-route-guard';
import { NavigationFrame } from './navigation-frame';

const SCREEN_OPTIONS = { headerShown: false };

export function RootStack() {
  return useIsDesktop() ? (
    <DesktopFrame>
      <Stack
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) => <DesktopRouteGuard routeName={route.name}>{children}</DesktopRouteGuard>}
      />
    </DesktopFrame>
  ) : (
    <NavigationFrame>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </NavigationFrame>
  );
}
