import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type {
  SqlConnection,
  SqlRow,
} from '../../../src/services/SqlConnection';

/** Opens SQLite with its pages in this origin's `localStorage`. */
export async function openSqlConnection(): Promise<SqlConnection> {
  const sqlite = await initializeSqlite();
  const database = new sqlite.oo1.JsStorageDb('local');
  return {
    executeSql: async (sql, parameters) =>
      database
        .selectObjects(sql, [...parameters])
        // sqlite-wasm's rows have no prototype, unlike the phone's.
        .map(row => ({ ...row }) as SqlRow),
  };
}
