import { FREE_ENTITLEMENT, getCapabilities, type Capabilities } from '@cartload/domain/plans';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';

/** What the last known plan allows on this device. */
export function useCapabilities(): Capabilities {
  const { session, services } = useRuntime();
  const entitlement = useStore(session, (state) => state.account?.entitlement ?? FREE_ENTITLEMENT);
  return getCapabilities(entitlement, services.clientType);
}
