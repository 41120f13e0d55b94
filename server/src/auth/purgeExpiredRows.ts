import { getInstant } from '../clock';
import type { ServerDependencies } from '../dependencies';
import { purgeUnattachedMedia } from '../media/mediaStore';

const EXPIRING_TABLES = [
  'signInCodes',
  'sessions',
  'rateLimits',
  'queuedMails',
] as const;

export async function purgeExpiredRows(
  dependencies: ServerDependencies,
): Promise<void> {
  const { database, clock } = dependencies;
  for (const tableName of EXPIRING_TABLES) {
    await database
      .deleteFrom(tableName)
      .where('expiresAt', '<=', getInstant(clock))
      .execute();
  }
  await purgeUnattachedMedia(dependencies);
}
