import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import type { DeviceAccessState } from '@/scale/device-access';
import type { ScaleConnectionState } from '@/scale/scale-events';

export function useScaleState(): ScaleConnectionState {
  return useStore(useRuntime().scale.state);
}

export function useDeviceAccess(): DeviceAccessState {
  return useStore(useRuntime().deviceAccess.state);
}

/** Runs a change of the stored pairing, which leaves the scale disconnected when it fails. */
export function usePairingMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<void>) {
  const showToast = useToast();
  const message = 'That could not be saved, and the scale is now disconnected. Try again.';
  return useMutation({ mutationFn, onError: () => showToast({ message, isError: true }) });
}
