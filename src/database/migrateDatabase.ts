import { sql } from 'kysely';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import { RECALL_INDEX } from './migrations/002-recall-index';
import { POSTDATED_INDEXES } from './migrations/003-postdated-indexes';
import type { Database } from './schema';

/** The statements of each schema version. A migration that adds an entity type or a pulled column must also reset the cursor. */
const MIGRATIONS = [INITIAL_SCHEMA, RECALL_INDEX, POSTDATED_INDEXES];

/** Applies each missing migration in one transaction with its `user_version`. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{
    user_version: number;
  }>`PRAGMA user_version`.execute(database);
  const appliedCount = rows[0]?.user_version ?? 0;

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= appliedCount) {
      await database.transaction().execute(async transaction => {
        for (const statement of statements) {
          await sql.raw(statement).execute(transaction);
        }
        await sql`PRAGMA user_version = ${sql.lit(index + 1)}`.execute(
          transaction,
        );
      });
    }
  }
}
