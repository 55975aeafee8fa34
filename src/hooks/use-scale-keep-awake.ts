import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';

/** Keeps the screen on while the scale is connected, and while a dark screen would stop it from reconnecting. */
export function useScaleKeepAwake(): void {
  const { scale, deviceAccess, services } = useRuntime();
  const isConnected = useStore(scale.state, (state) => state.status === 'connected');
  const canRecordInBackground = useStore(deviceAccess.state, (state) => state.canRecordInBackground);
  const shouldStayAwake = isConnected || !canRecordInBackground;

  useEffect(() => {
    if (!shouldStayAwake) return;
    services.keepAwake.setEnabled(true);
    return () => services.keepAwake.setEnabled(false);
  }, [shouldStayAwake, services]);
}
