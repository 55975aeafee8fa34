import { router } from 'expo-router';

import { useRuntime } from '@/context/runtime-context';
import type { ApiClient } from '@/sync/api-client';
import { isPlanRequiredError } from '@/sync/api-error';

/** The API client for screens. A request that the farm's plan does not allow also opens Upgrade. */
export function useApi(): ApiClient {
  const { api, sync } = useRuntime();
  return {
    async callRoute(routeName, request) {
      try {
        return await api.callRoute(routeName, request);
      } catch (error) {
        if (isPlanRequiredError(error)) {
          // The last known plan is outdated, which a sync corrects.
          void sync.syncNow();
          router.navigate('/upgrade');
        }
        throw error;
      }
    },
  };
}
