import { isDishPublic } from '@frimas/domain/records/dish';
import { listRecords } from './records';
import type { Database } from './schema';

/** A dish with no known server version may still have reached the server, if its push response was lost. */
function mayBePublic(serverRecord: string | null): boolean {
  return serverRecord === null || isDishPublic(JSON.parse(serverRecord));
}

/** Lists the dishes that have an unsynced edit while the public page may show their previous version. */
export async function listQueuedPublicDishIds(
  database: Database,
): Promise<string[]> {
  const [publication] = await listRecords(database, 'menuPublication');
  const isUnpublished =
    !publication ||
    (!publication.menuPublished && publication.syncState === 'synced');
  if (isUnpublished) {
    return [];
  }
  const entries = await database
    .selectFrom('outbox')
    .select(['recordId', 'serverRecord'])
    .where('entityType', '=', 'dish')
    .execute();
  return entries
    .filter(({ serverRecord }) => mayBePublic(serverRecord))
    .map(({ recordId }) => recordId);
}
