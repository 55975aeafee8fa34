import { Stack } from 'expo-router';

import { useIsDesktop } from '@/hooks/use-is-desktop';

import { DesktopFrame } from './desktop-frame';
import { renderGuardedScreen } from './desktop-route-guard';
import { NavigationFrame } from './navigation-frame';

const SCREEN_OPTIONS = { headerShown: false };

export function RootStack() {
  return useIsDesktop() ? (
    <DesktopFrame>
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderGuardedScreen} />
    </DesktopFrame>
  ) : (
    <NavigationFrame>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </NavigationFrame>
  );
}
