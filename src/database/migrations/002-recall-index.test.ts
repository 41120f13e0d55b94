import fc from 'fast-check';
import { sql } from 'kysely';
import { createNodeSqlConnection } from '../../../dev/fakes/nodeSqlConnection';
import { createSeededDatabase } from '../../testing/createSeededDatabase';
import {
  recallQueryArbitrary,
  recallRecordsArbitrary,
} from '../../testing/recallArbitraries';
import { searchEveryRecord } from '../../testing/searchEveryRecord';
import { createDatabase } from '../createDatabase';
import { migrateDatabase } from '../migrateDatabase';
import { searchStoredLots } from '../recallSearch';
import type { Database } from '../schema';
import { INITIAL_SCHEMA } from './001-initial-schema';

const RECALL_TABLES = ['dish', 'delivery', 'lotAssignment', 'lotKey'];

/** Returns a database of release 1.0.0 with the rows of `source`, in the columns that the release had. */
async function copyToInitialSchema(source: Database): Promise<Database> {
  const database = createDatabase(createNodeSqlConnection());
  for (const statement of [...INITIAL_SCHEMA, 'PRAGMA user_version = 1']) {
    await sql.raw(statement).execute(database);
  }
  for (const table of RECALL_TABLES) {
    const { rows: columns } = await sql<{
      name: string;
    }>`SELECT name FROM pragma_table_info(${table})`.execute(database);
    const { rows } = await sql<object>`
      SELECT ${sql.join(columns.map(({ name }) => sql.id(name)))} FROM ${sql.table(table)}`.execute(
      source,
    );
    for (const row of rows) {
      await sql`INSERT INTO ${sql.table(table)} VALUES (${sql.join(Object.values(row))})`.execute(
        database,
      );
    }
  }
  return database;
}

test('a search of a migrated 1.0.0 database equals a search of every record', async () => {
  await fc.assert(
    fc.asyncProperty(
      recallRecordsArbitrary,
      fc.array(recallQueryArbitrary, { minLength: 5, maxLength: 5 }),
      async (recordsByType, queries) => {
        const source = await createSeededDatabase(recordsByType);
        const database = await copyToInitialSchema(source);

        await migrateDatabase(database);

        for (const query of queries) {
          expect(
            await searchStoredLots(database, { query, limit: 100 }),
          ).toMatchObject(await searchEveryRecord(source, query));
        }
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
