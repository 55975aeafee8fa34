// The storage interface. It holds no rules: those are in services/, so that every store behaves alike.
import type { EntityName, EntityRecords } from '@cartload/domain/entities/registry';

import type { FarmState, LicenseGrant, Membership, Session, TableRows, User } from './rows';

/** Selects the rows that have all of these values. */
export type RowFilter<Row> = { [Key in keyof Row]?: NonNullable<Row[Key]> };

export interface Table<Row> {
  findRow(filter: RowFilter<Row>): Promise<Row | null>;
  /** Returns the rows in no defined order. */
  listRows(filter: RowFilter<Row>): Promise<Row[]>;
  /** Returns false, and changes nothing, when a row has the same primary key. */
  insertRow(row: Row): Promise<boolean>;
  upsertRow(row: Row): Promise<void>;
  updateRows(filter: RowFilter<Row>, changes: Partial<Row>): Promise<void>;
  deleteRows(filter: RowFilter<Row>): Promise<void>;
}

export type Tables = { [Name in keyof TableRows]: Table<TableRows[Name]> };

type StampedRecord<Name extends EntityName> = EntityRecords[Name] & { serverUpdatedAt: string };

export interface RecordChange {
  entityName: EntityName;
  serverUpdatedAt: string;
  /** The serialized record, which a pull sends without parsing it. */
  json: string;
}

export interface ChangeRange {
  /** Exclusive lower bound of serverUpdatedAt. */
  since: string;
  /** Inclusive upper bound of serverUpdatedAt. */
  until: string;
  maxRecordCount: number;
  /** Upper bound of the summed UTF-8 length of json. */
  maxByteCount: number;
}

/** A property that holds the id of a list item. */
export interface Reference {
  entityName: 'transactions' | 'transfers';
  property: string;
}

/** The synced records. Results include tombstones unless a method says otherwise. */
export interface RecordQueries {
  findRecords<Name extends EntityName>(farmId: string, entityName: Name, ids: string[]): Promise<EntityRecords[Name][]>;
  listRecords<Name extends EntityName>(farmId: string, entityName: Name): Promise<EntityRecords[Name][]>;
  /** No two of records may have the same id. */
  upsertRecords<Name extends EntityName>(entityName: Name, records: StampedRecord<Name>[]): Promise<void>;
  /** Returns the first changes in range, in ascending serverUpdatedAt. */
  listChanges(farmId: string, range: ChangeRange): Promise<RecordChange[]>;
  countRecords(farmId: string): Promise<number>;
  /** Returns those of ids that a record which is not deleted holds in reference. */
  listReferencedIds(farmId: string, reference: Reference, ids: string[]): Promise<string[]>;
  /** Returns the ids of the transactions that are not deleted, in ascending recordedAt. */
  listTransactionIds(farmId: string): Promise<string[]>;
  deleteRecords(farmId: string): Promise<void>;
}

/** The rows that decide what a session may do. Every request reads them, so a store reads them in one query. */
export interface SessionContext {
  session: Session;
  user: User;
  farmState: FarmState;
  memberships: Membership[];
  licenseGrants: LicenseGrant[];
  displacedAt: string | null;
  /** The carts, not deleted, whose recordingDeviceId is the session's deviceId. */
  deviceCartIds: string[];
}

export interface Queries extends Tables, RecordQueries {
  findSessionContext(sessionId: string): Promise<SessionContext | null>;
}

export interface Store extends Queries {
  /**
   * Runs operation in one transaction that holds the locks of the existing farms among farmIds. It is rolled back when
   * operation throws. operation must use only the queries that it is given.
   */
  runTransaction<Result>(farmIds: string[], operation: (queries: Queries) => Promise<Result>): Promise<Result>;
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}
