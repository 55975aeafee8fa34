import { useLayoutEffect } from 'react';

import { useRuntime } from '@/context/runtime-context';

const STORAGE_KEY = 'cartload.viewedSeasonYear';

/** Keeps the viewed season through a reload of this tab. */
export function useSeasonPersistence(): void {
  const { viewedSeason } = useRuntime();
  useLayoutEffect(() => {
    viewedSeason.setState({ seasonYear: JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as number | null });
    return viewedSeason.subscribe(({ seasonYear }) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(seasonYear)));
  }, [viewedSeason]);
}
