import { SignInGate } from '@/components/account/sign-in-gate';
import { RootStack } from '@/components/navigation/root-stack';
import { useMembershipEndNotice } from '@/hooks/use-account';

export { RenderFailure as ErrorBoundary } from '@/components/shell/render-failure';

// A screen opened by a link or a reload still has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  useMembershipEndNotice();
  return (
    <SignInGate>
      <RootStack />
    </SignInGate>
  );
}
