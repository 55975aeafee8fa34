import type { Crop, Destination } from '@cartload/domain/entities/lists';
import { convertFromLb, convertToLb, type WeightUnit } from '@cartload/domain/units';

import type { CropBalance } from '@/db/repositories/balances';
import { findById } from '@/db/repositories/catalog';
import { formatNumber } from '@/lib/format-number';

import { sumWeights, type CropWeight } from './weight-total';

/** A smaller weight displays as 0 lb. It is the residue of unit conversions, not grain. */
export const MIN_SIGNIFICANT_LB = 0.5;

export interface FillLevel {
  unit: WeightUnit;
  /** The storage capacity or the contract quantity, in unit. */
  capacity: number;
  /** Can be negative or above 1. Null when a capacity in bushels holds weight without a crop. */
  fraction: number | null;
}

/** Returns one figure of the destination's balances for each crop in which that figure is not zero. */
export function selectCropWeights(
  balances: CropBalance[],
  destinationId: string | null,
  getWeightLb: (balance: CropBalance) => number,
): CropWeight[] {
  return balances
    .filter((balance) => balance.destinationId === destinationId)
    .map((balance) => ({ cropId: balance.cropId, weightLb: getWeightLb(balance) }))
    .filter(({ weightLb }) => Math.abs(weightLb) >= MIN_SIGNIFICANT_LB);
}

/** Returns the crops of which the destination has a balance other than zero, the largest first. */
export function getHoldings(balances: CropBalance[], destinationId: string | null): CropWeight[] {
  return selectCropWeights(balances, destinationId, ({ weightLb }) => weightLb);
}

/** Returns null unless weights has exactly one crop. */
export function getSingleCrop(weights: CropWeight[], crops: Crop[]): Crop | null {
  return weights.length === 1 ? findById(crops, weights[0]?.cropId) : null;
}

/** Grain that was delivered on a contract stays delivered when it is then recorded as sold. */
function getDeliveries(balances: CropBalance[], destinationId: string): CropWeight[] {
  return selectCropWeights(balances, destinationId, ({ weightLb, soldLb }) => weightLb + soldLb);
}

/** Returns null for a destination without a capacity. The capacity is in preferredUnit where it converts to it. */
export function getFillLevel(
  destination: Destination,
  balances: CropBalance[],
  crops: Crop[],
  preferredUnit: WeightUnit,
): FillLevel | null {
  const { id, type, capacityAmount, capacityUnit } = destination;
  if (capacityAmount === null || type === 'elevator') return null;

  const weights = type === 'contract' ? getDeliveries(balances, id) : getHoldings(balances, id);
  const { amount, unconvertedLb } = sumWeights(weights, capacityUnit, crops);
  const fraction = amount === null || unconvertedLb !== 0 ? null : amount / capacityAmount;

  const testWeightLbPerBu = getSingleCrop(weights, crops)?.testWeightLbPerBu ?? null;
  const capacityLb = convertToLb(capacityAmount, capacityUnit, testWeightLbPerBu);
  const capacity = capacityLb === null ? null : convertFromLb(capacityLb, preferredUnit, testWeightLbPerBu);
  return capacity === null
    ? { unit: capacityUnit, capacity: capacityAmount, fraction }
    : { unit: preferredUnit, capacity, fraction };
}

/** For example "73% full" or "40% delivered". Only a level that reached the capacity reads 100%. */
export function formatFillFraction(fraction: number, { type }: Destination): string {
  const percent = fraction < 1 ? Math.min(fraction * 100, 99) : fraction * 100;
  return `${formatNumber(Math.max(percent, 0))}% ${type === 'contract' ? 'delivered' : 'full'}`;
}
