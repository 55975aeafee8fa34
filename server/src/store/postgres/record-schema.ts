// The synced entities. They have no foreign keys, because a record can arrive before the one that it references.
import type { EntityName } from '@cartload/domain/entities/registry';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from './columns';

const syncedColumns = {
  farmId: text('farm_id').notNull(),
  id: text('id').notNull(),
  updatedAt: isoTimestamp('updated_at').notNull(),
  serverUpdatedAt: isoTimestamp('server_updated_at').notNull(),
  deleted: boolean('deleted').notNull(),
};

const listItemColumns = { ...syncedColumns, name: text('name').notNull(), archived: boolean('archived').notNull() };

function defineSyncIndexes(table: Record<'farmId' | 'id' | 'serverUpdatedAt', ExtraConfigColumn>) {
  return [primaryKey({ columns: [table.farmId, table.id] }), index().on(table.farmId, table.serverUpdatedAt)];
}

export const farms = pgTable(
  'farms',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    ownerUid: text('owner_uid').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
    seasonStartMonth: integer('season_start_month').notNull(),
  },
  defineSyncIndexes,
);

export const crops = pgTable(
  'crops',
  {
    ...listItemColumns,
    testWeightLbPerBu: doublePrecision('test_weight_lb_per_bu').notNull(),
    standardMoisturePct: doublePrecision('standard_moisture_pct').notNull(),
  },
  defineSyncIndexes,
);

export const fields = pgTable(
  'fields',
  { ...listItemColumns, acres: doublePrecision('acres'), boundaryGeoJson: text('boundary_geo_json') },
  defineSyncIndexes,
);

export const fieldSeasons = pgTable(
  'field_seasons',
  {
    ...syncedColumns,
    fieldId: text('field_id').notNull(),
    seasonYear: integer('season_year').notNull(),
    cropId: text('crop_id'),
    acres: doublePrecision('acres'),
    landlordName: text('landlord_name').notNull(),
    landlordSharePct: doublePrecision('landlord_share_pct'),
    insuranceUnit: text('insurance_unit').notNull(),
  },
  defineSyncIndexes,
);

export const trucks = pgTable(
  'trucks',
  { ...listItemColumns, capacityLb: doublePrecision('capacity_lb') },
  defineSyncIndexes,
);

export const truckStatuses = pgTable(
  'truck_statuses',
  { ...syncedColumns, truckId: text('truck_id').notNull(), emptiedAt: isoTimestamp('emptied_at').notNull() },
  defineSyncIndexes,
);

export const destinations = pgTable(
  'destinations',
  {
    ...listItemColumns,
    type: text('type').notNull(),
    capacityAmount: doublePrecision('capacity_amount'),
    capacityUnit: text('capacity_unit').notNull(),
    locationDescription: text('location_description').notNull(),
  },
  defineSyncIndexes,
);

export const carts = pgTable(
  'carts',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    scaleDeviceId: text('scale_device_id').notNull(),
    scaleName: text('scale_name').notNull(),
    calibrationFactor: doublePrecision('calibration_factor').notNull(),
    unloadMode: text('unload_mode').notNull(),
    thresholdLb: doublePrecision('threshold_lb').notNull(),
    tareOffsetLb: doublePrecision('tare_offset_lb').notNull(),
    recordingDeviceId: text('recording_device_id'),
    takenOverAt: isoTimestamp('taken_over_at'),
    calibratedAt: isoTimestamp('calibrated_at'),
  },
  defineSyncIndexes,
);

export const calibrationRecords = pgTable(
  'calibration_records',
  {
    ...syncedColumns,
    kind: text('kind').notNull(),
    calibratedAt: isoTimestamp('calibrated_at').notNull(),
    cartId: text('cart_id'),
    fieldId: text('field_id'),
    cropId: text('crop_id'),
    cartWeightLb: doublePrecision('cart_weight_lb').notNull(),
    referenceWeightLb: doublePrecision('reference_weight_lb').notNull(),
    calibrationFactor: doublePrecision('calibration_factor').notNull(),
  },
  defineSyncIndexes,
);

export const transactions = pgTable(
  'transactions',
  {
    ...syncedColumns,
    cartId: text('cart_id'),
    kind: text('kind').notNull(),
    weightLb: doublePrecision('weight_lb').notNull(),
    recordedAt: isoTimestamp('recorded_at').notNull(),
    lat: doublePrecision('lat'),
    lon: doublePrecision('lon'),
    fieldId: text('field_id'),
    truckId: text('truck_id'),
    destinationId: text('destination_id'),
    cropId: text('crop_id'),
    moisturePct: doublePrecision('moisture_pct'),
    loadNumber: integer('load_number'),
    measuredWeightLb: doublePrecision('measured_weight_lb'),
    calibrationFactor: doublePrecision('calibration_factor'),
    isEstimated: boolean('is_estimated').notNull(),
    parentTransactionId: text('parent_transaction_id'),
    partsWeightLb: doublePrecision('parts_weight_lb'),
    notes: text('notes').notNull(),
    weightCurve: json('weight_curve'),
  },
  defineSyncIndexes,
);

export const transfers = pgTable(
  'transfers',
  {
    ...syncedColumns,
    fromDestinationId: text('from_destination_id'),
    toDestinationId: text('to_destination_id'),
    amountLb: doublePrecision('amount_lb').notNull(),
    cropId: text('crop_id'),
    at: isoTimestamp('at').notNull(),
    note: text('note').notNull(),
  },
  defineSyncIndexes,
);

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
