import { useEffect } from 'react';

import { useServices } from '@/context/runtime-context';

import { useDeviceAccess, useScaleState } from './use-scale';

/** Keeps the screen on while the scale is connected, and while a dark screen would stop it from reconnecting. */
export function useScaleKeepAwake(): void {
  const { keepAwake } = useServices();
  const { status } = useScaleState();
  const { canRecordInBackground } = useDeviceAccess();
  const shouldStayAwake = status === 'connected' || !canRecordInBackground;

  useEffect(() => {
    if (!shouldStayAwake) return;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [shouldStayAwake, keepAwake]);
}
