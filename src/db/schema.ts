// Column types for queries. Keys and indexes are declared in the migrations.
import type { Rejection } from '@cartload/domain/api/sync';
import type { CalibrationRecord, UnloadMode } from '@cartload/domain/entities/cart';
import type { DestinationType } from '@cartload/domain/entities/lists';
import type { EntityName } from '@cartload/domain/entities/registry';
import type { Transaction, WeightCurve } from '@cartload/domain/entities/transaction';
import type { WeightUnit } from '@cartload/domain/units';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A rejected record holds the reason, and is not pushed again until it becomes `pending`. */
export type SyncState = 'pending' | 'synced' | Rejection['reason'];

const syncedColumns = {
  farmId: text().notNull(),
  id: text().notNull(),
  updatedAt: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  syncState: text().$type<SyncState>().notNull(),
};

const listItemColumns = {
  ...syncedColumns,
  name: text().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
};

export const deviceState = sqliteTable('device_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

export const farms = sqliteTable('farms', {
  ...syncedColumns,
  name: text().notNull(),
  ownerUid: text(),
  createdAt: text().notNull(),
  seasonStartMonth: integer().notNull(),
});

export const crops = sqliteTable('crops', {
  ...listItemColumns,
  testWeightLbPerBu: real().notNull(),
  standardMoisturePct: real().notNull(),
});

const fields = sqliteTable('fields', { ...listItemColumns, acres: real(), boundaryGeoJson: text() });

export const fieldSeasons = sqliteTable('field_seasons', {
  ...syncedColumns,
  fieldId: text().notNull(),
  seasonYear: integer().notNull(),
  cropId: text(),
  acres: real(),
  landlordName: text().notNull(),
  landlordSharePct: real(),
  insuranceUnit: text().notNull(),
});

const trucks = sqliteTable('trucks', { ...listItemColumns, capacityLb: real() });

const truckStatuses = sqliteTable('truck_statuses', {
  ...syncedColumns,
  truckId: text().notNull(),
  emptiedAt: text().notNull(),
});

const destinations = sqliteTable('destinations', {
  ...listItemColumns,
  type: text().$type<DestinationType>().notNull(),
  capacityAmount: real(),
  capacityUnit: text().$type<WeightUnit>().notNull(),
  locationDescription: text().notNull(),
});

const carts = sqliteTable('carts', {
  ...syncedColumns,
  name: text().notNull(),
  scaleDeviceId: text().notNull(),
  scaleName: text().notNull(),
  calibrationFactor: real().notNull(),
  unloadMode: text().$type<UnloadMode>().notNull(),
  thresholdLb: real().notNull(),
  tareOffsetLb: real().notNull(),
  recordingDeviceId: text(),
  takenOverAt: text(),
  calibratedAt: text(),
});

const calibrationRecords = sqliteTable('calibration_records', {
  ...syncedColumns,
  kind: text().$type<CalibrationRecord['kind']>().notNull(),
  calibratedAt: text().notNull(),
  cartId: text(),
  fieldId: text(),
  cropId: text(),
  cartWeightLb: real().notNull(),
  referenceWeightLb: real().notNull(),
  calibrationFactor: real().notNull(),
});

export const transactions = sqliteTable('transactions', {
  ...syncedColumns,
  cartId: text(),
  kind: text().$type<Transaction['kind']>().notNull(),
  weightLb: real().notNull(),
  recordedAt: text().notNull(),
  lat: real(),
  lon: real(),
  fieldId: text(),
  truckId: text(),
  destinationId: text(),
  cropId: text(),
  moisturePct: real(),
  loadNumber: integer(),
  measuredWeightLb: real(),
  calibrationFactor: real(),
  isEstimated: integer({ mode: 'boolean' }).notNull(),
  parentTransactionId: text(),
  partsWeightLb: real(),
  notes: text().notNull(),
  weightCurve: text({ mode: 'json' }).$type<WeightCurve>(),
});

export const transfers = sqliteTable('transfers', {
  ...syncedColumns,
  fromDestinationId: text(),
  toDestinationId: text(),
  amountLb: real().notNull(),
  cropId: text(),
  at: text().notNull(),
  note: text().notNull(),
});

export const ENTITY_TABLES = {
  farms,
  crops,
  fields,
  fieldSeasons,
  trucks,
  truckStatuses,
  destinations,
  carts,
  calibrationRecords,
  transactions,
  transfers,
} satisfies Record<EntityName, unknown>;

export type EntityTable = (typeof ENTITY_TABLES)[EntityName];
