import { Tabs } from 'expo-router/js-tabs';

import { renderGuardedScreen } from '@/components/navigation/desktop-route-guard';
import { TabBar } from '@/components/navigation/tab-bar';
import { TABS } from '@/components/navigation/tabs';
import { IsTabScreenContext } from '@/context/tab-context';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useIsWide } from '@/hooks/use-is-wide';

/** With `fullHistory`, the browser's Back button retraces every visited tab. */
const DESKTOP_PROPS = { backBehavior: 'fullHistory', screenLayout: renderGuardedScreen } as const;

export default function TabsLayout() {
  const isWide = useIsWide();
  const isDesktop = useIsDesktop();
  return (
    <IsTabScreenContext value>
      <Tabs
        {...(isDesktop && DESKTOP_PROPS)}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (isWide ? null : <TabBar {...props} />)}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </IsTabScreenContext>
  );
}
