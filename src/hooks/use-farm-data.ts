import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import type { FarmScope } from '@/db/farm-scope';

import { useCapabilities } from './use-capabilities';

/** The first key element of every query on the device database. Each committed write invalidates them all. */
export const FARM_QUERY_KEY = 'farm';

class ReadOnlyPlanError extends Error {}

/** key must contain every value that query depends on. */
export function useFarmQuery<Data>(
  key: unknown[],
  query: (scope: FarmScope) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'subscribed' | 'gcTime'>,
) {
  const { farmData } = useRuntime();
  return useQuery<Data>({ queryKey: [FARM_QUERY_KEY, ...key], queryFn: () => farmData.read(query), ...options });
}

/** Runs mutation in one transaction. A failure is shown to the user in a toast. */
export function useFarmMutation<Variables = void, Result = unknown>(
  mutation: (scope: FarmScope, variables: Variables) => Promise<Result>,
) {
  const { farmData } = useRuntime();
  const { canEdit } = useCapabilities();
  const showToast = useToast();

  return useMutation({
    async mutationFn(variables: Variables) {
      if (!canEdit) throw new ReadOnlyPlanError('canEdit is false for this plan and client type');
      return farmData.write((scope) => mutation(scope, variables));
    },
    onError(error) {
      if (error instanceof ReadOnlyPlanError) {
        const action = { label: 'Upgrade', onPress: () => router.push('/upgrade') };
        showToast({ message: 'Editing on the desktop needs Pro.', action });
      } else {
        showToast({ message: 'That could not be saved, and nothing was changed. Try again.', isError: true });
      }
    },
  });
}
