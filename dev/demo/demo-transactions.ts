import { DAY_MS, HOUR_MS } from '@cartload/domain/durations';
import {
  EMPTY_TRANSACTION_DETAILS,
  RECORDED_CURVE_POINT_COUNT,
  type Transaction,
  type WeightCurve,
} from '@cartload/domain/entities/transaction';
import dayjs from 'dayjs';
import { clamp, range, round, sumBy } from 'es-toolkit';

import type { Random } from '../random';
import { DEMO_CARTS, DEMO_FIELDS, DEMO_TRUCKS, DESTINATION_IDS_BY_CROP, getDemoFieldBounds } from './demo-lists';

const HARVEST_DAY_COUNT = 14;
const AUGER_LB_PER_SECOND = 620;
const MEAN_TRUCK_FILL_RATIO = 0.955;
const HARVEST_WEIGHT_LB = sumBy(DEMO_FIELDS, (field) => field.acres * field.wetLbPerAcre);

/** The load count at which every field has its stated yield. */
export const REALISTIC_TRANSACTION_COUNT = Math.round(
  (HARVEST_WEIGHT_LB * DEMO_TRUCKS.length) / (sumBy(DEMO_TRUCKS, (truck) => truck.capacityLb) * MEAN_TRUCK_FILL_RATIO),
);

/** Returns ascending working-hour times over the last days, none before earliestMs or in the future. */
function createLoadTimesMs(random: Random, transactionCount: number, earliestMs: number): number[] {
  const now = dayjs();
  // Two rain days have no loads.
  const dayStartsMs = range(HARVEST_DAY_COUNT)
    .filter((daysAgo) => daysAgo !== 5 && daysAgo !== 6)
    .map((daysAgo) => now.subtract(daysAgo, 'day').startOf('day').valueOf());

  return range(transactionCount)
    .map(() => {
      const hourOfDay = random.getUniform(4.5, 11) + random.getUniform(4.5, 11.5);
      const timeMs = random.pickItem(dayStartsMs) + hourOfDay * HOUR_MS;
      return Math.max(earliestMs, timeMs > now.valueOf() ? timeMs - DAY_MS : timeMs);
    })
    .sort((left, right) => left - right);
}

function getFieldAt(harvestProgress: number) {
  let remainingLb = harvestProgress * HARVEST_WEIGHT_LB;
  for (const field of DEMO_FIELDS) {
    remainingLb -= field.acres * field.wetLbPerAcre;
    if (remainingLb < 0) return field;
  }
  throw new RangeError(`harvestProgress must be below 1, received ${harvestProgress}`);
}

function createWeightCurve(random: Random, weightLb: number): WeightCurve {
  const endWeightLb = 20 * Math.round(random.getUniform(0, 120));
  const weightsLb = range(RECORDED_CURVE_POINT_COUNT).map((index) => {
    const remainingRatio = clamp(1.1 - (1.2 * index) / (RECORDED_CURVE_POINT_COUNT - 1), 0, 1);
    const vibrationLb = remainingRatio > 0 && remainingRatio < 1 ? random.getUniform(-250, 250) : 0;
    return Math.round(endWeightLb + weightLb * remainingRatio + vibrationLb);
  });
  return { durationMs: Math.round((1000 * weightLb) / AUGER_LB_PER_SECOND), weightsLb };
}

export function createDemoTransactions(
  random: Random,
  farmId: string,
  transactionCount: number,
  earliestMs: number,
): Transaction[] {
  return createLoadTimesMs(random, transactionCount, earliestMs).map((timeMs, index) => {
    const harvestProgress = index / transactionCount;
    const field = getFieldAt(harvestProgress);
    const bounds = getDemoFieldBounds(field.id);
    const truck = DEMO_TRUCKS[index % DEMO_TRUCKS.length]!;
    const destinationIds = DESTINATION_IDS_BY_CROP[field.cropId]!;
    const weightLb =
      20 * Math.round((truck.capacityLb * (MEAN_TRUCK_FILL_RATIO + random.getUniform(-0.04, 0.04))) / 20);
    const meanMoisturePct = field.cropId === 'crop-corn' ? 21 - 4.5 * harvestProgress : 12.8;
    const recordedAt = new Date(timeMs).toISOString();
    return {
      ...EMPTY_TRANSACTION_DETAILS,
      id: createUuid(random, timeMs),
      farmId,
      updatedAt: recordedAt,
      deleted: false,
      kind: 'unload',
      cartId: DEMO_CARTS[index % DEMO_CARTS.length]!.id,
      loadNumber: Math.floor(index / DEMO_CARTS.length) + 1,
      recordedAt,
      weightLb,
      measuredWeightLb: weightLb,
      calibrationFactor: 1,
      isEstimated: random.getUniform(0, 1) < 0.12,
      weightCurve: createWeightCurve(random, weightLb),
      lat: round(bounds.south + (bounds.north - bounds.south) * random.getUniform(0.03, 0.3), 6),
      lon: round(bounds.west + (bounds.east - bounds.west) * random.getUniform(0.05, 0.95), 6),
      fieldId: field.id,
      cropId: field.cropId,
      truckId: truck.id,
      destinationId: destinationIds[index % destinationIds.length]!,
      moisturePct: round(random.getNormal(meanMoisturePct, 0.5), 1),
    };
  });
}

/** Like a real id, it is a time followed by random digits, which matters to benchmarks of indexes and compression. */
function createUuid(random: Random, timeMs: number): string {
  const timeDigits = Math.floor(timeMs).toString(16).padStart(12, '0');
  const randomDigits = 'x-x-xxx'.replace(/x/g, () => Math.floor(random.getUniform(0x1000, 0x10000)).toString(16));
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-${randomDigits}`;
}
