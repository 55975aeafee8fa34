import { LIVE_INTERVAL_MS } from '@cartload/domain/api/carts';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/context/runtime-context';

import { useApi } from './use-api';

export const LIVE_CARTS_QUERY_KEY = ['liveCarts'];
const CLOCK_INTERVAL_MS = 1000;

function useIsAppInForeground(): boolean {
  const { backgroundExecution } = useServices();
  return useSyncExternalStore(
    useCallback((listener) => backgroundExecution.onForegroundChange(listener), [backgroundExecution]),
    () => backgroundExecution.isAppInForeground(),
  );
}

/** Polls only while the screen is visible. */
export function useLiveCarts() {
  const api = useApi();
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  return useQuery({
    queryKey: LIVE_CARTS_QUERY_KEY,
    async queryFn() {
      const { carts, serverTime } = await api.callRoute('getLiveCarts', {});
      return { carts, serverClockOffsetMs: Date.parse(serverTime) - Date.now() };
    },
    refetchInterval: LIVE_INTERVAL_MS,
    subscribed: isFocused && isAppInForeground,
  });
}

/** The device's time, updated every second while the screen is focused, so that readings age when polls fail. */
export function useCurrentTimeMs(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setTimeMs(Date.now());
      updateTime();
      const timer = setInterval(updateTime, CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return timeMs;
}
