import { sumBy, uniq } from 'es-toolkit';

import type { TicketLoad } from '@/db/repositories/calibration-loads';

import type { CartMeasurement } from './factor';

/** Returns why load cannot be compared with a ticket, or null when it can. */
export function findExclusionReason({ kind, measuredWeightLb, truckId, partTruckIds }: TicketLoad): string | null {
  if (kind === 'manual') return 'Typed in, so the scale never weighed it.';
  if (measuredWeightLb === null) return 'Added after an interruption, so the scale didn’t weigh all of it.';
  const isOnOneTruck = partTruckIds.every((partTruckId) => partTruckId === truckId);
  return isOnOneTruck ? null : 'Split between trucks. The scale weighed only the whole load.';
}

/** Explains a scale weight that differs from the load's row in Transactions, or is less exact. */
export function describeScaleWeight(load: TicketLoad): string | null {
  if (load.partTruckIds.length > 0) return 'Split. The scale’s weight of the whole load is used.';
  if (load.weightLb !== load.measuredWeightLb) return 'Edited. The scale’s own weight is used.';
  return load.isEstimated ? 'Estimated while the cart was moving.' : null;
}

/** Sums the loads that the scale weighed, each without the factor it was recorded with. Null when there are none. */
export function measureTicketLoads(loads: TicketLoad[]): CartMeasurement | null {
  const measurements = loads.flatMap(({ measuredWeightLb, calibrationFactor }) =>
    measuredWeightLb && calibrationFactor ? { measuredWeightLb, rawLb: measuredWeightLb / calibrationFactor } : [],
  );
  if (measurements.length === 0) return null;
  return {
    rawLb: sumBy(measurements, ({ rawLb }) => rawLb),
    cartWeightLb: sumBy(measurements, ({ measuredWeightLb }) => measuredWeightLb),
  };
}

export function findTicketWarning(loads: TicketLoad[]): string | null {
  if (uniq(loads.map((load) => load.truckId)).length > 1) {
    return 'These unloads are recorded on different trucks. A ticket covers one truck.';
  }
  const hasEstimate = loads.some((load) => load.isEstimated);
  return hasEstimate
    ? 'An estimated unload makes the factor less exact. A truck loaded standing still is better.'
    : null;
}
