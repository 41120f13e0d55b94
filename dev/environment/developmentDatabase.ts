import {
  Client,
  DatabaseError,
  escapeIdentifier,
  type QueryResultRow,
} from 'pg';
import { createConnectionOptions } from '../../server/src/database/createDatabase';
import { SetupError } from './SetupError';

const UNDEFINED_DATABASE_CODE = '3D000';

/** The one row of `development_state`, a table that only `npm run dev` creates. */
interface DevelopmentState {
  databaseId: string;
  clockOffsetMs: number;
  isSeeded: boolean;
}

async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client(createConnectionOptions(databaseUrl));
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    if (
      !(error instanceof DatabaseError) ||
      error.code !== UNDEFINED_DATABASE_CODE
    ) {
      throw error;
    }
    const maintenanceUrl = new URL(databaseUrl);
    maintenanceUrl.pathname = 'postgres';
    await runQuery(
      maintenanceUrl.href,
      `create database ${escapeIdentifier(getDatabaseName(databaseUrl))}`,
    );
  }
}

function createConnectionError(
  databaseUrl: string,
  cause: NodeJS.ErrnoException,
): SetupError {
  const { protocol, username, host, pathname } = new URL(databaseUrl);
  return new SetupError(
    [
      `Cannot use PostgreSQL at ${protocol}//${username}@${host}${pathname}: ${cause.message || cause.code}`,
      'Start PostgreSQL, or set DATABASE_URL with a user that can create databases:',
      '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/frimas_dev npm run dev',
    ].join('\n'),
  );
}

export async function saveDevelopmentState(
  databaseUrl: string,
  update: Partial<DevelopmentState>,
): Promise<void> {
  await runQuery(
    databaseUrl,
    'update development_state set state = state || $1',
    [update],
  );
}

/** Creates the database if needed. It is emptied when `shouldReset` is set or when an earlier run did not finish seeding it. */
export async function prepareDevelopmentDatabase(
  databaseUrl: string,
  shouldReset: boolean,
): Promise<DevelopmentState> {
  await createDatabaseIfMissing(databaseUrl).catch(error => {
    throw createConnectionError(databaseUrl, error);
  });

  const tables = await runQuery<{ tablename: string }>(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  if (tables.some(({ tablename }) => tablename === 'development_state')) {
    const [row] = await runQuery<{ state: DevelopmentState }>(
      databaseUrl,
      'select state from development_state',
    );
    if (row?.state.isSeeded && !shouldReset) {
      return row.state;
    }
    await runQuery(
      databaseUrl,
      'drop schema public cascade; create schema public',
    );
  } else if (tables.length > 0) {
    throw new SetupError(
      `The database ${getDatabaseName(databaseUrl)} has tables that npm run dev did not create, so it is left unchanged.\nSet DATABASE_URL to a new or empty database.`,
    );
  }

  const state = {
    databaseId: crypto.randomUUID(),
    clockOffsetMs: 0,
    isSeeded: false,
  };
  await runQuery(
    databaseUrl,
    'create table development_state as select $1::jsonb as state',
    [state],
  );
  return state;
}
