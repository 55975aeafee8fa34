import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { MIGRATIONS } from './migrations';
import type { SqlDriver } from './sql-driver';

/** Holds the indexes of 100,000 loads. SQLite allocates it only as pages are read. */
const MAX_CACHE_SIZE_KIB = 64 * 1024;

/** Valid only inside the `read` or `write` callback that received it. */
export interface Connection {
  db: SqliteRemoteDatabase;
  /** For statements that Drizzle cannot express, and bulk statements where its per-value mapping is too slow. */
  driver: SqlDriver;
}

/**
 * Serializes all access to one connection, because a SQLite transaction includes every statement that runs on its
 * connection. The lock is not reentrant: a callback that calls `read` or `write` deadlocks.
 */
export interface Database {
  read<Result>(query: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Runs mutation in a transaction, which rolls back when mutation throws. onCommit runs while the lock is held. */
  write<Result>(
    mutation: (connection: Connection) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ): Promise<Result>;
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const connection = createConnection(driver);
  const mutex = new Mutex();

  // Larger pages mean fewer writes in a restore. This applies only to a new file, and must precede WAL mode.
  await driver.executeQuery('PRAGMA page_size = 16384', []);
  await driver.executeQuery('PRAGMA journal_mode = WAL', []);
  // In WAL mode, only FULL keeps a committed unload through a power loss.
  await driver.executeQuery('PRAGMA synchronous = FULL', []);
  // Filters and totals scan an index, which is fast only while it stays in the page cache.
  await driver.executeQuery(`PRAGMA cache_size = -${MAX_CACHE_SIZE_KIB}`, []);
  await runTransaction(driver, () => applyMigrations(driver));

  return {
    read: (query) => mutex.runExclusive(() => query(connection)),
    write: (mutation, onCommit) =>
      mutex.runExclusive(async () => {
        const result = await runTransaction(driver, () => mutation(connection));
        onCommit?.(result);
        return result;
      }),
  };
}

function createConnection(driver: SqlDriver): Connection {
  const db = drizzle(
    async (sql, params, method) => {
      const rows = await driver.executeQuery(sql, params);
      // For `get`, Drizzle expects the row itself, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // sqlite-proxy reads `casing` only from its third argument; the second is an unused batch callback.
    undefined,
    { casing: 'snake_case' },
  );
  return { db, driver };
}

async function runTransaction<Result>(driver: SqlDriver, mutation: () => Promise<Result>): Promise<Result> {
  try {
    await driver.executeQuery('BEGIN IMMEDIATE', []);
    const result = await mutation();
    await driver.executeQuery('COMMIT', []);
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors (SQLITE_FULL), and ROLLBACK then fails.
    await driver.executeQuery('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(driver: SqlDriver): Promise<void> {
  const [versionRow] = await driver.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`Database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`);
  }
  for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
    await driver.executeQuery(statement, []);
  }
  await driver.executeQuery(`PRAGMA user_version = ${MIGRATIONS.length}`, []);
}
