import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { useRuntime } from '@/context/runtime-context';

export function LocationReason({ onDone }: { onDone(): void }) {
  const { deviceAccess } = useRuntime();
  return (
    <>
      <EmptyView
        icon="map-marker"
        tone="info"
        title="Save where each load was unloaded"
        message="With precise location, Cartload adds a GPS position to every unload and keeps recording with the screen off. It uses location only while a scale is in use."
      />
      <Button label="Continue" onPress={() => deviceAccess.requestLocation().finally(onDone)} />
    </>
  );
}
