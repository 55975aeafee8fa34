import BetterSqlite3 from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@/db/sql-driver';

/** SQLite on Node. Like the app's driver, it prepares each statement on every call. */
export class NodeSqliteDriver implements SqlDriver {
  /** While true, every transaction fails at COMMIT, as on a full disk. */
  isDiskFull = false;
  private readonly database: BetterSqlite3.Database;

  constructor(filePath = ':memory:') {
    this.database = new BetterSqlite3(filePath);
  }

  async executeQuery(sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
    if (this.isDiskFull && sql === 'COMMIT') throw new Error('database or disk is full');
    const statement = this.database.prepare(sql);
    if (statement.reader) return statement.raw().all(params) as SqlValue[][];
    statement.run(params);
    return [];
  }

  close(): void {
    this.database.close();
  }
}
