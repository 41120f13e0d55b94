import { DAY_MS } from '@frimas/domain/time/calendar';
import { sql } from 'kysely';
import { getInstant } from '../clock';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';

/** A photo that was uploaded for a read, and never saved with a record, is deleted after this long. */
export const UNATTACHED_MEDIA_RETENTION_MS = 30 * DAY_MS;

interface MediaKey {
  restaurantId: string;
  id: string;
}

/** The first content stored under an id stays. A repeated upload only postpones the purge. */
export async function storeMedia(
  { database, clock }: ServerDependencies,
  key: MediaKey,
  content: Buffer,
): Promise<void> {
  const expiresAt = getInstant(clock, UNATTACHED_MEDIA_RETENTION_MS);
  await database
    .insertInto('media')
    .values({ ...key, content, receivedAt: getInstant(clock), expiresAt })
    .onConflict(conflict =>
      conflict.columns(['restaurantId', 'id']).doUpdateSet({ expiresAt }),
    )
    .execute();
}

/** Throws `not_found` for an unknown id, which includes another restaurant's. */
export async function loadMedia(
  { database }: ServerDependencies,
  { restaurantId, id }: MediaKey,
): Promise<Buffer> {
  const row = await database
    .selectFrom('media')
    .select('content')
    .where('restaurantId', '=', restaurantId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) {
    throw new ApiError('not_found', `no photo has the id ${id}`);
  }
  return row.content;
}

/** Deletes the expired photos that no record names, and makes the other expired ones permanent. */
export async function purgeUnattachedMedia({
  database,
  clock,
}: ServerDependencies): Promise<void> {
  const now = getInstant(clock);
  const isAttached = sql<boolean>`exists (
    select from readings where restaurant_id = media.restaurant_id and media_id = media.id
    union all
    select from deliveries where restaurant_id = media.restaurant_id and media_id = media.id)`;
  await database
    .updateTable('media')
    .set({ expiresAt: null })
    .where('expiresAt', '<=', now)
    .where(isAttached)
    .execute();
  await database
    .deleteFrom('media')
    .where('expiresAt', '<=', now)
    .where(({ not }) => not(isAttached))
    .execute();
}
