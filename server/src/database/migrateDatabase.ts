import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './createDatabase';
import * as accounts from './migrations/001-accounts';
import * as restaurants from './migrations/002-restaurants';
import * as logbook from './migrations/003-logbook';
import * as menu from './migrations/004-menu';
import * as reminders from './migrations/005-reminders';
import * as media from './migrations/006-media';

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-restaurants': restaurants,
  '003-logbook': logbook,
  '004-menu': menu,
  '005-reminders': reminders,
  '006-media': media,
};

/** Applies the pending migrations in one transaction. An advisory lock serializes concurrent callers. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
