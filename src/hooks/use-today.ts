import dayjs from 'dayjs';
import { useMemo, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getStartOfTodayMs(): number {
  return dayjs().startOf('day').valueOf();
}

/** Local midnight of the current day. The component renders again when the day changes. */
export function useToday(): Date {
  const startOfTodayMs = useSyncExternalStore(subscribeToClock, getStartOfTodayMs);
  return useMemo(() => new Date(startOfTodayMs), [startOfTodayMs]);
}
