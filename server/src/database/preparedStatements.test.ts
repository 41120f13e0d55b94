import { sql } from 'kysely';
import { createTestDatabase } from '../testing/testDatabase';
import { createDatabase, type Database } from './createDatabase';
import { AS_PREPARED } from './preparedStatements';

let database: Database;
let dropDatabase: () => Promise<void>;

beforeEach(async () => {
  const { url, drop } = await createTestDatabase();
  database = createDatabase(url);
  dropDatabase = drop;
});

afterEach(async () => {
  await database.destroy();
  await dropDatabase();
});

/** Sequential queries reuse the pool's only connection. */
async function countPreparedStatements(): Promise<number> {
  const { rows } = await sql`select name from pg_prepared_statements`.execute(
    database,
  );
  return rows.length;
}

test('a marked query is prepared once for all of its parameter values', async () => {
  for (const word of ['first', 'second']) {
    const rows = await database
      .selectNoFrom(sql`${word}`.as('word'))
      .modifyEnd(AS_PREPARED)
      .execute();
    expect(rows).toEqual([{ word }]);
  }

  expect(await countPreparedStatements()).toBe(1);
});

test('an unmarked query is not prepared', async () => {
  await database.selectNoFrom(sql`${'first'}`.as('word')).execute();

  expect(await countPreparedStatements()).toBe(0);
});
