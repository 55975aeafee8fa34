import { MAX_LOAD_WEIGHT_LB, noteSchema, timestampSchema } from '@cartload/domain/entities/common';
import type { Crop, Selection } from '@cartload/domain/entities/lists';
import { transactionSchema } from '@cartload/domain/entities/transaction';
import { moisturePctSchema } from '@cartload/domain/moisture';
import { weightUnitSchema, type WeightUnit } from '@cartload/domain/units';
import dayjs from 'dayjs';
import { isEqual, pickBy } from 'es-toolkit';

import { getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { getSelection, type PartValues, type TransactionValues } from '@/db/repositories/loads';
import { createOptionalNumberInputSchema, formatNumberInput } from '@/lib/number-input';
import { createWeightInputSchema } from '@/lib/weight-input';

const MIN_REMAINDER_LB = 1;

/** The inputs that the transaction form and the split form share. */
export interface LoadFormValues extends Selection {
  /** Null until the user types. */
  weightText: string | null;
  /** The unit that weightText was typed in, so that choosing a crop cannot turn typed pounds into bushels. */
  weightUnit: WeightUnit;
}

export interface TransactionFormValues extends LoadFormValues {
  moistureText: string;
  recordedAt: string;
  notes: string;
}

/** A stored transaction, or the defaults of a new one, which has no weight yet. */
export type InitialTransaction = Omit<TransactionValues, 'weightLb'> & { weightLb: number | null };

interface FormContext {
  crops: Crop[];
  decimalSeparator: string;
}

export function createLoadFormValues(selection: Selection): LoadFormValues {
  return { ...getSelection(selection), weightText: null, weightUnit: 'lb' };
}

export function createTransactionFormValues(initial: InitialTransaction): TransactionFormValues {
  const { moisturePct, recordedAt, notes } = initial;
  return { ...createLoadFormValues(initial), moistureText: formatNumberInput(moisturePct), recordedAt, notes };
}

export function createMoistureInputSchema(decimalSeparator: string) {
  return createOptionalNumberInputSchema(moisturePctSchema, { decimalSeparator, isSmallQuantity: true });
}

function createLoadSchema(
  values: LoadFormValues,
  { crops, decimalSeparator }: FormContext,
  limits: { storedWeightLb: number | null; maxWeightLb: number },
) {
  const testWeightLbPerBu = getTestWeightLbPerBu(crops, values.cropId);
  return transactionSchema.pick({ fieldId: true, cropId: true, truckId: true, destinationId: true }).extend({
    weightText: createWeightInputSchema({ ...limits, unit: values.weightUnit, testWeightLbPerBu, decimalSeparator }),
    weightUnit: weightUnitSchema,
  });
}

/** The schema depends on values, because the weight converts with the unit and crop in them. */
export function createTransactionFormSchema(
  values: TransactionFormValues,
  initial: InitialTransaction,
  context: FormContext,
) {
  const isMoistureUntouched = values.moistureText === formatNumberInput(initial.moisturePct);
  return createLoadSchema(values, context, { storedWeightLb: initial.weightLb, maxWeightLb: MAX_LOAD_WEIGHT_LB })
    .extend({
      moistureText: createMoistureInputSchema(context.decimalSeparator),
      // A time from another device's wrong clock must not block other corrections.
      recordedAt: timestampSchema.refine(
        (recordedAt) => recordedAt === initial.recordedAt || !dayjs(recordedAt).isAfter(dayjs(), 'day'),
        'Choose today or an earlier day.',
      ),
      notes: noteSchema,
    })
    .transform((parsed): TransactionValues => ({
      ...getSelection(parsed),
      weightLb: parsed.weightText,
      moisturePct: isMoistureUntouched ? initial.moisturePct : parsed.moistureText,
      recordedAt: parsed.recordedAt,
      notes: parsed.notes,
    }));
}

export function getChangedValues(values: TransactionValues, stored: TransactionValues): Partial<TransactionValues> {
  return pickBy(values, (value, key) => value !== stored[key]);
}

export function getDefaultPartWeightLb(source: PartValues): number {
  return Math.floor(source.weightLb / 2);
}

export function createSplitFormSchema(values: LoadFormValues, source: PartValues, context: FormContext) {
  const limits = { storedWeightLb: getDefaultPartWeightLb(source), maxWeightLb: source.weightLb - MIN_REMAINDER_LB };
  return createLoadSchema(values, context, limits)
    .refine((parsed) => !isEqual(getSelection(parsed), getSelection(source)), {
      path: ['fieldId'],
      message: 'Choose another field, truck or destination for the new part.',
    })
    .transform((parsed): PartValues => ({ ...getSelection(parsed), weightLb: parsed.weightText }));
}

/** Returns the pounds of the new part, or null while the weight input is invalid. */
export function parsePartWeightLb(values: LoadFormValues, source: PartValues, context: FormContext): number | null {
  return createSplitFormSchema(values, source, context).in.shape.weightText.safeParse(values.weightText).data ?? null;
}
