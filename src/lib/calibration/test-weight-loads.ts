// Test weights that leave the cart are recorded like grain, and grain that is unloaded to be weighed is a real load.
// Only the operator can tell them apart, so this module finds the loads to ask about.
import type { Transaction } from '@cartload/domain/entities/transaction';
import { partition, takeWhile } from 'es-toolkit';

import { MAX_READING_INTERVAL_MS, type ReadingPair } from './readings';

/** How far the weight that comes off may differ from the weight that went on, as a fraction of the latter. */
const WEIGHT_TOLERANCE = 0.1;

/** Returns the first of loads that together weigh no more than addedRawLb. */
function takeLoadsWithin(loads: Transaction[], addedRawLb: number): Transaction[] {
  let removedRawLb = 0;
  return takeWhile(loads, (load) => {
    removedRawLb += (load.measuredWeightLb ?? load.weightLb) / (load.calibrationFactor ?? 1);
    return removedRawLb <= addedRawLb * (1 + WEIGHT_TOLERANCE);
  });
}

/**
 * Returns the loads between the readings, and the later loads that can be an added weight coming off again.
 * loads are in recording order and include deleted loads, which account for weight that has come off.
 */
export function findPossibleTestWeightLoads({ before, after }: ReadingPair, loads: Transaction[]): Transaction[] {
  const endTimeMs = after?.timeMs ?? before.timeMs + MAX_READING_INTERVAL_MS;
  const [loadsBetween, loadsAfter] = partition(
    loads.filter((load) => Date.parse(load.recordedAt) >= before.timeMs),
    (load) => Date.parse(load.recordedAt) <= endTimeMs,
  );
  return [...loadsBetween, ...takeLoadsWithin(loadsAfter, after ? after.rawLb - before.rawLb : 0)];
}
