import { Client } from 'pg';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../server/src/testing/testDatabase';
import {
  prepareDevelopmentDatabase,
  saveDevelopmentState,
} from './developmentDatabase';
import { LOOPBACK_ADDRESS, probePort } from './ports';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.drop());

test('a missing database is created', async () => {
  await database.drop();

  expect(await prepareDevelopmentDatabase(database.url, false)).toMatchObject({
    isSeeded: false,
  });
});

test('a seeded database keeps its clock offset', async () => {
  await prepareDevelopmentDatabase(database.url, false);
  await saveDevelopmentState(database.url, {
    isSeeded: true,
    clockOffsetMs: 900,
  });

  expect(await prepareDevelopmentDatabase(database.url, false)).toMatchObject({
    clockOffsetMs: 900,
  });
});

test('a database whose seeding was interrupted is reset', async () => {
  const first = await prepareDevelopmentDatabase(database.url, false);

  const second = await prepareDevelopmentDatabase(database.url, false);

  expect(second.databaseId).not.toBe(first.databaseId);
});

test('shouldReset refuses a database that npm run dev did not create', async () => {
  const client = new Client(database.url);
  await client.connect();
  await client.query('create table restaurants (id uuid)');
  await client.end();

  await expect(prepareDevelopmentDatabase(database.url, true)).rejects.toThrow(
    'left unchanged',
  );
});

test('a connection error names the address without its password', async () => {
  const host = `${LOOPBACK_ADDRESS}:${await probePort(LOOPBACK_ADDRESS, 0)}`;

  await expect(
    prepareDevelopmentDatabase(`postgres://cook:secret@${host}/frimas`, false),
  ).rejects.toThrow(`Cannot use PostgreSQL at postgres://cook@${host}/frimas`);
});
