import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

const MARKER = '/* prepared */';

/**
 * `query.modifyEnd(AS_PREPARED)` makes each connection keep the query's plan. Use it only for a frequent
 * query with a fixed number of texts and no `select *`, whose columns a migration could change.
 */
export const AS_PREPARED = sql.raw(MARKER);

const namesByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!text.endsWith(MARKER)) {
    return undefined;
  }
  if (!namesByText.has(text)) {
    namesByText.set(text, `statement_${namesByText.size}`);
  }
  return namesByText.get(text);
}

/** `pg` prepares only a statement that has a name, which Kysely cannot pass. */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // The cast omits the overload of `query` for cursors, which the dialect is not configured to use.
      return {
        query: (text: string, values: unknown[]): unknown =>
          client.query({ name: getStatementName(text), text, values }),
        release: client.release,
      } as PostgresPoolClient;
    },
  };
}
