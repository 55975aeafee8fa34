import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useRuntime } from '@/context/runtime-context';

export function BackgroundBanner() {
  const canRecordInBackground = useStore(useRuntime().deviceAccess.state, (state) => state.canRecordInBackground);
  if (canRecordInBackground) return null;
  return (
    <Banner
      tone="warning"
      icon="cellphone-lock"
      title="Keep Cartload open"
      message="Without location access, this device stops recording when the screen is off or another app is in front."
    />
  );
}
