/**
 * A cursor is `<change number>.<id of the batch that holds it>`. Batch ids are random, so
 * a cursor from beyond a restored backup stays unknown after its number is used again.
 */
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/createDatabase';
import { ApiError } from '../http/ApiError';
import { selectLastChangeNumber } from './changeNumbers';

const CURSOR_PATTERN = /^(\d{1,15})\.[\da-f-]{36}$/;

export function createUnknownCursorError(): ApiError {
  return new ApiError(
    'cursor_unknown',
    "the cursor is not in this restaurant's history; push every local record, then pull without since",
  );
}

/** Returns the change number of `cursor`, or 0 when there is no cursor. */
export function parseChangeNumber(cursor: string | undefined): number {
  if (!cursor) {
    return 0;
  }
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) {
    throw createUnknownCursorError();
  }
  return Number(match[1]);
}

export function selectCursor(
  restaurantId: string,
  changeNumber: number | RawBuilder<unknown>,
): RawBuilder<string> {
  return sql`(
    select ${changeNumber}::bigint || '.' || id from change_batches
    where restaurant_id = ${restaurantId} and last_change_number >= ${changeNumber}
    order by last_change_number limit 1
  )`;
}

/** An absent cursor counts as known. */
export function selectIsCursorKnown(
  restaurantId: string,
  cursor: string | undefined,
): RawBuilder<boolean> {
  return cursor
    ? sql`(${selectCursor(restaurantId, parseChangeNumber(cursor))} is not distinct from ${cursor})`
    : sql`true`;
}

/** Returns the cursor of the restaurant's last change. Throws `cursor_unknown` unless `clientCursor` is in its history. */
export async function getLatestCursor(
  database: Database,
  restaurantId: string,
  clientCursor: string | undefined,
): Promise<string> {
  const { latestCursor, isKnown } = await database
    .selectNoFrom([
      selectCursor(restaurantId, selectLastChangeNumber(restaurantId)).as(
        'latestCursor',
      ),
      selectIsCursorKnown(restaurantId, clientCursor).as('isKnown'),
    ])
    .executeTakeFirstOrThrow();
  if (!isKnown) {
    throw createUnknownCursorError();
  }
  return latestCursor;
}
