import { Banner } from '@/components/ui/banner';
import { useDeviceAccess } from '@/hooks/use-scale';

export function BackgroundBanner() {
  if (useDeviceAccess().canRecordInBackground) return null;
  return (
    <Banner
      tone="warning"
      icon="cellphone-lock"
      title="Keep Cartload open"
      message="Without location access, this device stops recording when the screen is off or another app is in front."
    />
  );
}
