import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/tab-bar';
import { TABS } from '@/components/navigation/tabs';
import { IsTabScreenContext } from '@/context/tab-context';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useIsWide } from '@/hooks/use-is-wide';

export default function TabsLayout() {
  const isWide = useIsWide();
  // The browser's Back button retraces every visited tab.
  const backBehavior = useIsDesktop() ? 'fullHistory' : 'firstRoute';
  return (
    <IsTabScreenContext value>
      <Tabs
        backBehavior={backBehavior}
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
