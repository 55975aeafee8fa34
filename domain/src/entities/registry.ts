import type { z } from 'zod';

import { calibrationRecordSchema, cartSchema } from './cart';
import { farmSchema } from './farm';
import { cropSchema, destinationSchema, fieldSchema, fieldSeasonSchema, truckSchema, truckStatusSchema } from './lists';
import { transactionSchema } from './transaction';
import { transferSchema } from './transfer';

/** Every synced entity. An entity references only those listed before it. */
export const ENTITY_SCHEMAS = {
  farms: farmSchema,
  crops: cropSchema,
  fields: fieldSchema,
  fieldSeasons: fieldSeasonSchema,
  trucks: truckSchema,
  truckStatuses: truckStatusSchema,
  destinations: destinationSchema,
  carts: cartSchema,
  calibrationRecords: calibrationRecordSchema,
  transactions: transactionSchema,
  transfers: transferSchema,
};

export type EntityName = keyof typeof ENTITY_SCHEMAS;
export type EntityRecords = { [Name in EntityName]: z.infer<(typeof ENTITY_SCHEMAS)[Name]> };
/** Records grouped by entity. */
export type RecordSet = { [Name in EntityName]: EntityRecords[Name][] };

export const ENTITY_NAMES = Object.keys(ENTITY_SCHEMAS) as EntityName[];
