export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Executes one statement and returns its rows, each as an array of column values. */
  executeQuery(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}
