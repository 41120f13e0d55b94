import { getInstant } from '../clock';
import type { ServerDependencies } from '../dependencies';

const EXPIRING_TABLES = [
  'signInCodes',
  'sessions',
  'rateLimits',
  'queuedMails',
] as const;

export async function purgeExpiredRows({
  database,
  clock,
}: ServerDependencies): Promise<void> {
  for (const tableName of EXPIRING_TABLES) {
    await database
      .deleteFrom(tableName)
      .where('expiresAt', '<=', getInstant(clock))
      .execute();
  }
}
