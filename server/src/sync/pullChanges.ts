import type { PullQuery } from '@frimas/domain/api/sync';
import { PULL_PAGE_SIZE } from '@frimas/domain/limits';
import { ENTITY_TYPES } from '@frimas/domain/records/entities';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { sql } from 'kysely';
import { AS_PREPARED } from '../database/preparedStatements';
import type { ServerDependencies } from '../dependencies';
import { selectLastChangeNumber } from './changeNumbers';
import {
  createUnknownCursorError,
  parseChangeNumber,
  selectCursor,
  selectIsCursorKnown,
  signCursor,
} from './cursor';
import { selectChangeJson, selectRowSetJson } from './recordJson';

/**
 * Returns the JSON text of the response that covers the `PULL_PAGE_SIZE` change numbers
 * after `since`. One statement reads the records and the cursor, so they share a snapshot.
 */
export async function pullChanges(
  { database, configuration }: ServerDependencies,
  { restaurantId, role }: Actor,
  { since, writeCursor, format }: PullQuery,
): Promise<string> {
  const scope = { restaurantId, role, publicUrl: configuration.publicUrl };
  const startNumber = parseChangeNumber(since);
  const endNumber = startNumber + PULL_PAGE_SIZE;
  const lastNumber = selectLastChangeNumber(restaurantId);
  const isInPage = sql`change_number > ${startNumber} and change_number <= ${endNumber}`;
  const selectJson = format === 'rowSets' ? selectRowSetJson : selectChangeJson;
  const elements = sql.join(
    ENTITY_TYPES.map(entityType => selectJson(entityType, scope, isInPage)),
    sql` union all `,
  );

  const page = await database
    .selectNoFrom([
      sql<
        string | null
      >`(select string_agg(elements.json, ',') from (${elements}) as elements)`.as(
        'recordsJson',
      ),
      selectCursor(restaurantId, sql`least(${endNumber}, ${lastNumber})`).as(
        'cursor',
      ),
      lastNumber.as('lastNumber'),
      selectIsCursorKnown(restaurantId, since).as('isSinceKnown'),
      selectIsCursorKnown(restaurantId, writeCursor).as('isWriteCursorKnown'),
    ])
    .modifyEnd(AS_PREPARED)
    .executeTakeFirstOrThrow();
  if (!page.isSinceKnown || !page.isWriteCursorKnown) {
    throw createUnknownCursorError();
  }

  const remainingCount = Math.max(0, page.lastNumber - endNumber);
  const cursor = signCursor(configuration.jwtSecret, restaurantId, page.cursor);
  // Splicing PostgreSQL's JSON in avoids parsing and serializing a megabyte per page.
  return `{"${format}":[${page.recordsJson ?? ''}],"cursor":"${cursor}","hasMore":${remainingCount > 0},"remainingCount":${remainingCount}}`;
}
