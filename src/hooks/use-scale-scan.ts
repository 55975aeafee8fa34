import { useEffect, useState } from 'react';

import { useServices } from '@/context/runtime-context';
import { mergeAdvertisement, type NearbyScale } from '@/scale/nearby-scales';
import type { ScanFailure } from '@/scale/scale-link';

/** Also keeps repeated searches below Android's limit of five scans in 30 s. */
const SCAN_DURATION_MS = 12_000;

export type ScanStatus = 'scanning' | 'finished' | ScanFailure;

/** Scans once on mount, and again on restartScan. */
export function useScaleScan(): { scales: NearbyScale[]; status: ScanStatus; restartScan(): void } {
  const { scaleLink } = useServices();
  const [scales, setScales] = useState<NearbyScale[]>([]);
  const [status, setStatus] = useState<ScanStatus>('scanning');
  const isScanning = status === 'scanning';

  useEffect(() => {
    if (!isScanning) return;
    const timer = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS);
    const stopScan = scaleLink.scan({
      onDevice: (device) => setScales((currentScales) => mergeAdvertisement(currentScales, device)),
      onFailure: setStatus,
    });
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [scaleLink, isScanning]);

  function restartScan(): void {
    setScales([]);
    setStatus('scanning');
  }

  return { scales, status, restartScan };
}
