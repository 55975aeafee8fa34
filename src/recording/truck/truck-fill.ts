import type { TruckLoad } from '@/db/repositories/truck-loads';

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

/** Returns the time to store when the operator says that the truck is empty. A late answer keeps the later grain. */
export function getEmptiedAt({ question, storedLoad }: TruckFill): string {
  // lastLoadedAtMs is later than now when another cart's clock is ahead.
  const afterEveryLoadMs = Math.max(Date.now(), storedLoad.lastLoadedAtMs ?? 0);
  return new Date(question?.hasLaterGrain ? question.askedAtMs : afterEveryLoadMs).toISOString();
}
