import { router } from 'expo-router';

import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';

export function NoCartScreen() {
  return (
    <Screen title="Calibrate the cart">
      <EmptyView
        icon="scale"
        tone="neutral"
        title="No cart on this device"
        message="Calibrate on the phone or tablet that records the cart’s unloads, or connect this one to record."
        action={{ label: 'Connect a scale', onPress: () => router.push('/scale') }}
      />
    </Screen>
  );
}
