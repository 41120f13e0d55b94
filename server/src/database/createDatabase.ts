import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction,
} from 'kysely';
import { Pool, TypeOverrides, types, type ClientConfig } from 'pg';
import { parseInstant } from './parseInstant';
import { enablePreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 8000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const MAX_CONNECTION_COUNT = 10;

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

/** Reads columns in the form that records use: ISO instants, `YYYY-MM-DD` dates and numbers. */
function createTypeParsers(): TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = types.builtins;
  const parsers = new TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, parseInstant);
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  return parsers;
}

export function createConnectionOptions(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

/**
 * A lost connection fails its own query and leaves the pool. It also emits `error`,
 * which would end the process if it had no listener.
 */
function ignoreConnectionError(): void {}

export function createDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    ...createConnectionOptions(databaseUrl),
    max: MAX_CONNECTION_COUNT,
    types: createTypeParsers(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
