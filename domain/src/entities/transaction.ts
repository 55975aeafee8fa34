import { z } from 'zod';

import { moisturePctSchema } from '../moisture';
import { calibrationFactorSchema } from './cart';
import { idSchema, MAX_LOAD_WEIGHT_LB, noteSchema, syncedRecordSchema, timestampSchema } from './common';
import { LIST_ID_KEYS } from './lists';

const MAX_WEIGHT_CURVE_POINT_COUNT = 60;
/** One point per 2–4 s of a full unload shows its pauses. The curve is most of a record's compressed size. */
export const RECORDED_CURVE_POINT_COUNT = 30;

/** Cart weights at equal intervals over durationMs, from the weight before the unload to the weight after it. */
const weightCurveSchema = z.object({
  durationMs: z.number().nonnegative(),
  weightsLb: z.array(z.number()).min(2).max(MAX_WEIGHT_CURVE_POINT_COUNT),
});
export type WeightCurve = z.infer<typeof weightCurveSchema>;

const loadWeightSchema = z.number().positive().max(MAX_LOAD_WEIGHT_LB);

export const transactionSchema = syncedRecordSchema.extend({
  cartId: idSchema.nullable(),
  /** `unload` came from the scale, in either mode. `manual` was typed. */
  kind: z.enum(['unload', 'manual']),
  weightLb: loadWeightSchema,
  recordedAt: timestampSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  fieldId: idSchema.nullable(),
  truckId: idSchema.nullable(),
  destinationId: idSchema.nullable(),
  cropId: idSchema.nullable(),
  moisturePct: moisturePctSchema.nullable(),
  notes: noteSchema,
  /** Sequential per cart; null without a cart. */
  loadNumber: z.int32().positive().nullable(),
  /** The scale's weight, never edited. Null for a typed load, a recovered load and a part split off a load. */
  measuredWeightLb: loadWeightSchema.nullable(),
  /** The factor that measuredWeightLb includes. */
  calibrationFactor: calibrationFactorSchema.nullable(),
  isEstimated: z.boolean(),
  weightCurve: weightCurveSchema.nullable(),
  /** On a part split off a load: the id of the original record, which keeps the remainder. */
  parentTransactionId: idSchema.nullable(),
  /** On the original of a split load: the sum of its parts. With weightLb, it keeps the load's total in one record. */
  partsWeightLb: z.number().nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

/** The transaction property that references each entity with a name. */
export const LOAD_REFERENCE_KEYS = { ...LIST_ID_KEYS, carts: 'cartId' } as const;
type LoadReferenceName = keyof typeof LOAD_REFERENCE_KEYS;

export function isLoadReferenceName(entityName: string): entityName is LoadReferenceName {
  return entityName in LOAD_REFERENCE_KEYS;
}

/** Every optional transaction property at its empty value. */
export const EMPTY_TRANSACTION_DETAILS = {
  cartId: null,
  lat: null,
  lon: null,
  fieldId: null,
  truckId: null,
  destinationId: null,
  cropId: null,
  moisturePct: null,
  notes: '',
  loadNumber: null,
  measuredWeightLb: null,
  calibrationFactor: null,
  isEstimated: false,
  weightCurve: null,
  parentTransactionId: null,
  partsWeightLb: null,
} satisfies Partial<Transaction>;
