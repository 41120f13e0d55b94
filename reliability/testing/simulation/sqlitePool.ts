import Sqlite from 'better-sqlite3';
import { clearAccountData } from '../../../src/database/clearAccountData';
import { createDatabase } from '../../../src/database/createDatabase';
import { migrateDatabase } from '../../../src/database/migrateDatabase';
import type {
  SqlConnection,
  SqlRow,
} from '../../../src/services/SqlConnection';

const connections: SqlConnection[] = [];

function createCachingConnection(): SqlConnection {
  const sqlite = new Sqlite(':memory:');
  const statementsBySql = new Map<string, Sqlite.Statement>();
  return {
    async executeSql(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? sqlite.prepare(sql);
      statementsBySql.set(sql, statement);
      if (statement.reader) {
        return statement.all(parameters) as SqlRow[];
      }
      statement.run(parameters);
      return [];
    },
  };
}

/** Returns an empty database. Runs reuse it, because migrating and preparing statements would dominate their time. */
export async function getEmptyConnection(deviceIndex: number) {
  const connection = (connections[deviceIndex] ??= createCachingConnection());
  const database = createDatabase(connection);
  await migrateDatabase(database);
  await clearAccountData(database);
  return connection;
}
