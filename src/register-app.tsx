import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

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

  registerRootComponent(() => (
    <AppShell launcher={launcher}>
      <ExpoRoot context={routes} />
      {overlay}
    </AppShell>
  ));
  return launcher;
}
