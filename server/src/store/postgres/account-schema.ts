// The tables of ../rows.ts.
import type { Role } from '@cartload/domain/api/account';
import type { UnloadMode } from '@cartload/domain/entities/cart';
import type { ClientType } from '@cartload/domain/plans';
import { bigint, boolean, doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { isoTimestamp } from './columns';

export const users = pgTable(
  'users',
  {
    uid: text('uid').primaryKey(),
    email: text('email').notNull(),
    displayName: text('display_name').notNull(),
    ownFarmId: text('own_farm_id').notNull(),
    currentFarmId: text('current_farm_id').notNull(),
    joinAttemptCount: integer('join_attempt_count').notNull(),
    joinWindowStartedAt: isoTimestamp('join_window_started_at').notNull(),
  },
  (table) => [index().on(table.email), index().on(table.currentFarmId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    uid: text('uid').notNull(),
    farmId: text('farm_id').notNull(),
    deviceId: text('device_id').notNull(),
    deviceName: text('device_name').notNull(),
    clientType: text('client_type').$type<ClientType>().notNull(),
    refreshTokenHash: text('refresh_token_hash').notNull().unique(),
    expiresAt: isoTimestamp('expires_at').notNull(),
  },
  (table) => [index().on(table.uid), index().on(table.farmId)],
);

export const farmStates = pgTable('farm_states', {
  farmId: text('farm_id').primaryKey(),
  syncEpoch: bigint('sync_epoch', { mode: 'number' }).notNull(),
  lastServerUpdatedAt: isoTimestamp('last_server_updated_at').notNull(),
  backupDeviceId: text('backup_device_id'),
  backupDeviceName: text('backup_device_name'),
});

export const memberships = pgTable(
  'memberships',
  {
    farmId: text('farm_id').notNull(),
    uid: text('uid').notNull(),
    role: text('role').$type<Role>().notNull(),
    joinedAt: isoTimestamp('joined_at').notNull(),
    endedAt: isoTimestamp('ended_at'),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.uid] }), index().on(table.uid)],
);

export const displacedDevices = pgTable(
  'displaced_devices',
  {
    farmId: text('farm_id').notNull(),
    deviceId: text('device_id').notNull(),
    displacedAt: isoTimestamp('displaced_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.deviceId] })],
);

export const licenseGrants = pgTable(
  'license_grants',
  {
    farmId: text('farm_id').notNull(),
    id: text('id').notNull(),
    subscriptionId: text('subscription_id').notNull(),
    licenseCount: integer('license_count').notNull(),
    startsAt: isoTimestamp('starts_at').notNull(),
    endsAt: isoTimestamp('ends_at').notNull(),
    issuedAt: isoTimestamp('issued_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.id] })],
);

export const invites = pgTable(
  'invites',
  {
    farmId: text('farm_id').notNull(),
    codeHash: text('code_hash').notNull().unique(),
    createdAt: isoTimestamp('created_at').notNull(),
    expiresAt: isoTimestamp('expires_at').notNull(),
    usedByUid: text('used_by_uid'),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.codeHash] })],
);

export const exportKeys = pgTable('export_keys', {
  farmId: text('farm_id').primaryKey(),
  keyHash: text('key_hash').notNull().unique(),
  createdAt: isoTimestamp('created_at').notNull(),
});

/** A migration makes this table UNLOGGED, which Drizzle cannot declare. */
export const liveReadings = pgTable(
  'live_readings',
  {
    farmId: text('farm_id').notNull(),
    cartId: text('cart_id').notNull(),
    seenAt: isoTimestamp('seen_at').notNull(),
    weightLb: doublePrecision('weight_lb'),
    isUnloading: boolean('is_unloading').notNull(),
    moisturePct: doublePrecision('moisture_pct'),
    fieldId: text('field_id'),
    truckId: text('truck_id'),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.cartId] })],
);

export const remoteSettings = pgTable(
  'remote_settings',
  {
    farmId: text('farm_id').notNull(),
    cartId: text('cart_id').notNull(),
    version: bigint('version', { mode: 'number' }).notNull(),
    calibrationFactor: doublePrecision('calibration_factor'),
    unloadMode: text('unload_mode').$type<UnloadMode>(),
    thresholdLb: doublePrecision('threshold_lb'),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.cartId] })],
);
