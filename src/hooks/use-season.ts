import { getSeasonRange, getSeasonYear, type TimeRange } from '@cartload/domain/season';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { listSeasonYears } from '@/db/repositories/seasons';

import { useCatalog } from './use-catalog';
import { useFarmQuery } from './use-farm-data';
import { useToday } from './use-today';

interface Season {
  /** The season being viewed. */
  seasonYear: number;
  range: TimeRange;
  /** The season that contains today. */
  currentSeasonYear: number;
  setSeasonYear(seasonYear: number): void;
}

export function useSeason(): Season {
  const { viewedSeason } = useRuntime();
  const { seasonStartMonth } = useCatalog().farm;
  const currentSeasonYear = getSeasonYear(useToday(), seasonStartMonth);
  const seasonYear = useStore(viewedSeason).seasonYear ?? currentSeasonYear;

  return {
    seasonYear,
    range: getSeasonRange(seasonYear, seasonStartMonth),
    currentSeasonYear,
    setSeasonYear: (year) => viewedSeason.setState({ seasonYear: year === currentSeasonYear ? null : year }),
  };
}

/** The current season and every season with a load, latest first. */
export function useSeasonYears(): number[] {
  const { currentSeasonYear } = useSeason();
  const { data: recordedYears = [] } = useFarmQuery(['seasonYears'], listSeasonYears);
  return [...new Set([currentSeasonYear, ...recordedYears])].sort((left, right) => right - left);
}
