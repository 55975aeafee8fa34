import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useRuntime } from '@/context/runtime-context';
import { useRecordingSetup } from '@/hooks/use-recorder';
import { useDeviceAccess } from '@/hooks/use-scale';

export function LocationBanner() {
  const { deviceAccess, recorder } = useRuntime();
  const { binding } = useRecordingSetup();
  const { locationPermission, isLocationEnabled } = useDeviceAccess();
  const isLastFixMissing = useStore(recorder.writeStatus, (status) => status.isLastFixMissing);
  if (binding.role !== 'record') return null;

  if (!isLocationEnabled || locationPermission !== 'granted') {
    const remedy = isLocationEnabled ? 'Allow precise location' : 'Turn on location';
    return (
      <Banner
        tone="warning"
        icon="map-marker-off"
        title="Unloads are saved without GPS"
        message={`${remedy} to record where each one happens.`}
        action={{ label: isLocationEnabled ? 'Allow' : 'Turn on', onPress: () => void deviceAccess.requestLocation() }}
      />
    );
  }
  if (!isLastFixMissing) return null;
  return (
    <Banner
      tone="neutral"
      icon="map-marker-question"
      title="The last unload has no GPS position"
      message="This device found no position in time. The weight isn’t affected."
    />
  );
}
