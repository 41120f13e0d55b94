import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/frimas_dev';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the cluster at `DATABASE_URL`. */
export async function runAdminStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty, unmigrated database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `frimas_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`create database ${name}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}
