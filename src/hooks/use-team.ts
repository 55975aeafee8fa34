import type { SettingsChange } from '@cartload/domain/api/carts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { describeRequestFailure } from '@/sync/describe-request-failure';

import { useApi } from './use-api';
import { useCapabilities } from './use-capabilities';
import { LIVE_CARTS_QUERY_KEY } from './use-live-carts';

const TEAM_QUERY_KEY = 'team';
/** Often enough for the owner to see an invited member arrive. */
const TEAM_INTERVAL_MS = 10_000;

export function useTeam() {
  const { canUseTeam } = useCapabilities();
  const api = useApi();
  return useQuery({
    queryKey: [TEAM_QUERY_KEY, canUseTeam],
    queryFn: () => api.callRoute('getTeam', {}),
    refetchInterval: canUseTeam && TEAM_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

function useFailureToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: describeRequestFailure(error), isError: true });
}

export function useInviteCreation() {
  const api = useApi();
  return useMutation({ mutationFn: () => api.callRoute('createInvite', {}), onError: useFailureToast() });
}

export function useMemberRemoval() {
  const api = useApi();
  const { sync } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (uid: string) => api.callRoute('removeMember', { params: { uid } }),
    async onSuccess() {
      // The sync updates memberCount first, because a lapsed team without members has no list to refetch.
      await sync.syncNow();
      await queryClient.invalidateQueries({ queryKey: [TEAM_QUERY_KEY] });
    },
    onError: useFailureToast(),
  });
}

export function useTeamExit() {
  return useMutation({ mutationFn: useRuntime().accountActions.leaveTeam, onError: useFailureToast() });
}

export function useRemoteSettingsChange(cartId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: SettingsChange) => api.callRoute('changeCartSettings', { params: { id: cartId }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LIVE_CARTS_QUERY_KEY }),
    onError: useFailureToast(),
  });
}
