import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlRow } from '../SqlConnection';

const DATABASE_NAME = 'frimas.sqlite';

let database: NitroSQLiteConnection | undefined;

/** A native connection outlives a JavaScript reload, and `open` throws while it exists. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // `close` throws when there is no such connection, as on every normal start.
  }
}

function openDatabase(): NitroSQLiteConnection {
  closeStaleConnection();
  return open({ name: DATABASE_NAME });
}

export const sqlConnection: SqlConnection = {
  async executeSql(sql, parameters) {
    // Opening on first use makes a failure a rejection that the app can show, not a crash at import.
    database ??= openDatabase();
    const result = await database.executeAsync<SqlRow>(sql, [...parameters]);
    return result.rows._array;
  },
};
