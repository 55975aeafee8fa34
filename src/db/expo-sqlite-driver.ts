import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from './sql-driver';

export async function openExpoSqliteDriver(databaseName: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(databaseName);
  return {
    async executeQuery(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize only repeats the error of the last step; rethrowing it would replace the original error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
