import { sql } from 'kysely';
import { getInstant } from '../clock';
import { signUpOwner } from '../testing/accounts';
import { createSampleChanges } from '../testing/sampleChanges';
import { pushChanges } from '../testing/sync';
import { createTestDatabase } from '../testing/testDatabase';
import { createTestServer, type TestServer } from '../testing/testServer';
import { createDatabase } from './createDatabase';
import { migrateDatabase } from './migrateDatabase';

test('instances that start together all migrate an empty database', async () => {
  const testDatabase = await createTestDatabase();
  const databases = Array.from({ length: 4 }, () =>
    createDatabase(testDatabase.url),
  );

  const results = await Promise.allSettled(databases.map(migrateDatabase));
  await Promise.all(databases.map(database => database.destroy()));
  await testDatabase.drop();

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

describe('the migrated database', () => {
  let testServer: TestServer;

  beforeAll(async () => {
    testServer = await createTestServer();
    const owner = await signUpOwner(testServer);
    await pushChanges(
      testServer,
      owner,
      createSampleChanges(owner, getInstant(testServer.clock)),
    );
  });
  afterAll(() => testServer.close());

  test.each([
    ...[
      'readings',
      'task_completions',
      'maintenance_events',
      'deliveries',
      'lot_assignments',
    ].flatMap(tableName => [
      `update ${tableName} set clock_skew_ms = 0`,
      `delete from ${tableName}`,
      `truncate ${tableName}`,
    ]),
    'delete from appliances',
    'truncate restaurants cascade',
  ])('refuses "%s"', async statement => {
    await expect(
      sql.raw(statement).execute(testServer.database),
    ).rejects.toThrow('is append-only');
  });
});
