import { FREE_ENTITLEMENT, getCapabilities } from '@cartload/domain/plans';
import { router } from 'expo-router';

import { useRuntime } from '@/context/runtime-context';
import type { ApiClient } from '@/sync/api-client';
import { getApiErrorCode, isPlanRequiredError } from '@/sync/api-error';

/** The API client for screens. A request that the farm's plan does not allow also opens Upgrade. */
export function useApi(): ApiClient {
  const { api, sync, session, services } = useRuntime();

  /** Team shows its own lock once the plan is known, as it is for a poll that ends after the user left the team. */
  function isKnownTeamLock(error: unknown): boolean {
    const entitlement = session.getState().account?.entitlement ?? FREE_ENTITLEMENT;
    const { canUseTeam } = getCapabilities(entitlement, services.clientType);
    return getApiErrorCode(error) === 'teamPlanRequired' && !canUseTeam;
  }

  return {
    async callRoute(routeName, request) {
      try {
        return await api.callRoute(routeName, request);
      } catch (error) {
        if (isPlanRequiredError(error) && !isKnownTeamLock(error)) {
          // The last known plan is outdated, which a sync corrects.
          void sync.syncNow();
          router.navigate('/upgrade');
        }
        throw error;
      }
    },
  };
}
