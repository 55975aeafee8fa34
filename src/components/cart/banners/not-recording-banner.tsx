import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { useRecordingSetup } from '@/hooks/use-recorder';
import { useScaleState } from '@/hooks/use-scale';

/** Shown on every paired device that does not record, because a takeover leaves the cab's device watching. */
export function NotRecordingBanner() {
  const { role, cart } = useRecordingSetup().binding;
  const { problem } = useScaleState();
  if (role === 'record' || role === 'unpaired') return null;

  const isUnrequested = role === 'displaced' || problem === 'takenOver';
  const reason = cart?.recordingDeviceId ? `Another device records for ${cart.name}.` : 'It only shows the weight.';
  return (
    <Banner
      tone={isUnrequested ? 'error' : 'info'}
      icon={isUnrequested ? 'alert' : 'eye'}
      title="This device isn’t recording unloads"
      message={`${reason} To record here, change the scale’s setup.`}
      action={{ label: 'Setup', onPress: () => router.push('/scale') }}
    />
  );
}
