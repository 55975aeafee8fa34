import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { useRuntime } from '@/context/runtime-context';
import { useAccount } from '@/hooks/use-account';

import { FirstLoadScreen } from './first-load-screen';

const PHONE_ONLY_ROUTE_PATTERN = /^(scale|calibration)\b/;
const RECORDLESS_ROUTE_PATTERN = /^(account|backup|help|sign-in|team|upgrade)\b/;

/** Replaces a screen that needs a scale, and one whose figures would be incomplete before the first sync has ended. */
export function DesktopRouteGuard({ routeName, children }: { routeName: string; children: ReactNode }) {
  const account = useAccount();
  const hasSynced = useStore(useRuntime().sync.status, (status) => status.lastSyncedAt !== null);

  if (PHONE_ONLY_ROUTE_PATTERN.test(routeName)) {
    return (
      <Screen title="Scale">
        <EmptyView
          icon="cellphone-wireless"
          tone="info"
          title="This is in the phone app"
          message="Connect and calibrate the scale with Cartload on the phone or tablet in the cab."
          action={{ label: 'Go to Overview', onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }
  return account && !hasSynced && !RECORDLESS_ROUTE_PATTERN.test(routeName) ? <FirstLoadScreen /> : children;
}
