import { z } from 'zod';

const KG_PER_LB = 0.45359237;
export const SQUARE_METERS_PER_ACRE = 4046.8564224;

export const weightUnitSchema = z.enum(['lb', 'kg', 'bu']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;
/** A unit that converts without a crop. */
export type MassUnit = Exclude<WeightUnit, 'bu'>;

/** Converts weightLb to unit. Returns null for bushels when testWeightLbPerBu is null. */
export function convertFromLb(weightLb: number, unit: MassUnit): number;
export function convertFromLb(weightLb: number, unit: WeightUnit, testWeightLbPerBu: number | null): number | null;
export function convertFromLb(weightLb: number, unit: WeightUnit, testWeightLbPerBu: number | null = null) {
  if (unit === 'lb') return weightLb;
  if (unit === 'kg') return weightLb * KG_PER_LB;
  return testWeightLbPerBu === null ? null : weightLb / testWeightLbPerBu;
}

/** Converts amount from unit to pounds. Returns null for bushels when testWeightLbPerBu is null. */
export function convertToLb(amount: number, unit: MassUnit): number;
export function convertToLb(amount: number, unit: WeightUnit, testWeightLbPerBu: number | null): number | null;
export function convertToLb(amount: number, unit: WeightUnit, testWeightLbPerBu: number | null = null) {
  if (unit === 'lb') return amount;
  if (unit === 'kg') return amount / KG_PER_LB;
  return testWeightLbPerBu === null ? null : amount * testWeightLbPerBu;
}
