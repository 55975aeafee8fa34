import type { TruckCutoff, TruckLoad } from '@/db/repositories/truck-loads';

export interface EmptyTruckQuestion {
  askedAtMs: number;
  /** True when grain went onto the truck while the question was open. */
  hasLaterGrain: boolean;
}

export interface TruckFill {
  truckName: string;
  capacityLb: number;
  storedLoad: TruckLoad;
  /** Includes the active unload and the unloads that have no transaction yet. */
  loadedLb: number;
  /** While the gauge asks whether the truck is empty, loadedLb assumes that it is not. */
  question: EmptyTruckQuestion | null;
}

/** Returns what to store when the operator says that the truck is empty. A late answer keeps the later grain. */
export function getEmptyTruckCutoff({ question, storedLoad }: TruckFill): TruckCutoff {
  const { truckId, lastLoadedAtMs, emptiedLoadIds, futureLoadIds } = storedLoad;
  // lastLoadedAtMs is later than now when another cart's clock is ahead.
  const afterEveryLoadMs = Math.max(Date.now(), lastLoadedAtMs ?? 0);
  const emptiedAt = new Date(question?.hasLaterGrain ? question.askedAtMs : afterEveryLoadMs).toISOString();
  return { truckId, emptiedAt, emptiedLoadIds: [...emptiedLoadIds, ...futureLoadIds] };
}
