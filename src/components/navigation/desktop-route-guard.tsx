import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { useRuntime } from '@/context/runtime-context';

import { FirstLoadScreen } from './first-load-screen';

const PHONE_ONLY_ROUTE_PATTERN = /^(scale|calibration)\b/;
/** The tab navigator guards its own screens, because it would forget the opened tab if it were unmounted. */
const RECORDLESS_ROUTE_PATTERN = /^(\(tabs\)|account|backup|help|sign-in|team|upgrade)/;

/** Replaces a screen that needs a scale, and one whose figures would be incomplete before the first sync has ended. */
function DesktopRouteGuard({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { session, sync } = useRuntime();
  const needsSync = useStore(session, ({ status }) => status !== 'local');
  const hasSynced = useStore(sync.status, (status) => status.lastSyncedAt !== null);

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
  return needsSync && !hasSynced && !RECORDLESS_ROUTE_PATTERN.test(routeName) ? <FirstLoadScreen /> : children;
}

/** The screenLayout of each navigator on the desktop site. */
export function renderGuardedScreen({ route, children }: { route: { name: string }; children: ReactNode }) {
  return <DesktopRouteGuard routeName={route.name}>{children}</DesktopRouteGuard>;
}
