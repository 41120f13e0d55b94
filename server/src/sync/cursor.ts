/**
 * A cursor is `<change number>.<id of the batch that holds it>`. Batch ids are random, so
 * a cursor from beyond a restored backup stays unknown after its number is used again.
 * Clients receive it with a `.<signature>` suffix, which tells a lost cursor from a forged one.
 */
import { sql, type RawBuilder } from 'kysely';
import { computeKeyedHash } from '../auth/hashes';
import type { Database } from '../database/createDatabase';
import { AS_PREPARED } from '../database/preparedStatements';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { selectLastChangeNumber } from './changeNumbers';

const CURSOR_PATTERN = /^(\d{1,15})\.[\da-f-]{36}(\.[\w-]+)?$/;

export function signCursor(
  secret: string,
  restaurantId: string,
  cursor: string,
): string {
  return `${cursor}.${computeKeyedHash(secret, ['cursor', restaurantId, cursor])}`;
}

function removeSignature(cursor: string): string {
  return cursor.split('.', 2).join('.');
}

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
    ? sql`(${selectCursor(restaurantId, parseChangeNumber(cursor))} is not distinct from ${removeSignature(cursor)})`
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
    .modifyEnd(AS_PREPARED)
    .executeTakeFirstOrThrow();
  if (!isKnown) {
    throw createUnknownCursorError();
  }
  return latestCursor;
}

/** Tells whether the server issued one of `cursors` and no longer knows it, which only a restore can cause. */
export async function hasLostCursor(
  {
    database,
    configuration,
  }: Pick<ServerDependencies, 'database' | 'configuration'>,
  restaurantId: string,
  cursors: string[] = [],
): Promise<boolean> {
  const issuedCursors = cursors.filter(
    cursor =>
      cursor ===
      signCursor(
        configuration.jwtSecret,
        restaurantId,
        removeSignature(cursor),
      ),
  );
  for (const cursor of issuedCursors) {
    const { isKnown } = await database
      .selectNoFrom(selectIsCursorKnown(restaurantId, cursor).as('isKnown'))
      .executeTakeFirstOrThrow();
    if (!isKnown) {
      return true;
    }
  }
  return false;
}
