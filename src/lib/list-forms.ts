// Schemas from the typed text of the list forms to record values. Each output key is also the name of its input.
import {
  acresSchema,
  cropSchema,
  destinationSchema,
  fieldSeasonSchema,
  truckSchema,
  type DestinationType,
  type ListItem,
  type ListName,
} from '@cartload/domain/entities/lists';
import { MAX_LOAD_WEIGHT_LB } from '@cartload/domain/entities/common';
import { convertToLb, type MassUnit } from '@cartload/domain/units';
import { z } from 'zod';

import type { NewListItem } from '@/db/repositories/list-items';

import { formatWeight } from './format-number';
import { createUniqueNameSchema } from './list-names';
import { createNumberInputSchema, createOptionalNumberInputSchema } from './number-input';

export interface ListFormContext {
  /** The items whose names are taken. */
  otherItems: ListItem[];
  decimalSeparator: string;
}

function createNameFormSchema({ otherItems }: ListFormContext) {
  return z.object({ name: createUniqueNameSchema(otherItems) });
}

export function createFieldFormSchema(context: ListFormContext) {
  const { cropId, landlordName, landlordSharePct, insuranceUnit } = fieldSeasonSchema.shape;
  return createNameFormSchema(context)
    .extend({
      cropId,
      acres: createOptionalNumberInputSchema(acresSchema, context),
      landlordName,
      landlordSharePct: createOptionalNumberInputSchema(landlordSharePct.unwrap(), {
        ...context,
        isSmallQuantity: true,
      }),
      insuranceUnit,
    })
    .refine((values) => !values.landlordSharePct || values.landlordName !== '', {
      path: ['landlordName'],
      message: 'Enter the landlord who gets this share.',
    });
}

/** The capacity is typed in unit. */
export function createTruckFormSchema(context: ListFormContext, unit: MassUnit) {
  const capacitySchema = z
    .number()
    .transform((amount) => convertToLb(amount, unit))
    .refine(
      (capacityLb) => truckSchema.shape.capacityLb.safeParse(capacityLb).success,
      `Enter more than 0 and at most ${formatWeight(MAX_LOAD_WEIGHT_LB, unit)}.`,
    );
  return createNameFormSchema(context).extend({ capacityLb: createOptionalNumberInputSchema(capacitySchema, context) });
}

export function createDestinationFormSchema(context: ListFormContext) {
  const { type, capacityAmount, capacityUnit, locationDescription } = destinationSchema.shape;
  return createNameFormSchema(context).extend({
    type,
    capacityAmount: createOptionalNumberInputSchema(capacityAmount.unwrap(), context),
    capacityUnit,
    locationDescription,
  });
}

export function createCropFormSchema(context: ListFormContext) {
  const options = { ...context, isSmallQuantity: true };
  return createNameFormSchema(context).extend({
    testWeightLbPerBu: createNumberInputSchema(cropSchema.shape.testWeightLbPerBu, options),
    standardMoisturePct: createNumberInputSchema(cropSchema.shape.standardMoisturePct, options),
  });
}

export interface QuickAddValues {
  name: string;
  type: DestinationType;
  testWeightLbPerBu: string;
  standardMoisturePct: string;
}

/** Reads only the values that an item of listName cannot do without. */
export function createQuickAddSchema(
  listName: ListName,
  context: ListFormContext,
): z.ZodType<NewListItem<ListName>, Partial<QuickAddValues>> {
  if (listName === 'crops') return createCropFormSchema(context);
  if (listName === 'destinations') return createDestinationFormSchema(context).pick({ name: true, type: true });
  return createNameFormSchema(context);
}
