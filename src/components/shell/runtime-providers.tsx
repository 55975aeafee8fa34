import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmationProvider } from '@/components/ui/confirmation-provider';
import { ToastProvider } from '@/components/ui/toast-provider';
import { RuntimeContext } from '@/context/runtime-context';
import { FARM_QUERY_KEY } from '@/hooks/use-farm-data';
import type { AppRuntime } from '@/runtime/app-runtime';

import { ThemeProvider } from './theme-provider';

function createQueryClient(): QueryClient {
  // A request without a network fails and says so, instead of pausing.
  const networkMode = 'always';
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode, retry: false }, mutations: { networkMode } },
  });
  // A query on the device database becomes stale only through a write.
  queryClient.setQueryDefaults([FARM_QUERY_KEY], { staleTime: Infinity });
  return queryClient;
}

export function RuntimeProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const themePreference = useStore(runtime.preferences, (preferences) => preferences.theme);

  useEffect(
    () => runtime.farmData.onChange(() => void queryClient.invalidateQueries({ queryKey: [FARM_QUERY_KEY] })),
    [runtime, queryClient],
  );

  // One farm's cached results must never appear in another farm.
  useEffect(
    () =>
      runtime.farmData.catalog.subscribe((catalog, previousCatalog) => {
        if (catalog.farm.id !== previousCatalog.farm.id) void queryClient.resetQueries();
      }),
    [runtime, queryClient],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider preference={themePreference}>
          <ToastProvider>
            <ConfirmationProvider>{children}</ConfirmationProvider>
          </ToastProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
