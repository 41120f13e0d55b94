import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../services/SqlConnection';
import type { Database, Tables } from './schema';

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({
      sql,
      parameters,
    }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlConnection.executeSql(
        sql,
        parameters as SqlValue[],
      );
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await sqlConnection.executeSql(sql, []);
  }

  return {
    async init() {
      // Speeds up bulk inserts. It applies only to a new file, and only before WAL is on.
      await executeStatement('PRAGMA page_size = 8192');
      await executeStatement('PRAGMA journal_mode = WAL');
      // FULL flushes each commit, so that a saved record survives a power loss.
      await executeStatement('PRAGMA synchronous = FULL');
      // Large sorts and statement journals would use files, and an Android app may have no writable /tmp.
      await executeStatement('PRAGMA temp_store = MEMORY');
      // 16 MB holds the index pages that one pulled page changes; the default is 2 MB.
      await executeStatement('PRAGMA cache_size = -16000');
    },
    acquireConnection: async () => connection,
    beginTransaction: () => executeStatement('BEGIN'),
    commitTransaction: () => executeStatement('COMMIT'),
    // On a full disk SQLite has already rolled back, and the error from ROLLBACK would hide that cause.
    rollbackTransaction: () => executeStatement('ROLLBACK').catch(() => {}),
    releaseConnection: async () => {},
    destroy: async () => {},
  };
}

/** Kysely serializes access to the connection: inside a transaction, a query on the outer database deadlocks. */
export function createDatabase(sqlConnection: SqlConnection): Database {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(sqlConnection),
      createIntrospector: database => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
