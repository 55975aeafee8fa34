import { Card } from '@/components/ui/card';
import { EmptyView } from '@/components/ui/empty-view';
import { useRuntime } from '@/context/runtime-context';
import type { BluetoothStatus } from '@/scale/scale-link';

export function BluetoothAccessCard({ status }: { status: Exclude<BluetoothStatus, 'ready'> }) {
  const { deviceAccess } = useRuntime();
  return (
    <Card>
      {status === 'permissionRequired' && (
        <EmptyView
          icon="bluetooth"
          tone="info"
          title="Cartload needs Bluetooth"
          message="It finds your cart’s scale and reads the weight. Your device will ask next; older Android versions call this location access."
          action={{ label: 'Continue', onPress: deviceAccess.requestBluetooth }}
        />
      )}
      {status === 'permissionDenied' && (
        <EmptyView
          icon="bluetooth-off"
          tone="warning"
          title="Bluetooth is not allowed"
          message="Cartload can’t read the scale without it. In settings, allow Bluetooth or Nearby devices for Cartload."
          action={{ label: 'Open settings', onPress: () => deviceAccess.openSettings('app') }}
        />
      )}
      {status === 'off' && (
        <EmptyView
          icon="bluetooth-off"
          tone="warning"
          title="Bluetooth is off"
          message="Turn on Bluetooth, and Cartload will continue by itself."
          action={{ label: 'Open settings', onPress: () => deviceAccess.openSettings('bluetooth') }}
        />
      )}
      {status === 'unsupported' && (
        <EmptyView
          icon="bluetooth-off"
          tone="neutral"
          title="No Bluetooth here"
          message="Connect the scale with the Cartload app on a phone or tablet that has Bluetooth LE."
        />
      )}
    </Card>
  );
}
