import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ServicesContext } from '@/context/runtime-context';
import type { Launcher } from '@/runtime/launcher';

import { OtherTabPage } from './other-tab-page';
import { RuntimeProviders } from './runtime-providers';
import { StartupFailure } from './startup-failure';
import { ThemeProvider } from './theme-provider';

const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Keeps the splash screen until the fonts and the runtime are ready, then renders children inside every provider. */
export function AppShell({ launcher, children }: { launcher: Launcher; children: ReactNode }) {
  const launchState = useStore(launcher.state);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = launchState.status === 'starting' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isStarting) void hideAsync();
  }, [isStarting]);

  if (isStarting) return null;
  return (
    <ServicesContext value={launcher.services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            {launchState.status === 'ready' ? (
              <RuntimeProviders runtime={launchState.runtime}>{children}</RuntimeProviders>
            ) : (
              <ThemeProvider preference="system">
                {launchState.status === 'failed' ? (
                  <StartupFailure error={launchState.error} onRetry={launcher.launch} />
                ) : (
                  <OtherTabPage launcher={launcher} />
                )}
              </ThemeProvider>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
