import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppShell } from '@/components/shell/app-shell';
import { createLauncher, type Launcher } from '@/runtime/launcher';
import type { Services } from '@/services/services';

const routes = require.context('./app', true, /\.tsx$/);

/** Starts the app on services. overlay is rendered above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): Launcher {
  void preventAutoHideAsync();
  const launcher = createLauncher(services);
  // Launched before any render: iOS can start the app in the background to restore a Bluetooth connection.
  void launcher.launch();

  // By default the router uses the address at import time, before a sign-in redirect has restored the user's page.
  const initialUrl = Platform.OS === 'web' ? new URL(location.href) : undefined;

  registerRootComponent(() => (
    <AppShell launcher={launcher}>
      <ExpoRoot context={routes} location={initialUrl} />
      {overlay}
    </AppShell>
  ));
  return launcher;
}
