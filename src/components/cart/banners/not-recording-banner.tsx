import { router } from 'expo-router';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useRuntime } from '@/context/runtime-context';
import { useRecordingSetup } from '@/hooks/use-recorder';

/** Warns an operator whose device stopped recording without being asked to. */
export function NotRecordingBanner() {
  const { scale } = useRuntime();
  const { binding } = useRecordingSetup();
  const isTakenOver = useStore(scale.state, (state) => state.problem === 'takenOver');
  if (!isTakenOver && binding.role !== 'displaced') return null;

  const message =
    isTakenOver || binding.cart?.recordingDeviceId
      ? `Another device now records for ${binding.cart?.name ?? 'this cart'}.`
      : 'This farm has no cart for this device.';
  return (
    <Banner tone="error" icon="alert" title="This device isn’t recording unloads" message={message}>
      <Button label="Record on this device" onPress={() => router.push('/scale')} />
    </Banner>
  );
}
