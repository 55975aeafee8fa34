// Attempts are stored on the device, because a truck's weight can arrive long after the readings, and added test
// weights come off after the attempt has ended.
import type { Transaction } from '@cartload/domain/entities/transaction';

import type { FarmScope } from '@/db/farm-scope';
import { listLoadsFrom } from '@/db/repositories/calibration-loads';
import { getNextLoadNumber } from '@/db/repositories/carts';
import { defineDeviceValue } from '@/db/repositories/device-state';

import { findReadingProblem, type Reading, type ReadingPair } from './readings';
import { findPossibleTestWeightLoads } from './test-weight-loads';

const MAX_ENDED_ATTEMPT_COUNT = 4;
const MAX_LOADS_PER_ATTEMPT = 30;

interface Attempt extends ReadingPair {
  cartId: string;
  firstLoadNumber: number;
}

interface Attempts {
  current: Attempt | null;
  /** Oldest first. */
  ended: Attempt[];
  /** The loads that the operator confirmed as grain. */
  keptLoadIds: string[];
}

const storedAttempts = defineDeviceValue<Attempts>('knownWeightAttempts');

async function getAttempts(scope: FarmScope): Promise<Attempts> {
  return (await storedAttempts.get(scope)) ?? { current: null, ended: [], keptLoadIds: [] };
}

export async function findCurrentAttempt(scope: FarmScope, cartId: string): Promise<Attempt | null> {
  const { current } = await getAttempts(scope);
  return current?.cartId === cartId ? current : null;
}

/** Stores readings in the cart's current attempt, which is started if there is none. */
export async function saveAttemptReadings(scope: FarmScope, cartId: string, readings: ReadingPair): Promise<void> {
  const attempt = await findCurrentAttempt(scope, cartId);
  const firstLoadNumber = attempt?.firstLoadNumber ?? (await getNextLoadNumber(scope, cartId));
  await storedAttempts.set(scope, { ...(await getAttempts(scope)), current: { ...readings, cartId, firstLoadNumber } });
}

/** Without a second reading, latestSample tells how much weight was added and may still come off. */
export async function endCurrentAttempt(scope: FarmScope, latestSample: Reading | null): Promise<void> {
  const { current, ended, keptLoadIds } = await getAttempts(scope);
  if (!current) return;
  const isSampleComparable = latestSample !== null && findReadingProblem(current, latestSample) === null;
  const attempt = { ...current, after: current.after ?? (isSampleComparable ? latestSample : null) };
  await storedAttempts.set(scope, {
    current: null,
    ended: [...ended, attempt].slice(-MAX_ENDED_ATTEMPT_COUNT),
    keptLoadIds,
  });
}

/** Returns the oldest load that may be test weights and that the operator has neither kept nor deleted. */
export async function findUnconfirmedLoad(scope: FarmScope): Promise<Transaction | null> {
  const { current, ended, keptLoadIds } = await getAttempts(scope);
  for (const attempt of current ? [...ended, current] : ended) {
    const loads = await listLoadsFrom(scope, attempt.cartId, attempt.firstLoadNumber, MAX_LOADS_PER_ATTEMPT);
    const load = findPossibleTestWeightLoads(attempt, loads).find(
      ({ id, deleted }) => !deleted && !keptLoadIds.includes(id),
    );
    if (load) return load;
  }
  return null;
}

export async function confirmGrainLoad(scope: FarmScope, loadId: string): Promise<void> {
  const attempts = await getAttempts(scope);
  await storedAttempts.set(scope, { ...attempts, keptLoadIds: [...attempts.keptLoadIds, loadId] });
}
