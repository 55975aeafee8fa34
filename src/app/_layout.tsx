import { Stack } from 'expo-router';

import { SignInGate } from '@/components/account/sign-in-gate';
import { NavigationFrame } from '@/components/navigation/navigation-frame';
import { useMembershipEndNotice } from '@/hooks/use-account';

export { RenderFailure as ErrorBoundary } from '@/components/shell/render-failure';

// A screen opened by a link or a reload still has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  useMembershipEndNotice();
  return (
    <SignInGate>
      <NavigationFrame>
        <Stack screenOptions={{ headerShown: false }} />
      </NavigationFrame>
    </SignInGate>
  );
}
