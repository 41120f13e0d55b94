import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlRow } from '../SqlConnection';

let database: NitroSQLiteConnection | undefined;

export const sqlConnection: SqlConnection = {
  async executeSql(sql, parameters) {
    // Opening on first use makes a failure a rejection that the app can show, not a crash at import.
    database ??= open({ name: 'frimas.sqlite' });
    const result = await database.executeAsync<SqlRow>(sql, [...parameters]);
    return result.rows._array;
  },
};
