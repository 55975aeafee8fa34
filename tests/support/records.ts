// Builders for valid records. A test passes only the properties that it is about.
import { randomUUID } from 'node:crypto';

import { EMPTY_TRANSACTION_DETAILS } from '@cartload/domain/entities/transaction';

import { openDatabase } from '@/db/database';
import { openFarmData, type FarmData } from '@/db/farm-data';
import type { FarmScope } from '@/db/farm-scope';
import { insertRecord, type RecordValues } from '@/db/repositories/records';

import { NodeSqliteDriver } from '../../dev/node/node-sqlite-driver';

type Overrides<Values> = Partial<Values> & { id?: string };

export async function openTestFarmData(driver = new NodeSqliteDriver()): Promise<FarmData> {
  return openFarmData(await openDatabase(driver), randomUUID);
}

export function insertField(scope: FarmScope, { id, ...values }: Overrides<RecordValues<'fields'>> = {}) {
  return insertRecord(
    scope,
    'fields',
    { name: 'North 80', archived: false, acres: null, boundaryGeoJson: null, ...values },
    id,
  );
}

export function insertTruck(scope: FarmScope, { id, ...values }: Overrides<RecordValues<'trucks'>> = {}) {
  return insertRecord(scope, 'trucks', { name: 'Red semi', archived: false, capacityLb: null, ...values }, id);
}

export function insertDestination(scope: FarmScope, { id, ...values }: Overrides<RecordValues<'destinations'>> = {}) {
  const defaults = {
    name: 'Bin A',
    type: 'bin',
    archived: false,
    capacityAmount: null,
    capacityUnit: 'bu',
    locationDescription: '',
  } as const;
  return insertRecord(scope, 'destinations', { ...defaults, ...values }, id);
}

/** By default, an unedited 28,000 lb unload recorded now. */
export function insertTransaction(
  scope: FarmScope,
  { id, weightLb = 28_000, ...values }: Overrides<RecordValues<'transactions'>> = {},
) {
  const defaults = {
    ...EMPTY_TRANSACTION_DETAILS,
    kind: 'unload' as const,
    weightLb,
    measuredWeightLb: weightLb,
    calibrationFactor: 1,
    recordedAt: new Date().toISOString(),
  };
  return insertRecord(scope, 'transactions', { ...defaults, ...values }, id);
}

export function insertTransfer(scope: FarmScope, { id, ...values }: Overrides<RecordValues<'transfers'>>) {
  const defaults = {
    fromDestinationId: null,
    toDestinationId: null,
    amountLb: 4000,
    cropId: null,
    at: new Date().toISOString(),
    note: '',
  };
  return insertRecord(scope, 'transfers', { ...defaults, ...values }, id);
}
