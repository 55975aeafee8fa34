import { useServices } from '@/context/runtime-context';

import { useIsWide } from './use-is-wide';

export function useIsDesktop(): boolean {
  return useServices().clientType === 'desktop';
}

/** True where the desktop site has its sidebar and its table. A narrow window keeps the phone's layout. */
export function useIsWideDesktop(): boolean {
  const isWide = useIsWide();
  return useIsDesktop() && isWide;
}
