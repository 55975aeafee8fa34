import { Stack } from 'expo-router';

import { NavigationFrame } from '@/components/navigation/navigation-frame';

export { RenderFailure as ErrorBoundary } from '@/components/shell/render-failure';

// A screen opened by a link or a reload still has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <NavigationFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </NavigationFrame>
  );
}
