import Sqlite from 'better-sqlite3';
import type { SqlConnection, SqlRow } from '../../src/services/SqlConnection';

/** Opens a real SQLite database, for tests and benchmarks. Unlike the other fakes, it runs only on Node. */
export function createNodeSqlConnection(
  filePath = ':memory:',
): SqlConnection & { close(): void } {
  const sqlite = new Sqlite(filePath);
  return {
    async executeSql(sql, parameters) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) {
        return statement.all(parameters) as SqlRow[];
      }
      statement.run(parameters);
      return [];
    },
    close: () => sqlite.close(),
  };
}
