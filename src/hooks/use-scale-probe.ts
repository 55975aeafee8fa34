import { useEffect, useState } from 'react';

import { useServices } from '@/context/runtime-context';
import { probeScale, type ProbeResult } from '@/scale/scale-probe';

/** result is null while the probe runs, and when scaleDeviceId is null. */
export function useScaleProbe(scaleDeviceId: string | null): { result: ProbeResult | null; retryProbe(): void } {
  const { scaleLink } = useServices();
  const [result, setResult] = useState<ProbeResult | null>(null);

  useEffect(() => {
    if (scaleDeviceId && !result) return probeScale(scaleLink, scaleDeviceId, setResult);
  }, [scaleLink, scaleDeviceId, result]);

  return { result, retryProbe: () => setResult(null) };
}
