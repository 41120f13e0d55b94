import { sql, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { DatabaseTransaction } from '../database/createDatabase';
import { AS_PREPARED } from '../database/preparedStatements';
import { notifyRestaurant } from './notifications';

/** PostgreSQL ends a lock holder that is idle for this long, such as one whose host lost power. */
const LOCK_IDLE_TIMEOUT = '30s';

/** Serializes a restaurant's writers, so that change numbers commit in ascending order. */
export async function lockRestaurant(
  transaction: DatabaseTransaction,
  restaurantId: string,
): Promise<void> {
  await transaction
    .selectFrom('restaurants')
    .select(
      sql`set_config('idle_in_transaction_session_timeout', ${LOCK_IDLE_TIMEOUT}, true)`.as(
        'idleTimeout',
      ),
    )
    .where('id', '=', restaurantId)
    .forNoKeyUpdate()
    .modifyEnd(AS_PREPARED)
    .execute();
}

export function selectLastChangeNumber(
  restaurantId: string,
): RawBuilder<number> {
  return sql`(
    select coalesce(max(last_change_number), 0)
    from change_batches where restaurant_id = ${restaurantId}
  )`;
}

/**
 * Reserves `count` consecutive change numbers and returns the first. The restaurant's
 * long polls end on commit. The caller holds the restaurant's lock.
 */
export async function allocateChangeNumbers(
  transaction: DatabaseTransaction,
  restaurantId: string,
  count = 1,
): Promise<number> {
  const { lastChangeNumber } = await transaction
    .insertInto('changeBatches')
    .values({
      restaurantId,
      id: randomUUID(),
      lastChangeNumber: sql`${selectLastChangeNumber(restaurantId)} + ${count}`,
    })
    .returning('lastChangeNumber')
    .modifyEnd(AS_PREPARED)
    .executeTakeFirstOrThrow();
  await notifyRestaurant(transaction, restaurantId);
  return lastChangeNumber - count + 1;
}
