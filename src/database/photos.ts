import type { Change } from '@frimas/domain/records/entities';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, PhotoErrorCode, PhotoTable, Tables } from './schema';

export type StoredPhoto = Selectable<PhotoTable>;

/** A photo enters the queue when its record leaves the outbox, so that it never competes with that record. */
export function selectQueuedPhotos(
  database: Database,
): SelectQueryBuilder<Tables, 'photo', object> {
  return database
    .selectFrom('photo')
    .where('status', 'in', ['pending', 'failed'])
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT 1 FROM outbox WHERE outbox.entityType = photo.entityType AND outbox.recordId = photo.recordId)`,
    );
}

export async function insertPhoto(
  database: Database,
  photo: Pick<StoredPhoto, 'id' | 'status' | 'storedAt'>,
): Promise<void> {
  await database
    .insertInto('photo')
    .values(photo)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Makes the draft that `change` names in `mediaId`, if any, pending. */
export async function attachPhoto(
  transaction: Database,
  { entityType, record }: Change,
): Promise<void> {
  if ('mediaId' in record && record.mediaId !== null) {
    await transaction
      .updateTable('photo')
      .set({ status: 'pending', entityType, recordId: record.id })
      .where('id', '=', record.mediaId)
      .where('status', '=', 'draft')
      .execute();
  }
}

/** Makes the photo of a deleted record a draft again, so that the next start deletes its file. */
export async function detachPhoto(
  transaction: Database,
  recordId: string,
): Promise<void> {
  await transaction
    .updateTable('photo')
    .set({ status: 'draft' })
    .where('status', '=', 'pending')
    .where('recordId', '=', recordId)
    .execute();
}

export async function listDraftPhotoIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('photo')
    .select('id')
    .where('status', '=', 'draft')
    .execute();
  return rows.map(row => row.id);
}

/** Returns the uploaded photos other than the `retainedCount` most recently stored. */
export async function listOldUploadedPhotoIds(
  database: Database,
  retainedCount: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('photo')
    .select('id')
    .where('status', '=', 'uploaded')
    .orderBy('storedAt', 'desc')
    .execute();
  return rows.slice(retainedCount).map(row => row.id);
}

/** The least attempted photo is first, so that one that always fails does not block the others. */
export async function findNextUploadId(
  database: Database,
): Promise<string | undefined> {
  const row = await selectQueuedPhotos(database)
    .select('id')
    .where('status', '=', 'pending')
    .orderBy('attemptCount')
    .orderBy('storedAt')
    .limit(1)
    .executeTakeFirst();
  return row?.id;
}

/** Returns at most `limit` photos: the failed ones first, then the newest. */
export function listQueuedPhotos(
  database: Database,
  limit: number,
): Promise<StoredPhoto[]> {
  return selectQueuedPhotos(database)
    .selectAll()
    .orderBy(sql`status = 'failed'`, 'desc')
    .orderBy('storedAt', 'desc')
    .limit(limit)
    .execute();
}

export async function recordUploadAttempt(
  database: Database,
  id: string,
): Promise<void> {
  await database
    .updateTable('photo')
    .set({ attemptCount: sql`attemptCount + 1` })
    .where('id', '=', id)
    .execute();
}

/** Makes the photo `uploaded`, or `failed` when there is an `errorCode`. */
export async function recordUploadResult(
  database: Database,
  id: string,
  errorCode: PhotoErrorCode | null,
): Promise<void> {
  await database
    .updateTable('photo')
    .set({ status: errorCode === null ? 'uploaded' : 'failed', errorCode })
    .where('id', '=', id)
    .execute();
}

export async function requeueFailedPhoto(
  database: Database,
  id: string,
): Promise<void> {
  await database
    .updateTable('photo')
    .set({ status: 'pending', errorCode: null })
    .where('id', '=', id)
    .where('status', '=', 'failed')
    .execute();
}

/** Queues every uploaded or downloaded photo again, for a server that may have lost them. */
export async function requeueUploadedPhotos(
  transaction: Database,
): Promise<void> {
  await transaction
    .updateTable('photo')
    .set({ status: 'pending' })
    .where('status', '=', 'uploaded')
    .execute();
}

/** Deletes the row only if it has `status`, and returns whether it did. */
export async function deletePhotoRow(
  database: Database,
  id: string,
  status: StoredPhoto['status'],
): Promise<boolean> {
  const row = await database
    .deleteFrom('photo')
    .where('id', '=', id)
    .where('status', '=', status)
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}
