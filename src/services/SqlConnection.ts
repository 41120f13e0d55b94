export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Transactions are plain `BEGIN` and `COMMIT` statements, which the caller serializes. */
export interface SqlConnection {
  /** Runs one statement and returns its rows: none unless it is a query or has `RETURNING`. */
  executeSql(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
}
