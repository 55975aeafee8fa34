import { z } from 'zod';

import { moisturePctSchema } from '../moisture';
import { weightUnitSchema } from '../units';
import {
  createTextSchema,
  idSchema,
  MAX_INVENTORY_LB,
  MAX_LOAD_WEIGHT_LB,
  MAX_NAME_LENGTH,
  nameSchema,
  syncedRecordSchema,
  timestampSchema,
} from './common';

/** One boundary must fit in a sync batch on a slow link. */
export const MAX_BOUNDARY_LENGTH = 100_000;

const listItemSchema = syncedRecordSchema.extend({ name: nameSchema, archived: z.boolean() });
export const acresSchema = z.number().positive('Enter more than 0 acres.').max(100_000, 'Enter at most 100,000 acres.');

export const fieldSchema = listItemSchema.extend({
  acres: acresSchema.nullable(),
  boundaryGeoJson: createTextSchema(MAX_BOUNDARY_LENGTH).nullable(),
});
export type Field = z.infer<typeof fieldSchema>;

const SHARE_MESSAGE = 'Enter a share from 0 to 100%.';

export const fieldSeasonSchema = syncedRecordSchema.extend({
  fieldId: idSchema,
  seasonYear: z.int().min(1900).max(9999),
  cropId: idSchema.nullable(),
  acres: acresSchema.nullable(),
  landlordName: createTextSchema(MAX_NAME_LENGTH),
  landlordSharePct: z.number().min(0, SHARE_MESSAGE).max(100, SHARE_MESSAGE).nullable(),
  insuranceUnit: createTextSchema(MAX_NAME_LENGTH),
});
export type FieldSeason = z.infer<typeof fieldSeasonSchema>;

/** The id is derived, so two offline devices write the same record. */
export function getFieldSeasonId(fieldId: string, seasonYear: number): string {
  return `${fieldId}_${seasonYear}`;
}

export const truckSchema = listItemSchema.extend({
  capacityLb: z.number().positive().max(MAX_LOAD_WEIGHT_LB).nullable(),
});
export type Truck = z.infer<typeof truckSchema>;

/** Its id equals truckId. It is stored apart from the truck, so emptying a truck cannot overwrite a rename. */
export const truckStatusSchema = syncedRecordSchema.extend({ truckId: idSchema, emptiedAt: timestampSchema });

export const destinationSchema = listItemSchema.extend({
  type: z.enum(['bin', 'bag', 'elevator', 'contract']),
  capacityAmount: z
    .number()
    .positive('Enter an amount greater than 0.')
    .max(MAX_INVENTORY_LB, 'Enter at most 2,000,000,000.')
    .nullable(),
  capacityUnit: weightUnitSchema,
  locationDescription: createTextSchema(200),
});
export type Destination = z.infer<typeof destinationSchema>;
export type DestinationType = Destination['type'];

const TEST_WEIGHT_MESSAGE = 'Enter a test weight from 1 to 100 lb/bu.';

export const cropSchema = listItemSchema.extend({
  testWeightLbPerBu: z.number().min(1, TEST_WEIGHT_MESSAGE).max(100, TEST_WEIGHT_MESSAGE),
  standardMoisturePct: moisturePctSchema,
});
export type Crop = z.infer<typeof cropSchema>;

export const LIST_NAMES = ['fields', 'crops', 'trucks', 'destinations'] as const;
export type ListName = (typeof LIST_NAMES)[number];
export type ListItem = Field | Crop | Truck | Destination;

/** The transaction property that references each list. */
export const LIST_ID_KEYS = {
  fields: 'fieldId',
  crops: 'cropId',
  trucks: 'truckId',
  destinations: 'destinationId',
} as const;

/** The list items that a load is assigned to. */
export type Selection = Record<(typeof LIST_ID_KEYS)[ListName], string | null>;
