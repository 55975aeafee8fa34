// Reads and writes that are the same for every synced entity. Every local edit goes through this module, so it is
// validated with the server's schema, gets a later updatedAt and is marked pending.
import { getNextTimestamp, shiftTimestamp, type SyncedRecord } from '@cartload/domain/entities/common';
import { ENTITY_SCHEMAS, type EntityName, type EntityRecords } from '@cartload/domain/entities/registry';
import { and, eq, type SQL } from 'drizzle-orm';

import type { FarmScope } from '../farm-scope';
import { ENTITY_TABLES, type EntityTable, type SyncState } from '../schema';

export type StoredRecord<Name extends EntityName> = EntityRecords[Name] & { syncState: SyncState };
export type RecordValues<Name extends EntityName> = Omit<EntityRecords[Name], keyof SyncedRecord>;
type RecordChanges<Name extends EntityName> = Partial<RecordValues<Name>> & { deleted?: boolean };

/** The condition for the farm's records that are not deleted. */
export function matchLiveRecords(scope: FarmScope, table: EntityTable): SQL | undefined {
  return and(eq(table.farmId, scope.farmId), eq(table.deleted, false));
}

function matchId(scope: FarmScope, table: EntityTable, id: string): SQL | undefined {
  return and(eq(table.farmId, scope.farmId), eq(table.id, id));
}

function buildPendingRecord<Name extends EntityName>(entityName: Name, candidate: object): StoredRecord<Name> {
  return { ...(ENTITY_SCHEMAS[entityName].parse(candidate) as EntityRecords[Name]), syncState: 'pending' };
}

/** Returns the record even when it is deleted, or null when the farm has no record with this id. */
export async function findRecord<Name extends EntityName>(
  scope: FarmScope,
  entityName: Name,
  id: string,
): Promise<StoredRecord<Name> | null> {
  const table: EntityTable = ENTITY_TABLES[entityName];
  const [row] = await scope.db
    .select()
    .from(table)
    .where(matchId(scope, table, id));
  return (row as StoredRecord<Name> | undefined) ?? null;
}

/** Like findRecord, but throws when the record does not exist. */
export async function getRecord<Name extends EntityName>(
  scope: FarmScope,
  entityName: Name,
  id: string,
): Promise<StoredRecord<Name>> {
  const record = await findRecord(scope, entityName, id);
  if (!record) throw new Error(`No ${entityName} record with id ${id} in farm ${scope.farmId}`);
  return record;
}

/** Returns the farm's records that are not deleted, in no defined order. */
export async function listRecords<Name extends EntityName>(
  scope: FarmScope,
  entityName: Name,
): Promise<StoredRecord<Name>[]> {
  const table: EntityTable = ENTITY_TABLES[entityName];
  const rows: unknown[] = await scope.db.select().from(table).where(matchLiveRecords(scope, table));
  return rows as StoredRecord<Name>[];
}

export async function insertRecord<Name extends EntityName>(
  scope: FarmScope,
  entityName: Name,
  values: RecordValues<Name>,
  id: string = scope.createId(),
): Promise<StoredRecord<Name>> {
  const table: EntityTable = ENTITY_TABLES[entityName];
  const updatedAt = new Date().toISOString();
  const record = buildPendingRecord(entityName, { ...values, id, farmId: scope.farmId, updatedAt, deleted: false });
  await scope.db.insert(table).values(record);
  return record;
}

/** Changes only the given properties of the stored record. `{ deleted: true }` leaves a tombstone. */
export async function updateRecord<Name extends EntityName>(
  scope: FarmScope,
  entityName: Name,
  id: string,
  changes: RecordChanges<Name>,
): Promise<StoredRecord<Name>> {
  const table: EntityTable = ENTITY_TABLES[entityName];
  const stored = await getRecord(scope, entityName, id);
  const record = buildPendingRecord(entityName, {
    ...stored,
    ...changes,
    updatedAt: getNextTimestamp(stored.updatedAt),
  });
  await scope.db
    .update(table)
    .set(record)
    .where(matchId(scope, table, id));
  return record;
}

/**
 * Stores changes that must not replace another device's concurrent edit: updatedAt advances by only 1 ms, so that edit
 * wins the conflict. changes are not validated.
 */
export async function amendRecord<Name extends EntityName>(
  scope: FarmScope,
  entityName: Name,
  stored: Pick<SyncedRecord, 'id' | 'updatedAt'>,
  changes: RecordChanges<Name>,
): Promise<void> {
  const table: EntityTable = ENTITY_TABLES[entityName];
  await scope.db
    .update(table)
    .set({ ...changes, updatedAt: shiftTimestamp(stored.updatedAt, 1), syncState: 'pending' })
    .where(matchId(scope, table, stored.id));
}

/** Inserts or replaces a record whose id is derived from its values. */
export async function upsertRecord<Name extends EntityName>(
  scope: FarmScope,
  entityName: Name,
  id: string,
  values: RecordValues<Name>,
): Promise<StoredRecord<Name>> {
  const stored = await findRecord(scope, entityName, id);
  return stored
    ? updateRecord(scope, entityName, id, { ...values, deleted: false })
    : insertRecord(scope, entityName, values, id);
}
