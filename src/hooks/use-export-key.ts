import { TRANSACTIONS_CSV_PATH } from '@cartload/domain/api/reports';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';

import { useRuntime } from '@/context/runtime-context';
import { useToast } from '@/context/toast-context';
import { isPlanRequiredError } from '@/sync/api-error';

function formatExportUrl(apiUrl: string, key: string): string {
  const query = new URLSearchParams({ key, timeZone: getCalendars()[0].timeZone ?? 'UTC' });
  return `${apiUrl}${TRANSACTIONS_CSV_PATH}?${query}`;
}

/** The read-only CSV key of the farm with farmId, which the signed-in user must own. */
export function useExportKey(farmId: string) {
  const { api, services } = useRuntime();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const queryKey = ['exportKeyStatus', farmId];

  async function storeStatus(createdAt: string | null) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, { createdAt });
  }

  function handleError(error: Error) {
    // The server may have made the change although its response was lost.
    void queryClient.invalidateQueries({ queryKey });
    if (isPlanRequiredError(error)) router.push('/upgrade');
    else showToast({ message: 'That didn’t work. Check your connection and try again.', isError: true });
  }

  const status = useQuery({ queryKey, queryFn: ({ signal }) => api.callRoute('getExportKeyStatus', { signal }) });
  const creation = useMutation({
    mutationFn: () => api.callRoute('createExportKey', {}),
    onSuccess: ({ createdAt }) => storeStatus(createdAt),
    onError: handleError,
  });
  const revocation = useMutation({
    mutationFn: () => api.callRoute('revokeExportKey', {}),
    onSuccess: () => storeStatus(null),
    onError: handleError,
  });

  const newKey = creation.data?.createdAt === status.data?.createdAt ? creation.data?.key : undefined;
  return {
    status,
    creation,
    revocation,
    /** Known only for a key that this screen created, because the server stores just its hash. */
    exportUrl: newKey === undefined ? null : formatExportUrl(services.apiUrl, newKey),
  };
}
