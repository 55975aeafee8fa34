// Builders for records as a device pushes them. A test passes only the properties that it is about.
import { randomUUID } from 'node:crypto';

import { DEFAULT_CART_SETTINGS, type Cart } from '@cartload/domain/entities/cart';
import { shiftTimestamp, type SyncedRecord } from '@cartload/domain/entities/common';
import type { Field } from '@cartload/domain/entities/lists';
import { EMPTY_TRANSACTION_DETAILS, type Transaction } from '@cartload/domain/entities/transaction';

import type { InjectedClient } from '../../dev/server/injected-client';

export const LIVE_READING = {
  weightLb: 31_400,
  isUnloading: true,
  moisturePct: 17.2,
  fieldId: 'north',
  truckId: 'red',
};

function buildSyncedRecord(client: InjectedClient): SyncedRecord {
  return { id: randomUUID(), farmId: client.account.farmId, updatedAt: new Date().toISOString(), deleted: false };
}

export function buildTransaction(client: InjectedClient, values: Partial<Transaction> = {}): Transaction {
  return {
    ...buildSyncedRecord(client),
    ...EMPTY_TRANSACTION_DETAILS,
    kind: 'unload',
    weightLb: 28_000,
    measuredWeightLb: 28_000,
    calibrationFactor: 1,
    recordedAt: new Date().toISOString(),
    ...values,
  };
}

export function buildField(client: InjectedClient, values: Partial<Field> = {}): Field {
  return {
    ...buildSyncedRecord(client),
    name: 'North 80',
    archived: false,
    acres: null,
    boundaryGeoJson: null,
    ...values,
  };
}

/** By default, a cart that the device of client records for. */
export function buildCart(client: InjectedClient, values: Partial<Cart> = {}): Cart {
  return {
    ...buildSyncedRecord(client),
    ...DEFAULT_CART_SETTINGS,
    name: 'Cart 1',
    scaleDeviceId: '',
    scaleName: '',
    tareOffsetLb: 0,
    recordingDeviceId: client.deviceId,
    takenOverAt: null,
    calibratedAt: null,
    ...values,
  };
}

/** Returns record with changes and an updatedAt that is 1 ms later. */
export function editRecord<Edited extends SyncedRecord>(record: Edited, changes: Partial<Edited>): Edited {
  return { ...record, ...changes, updatedAt: shiftTimestamp(record.updatedAt, 1) };
}
