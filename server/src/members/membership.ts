import type { Actor } from '@frimas/domain/sync/pushContext';
import type { Database, DatabaseTransaction } from '../database/createDatabase';
import { AS_PREPARED } from '../database/preparedStatements';
import { ApiError } from '../http/ApiError';
import { lockRestaurant } from '../sync/changeNumbers';

type MemberOperation<Result> = (
  transaction: DatabaseTransaction,
  actor: Actor,
) => Promise<Result>;

export function createRevokedError(restaurantId: string): ApiError {
  return new ApiError(
    'membership_revoked',
    `the caller is no longer a member of restaurant ${restaurantId}`,
  );
}

export function assertOwner({ role }: Actor): void {
  if (role !== 'owner') {
    throw new ApiError(
      'forbidden',
      `the route requires the owner role; the caller's role is ${role}`,
    );
  }
}

/** Reads the caller's current role. Throws `membership_revoked` if the caller has none. */
export async function getActor(
  database: Database,
  { userId, restaurantId }: Actor,
): Promise<Actor> {
  const { role } = await database
    .selectFrom('members')
    .select('role')
    .where('restaurantId', '=', restaurantId)
    .where('userId', '=', userId)
    .modifyEnd(AS_PREPARED)
    .executeTakeFirstOrThrow(() => createRevokedError(restaurantId));
  return { userId, restaurantId, role };
}

/**
 * Runs `operation` in a transaction that holds the restaurant's lock. The role is read
 * again under the lock, since the previous holder may have changed or removed it.
 */
export function runAsMember<Result>(
  database: Database,
  caller: Actor,
  operation: MemberOperation<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await lockRestaurant(transaction, caller.restaurantId);
    return operation(transaction, await getActor(transaction, caller));
  });
}

export function runAsOwner<Result>(
  database: Database,
  caller: Actor,
  operation: MemberOperation<Result>,
): Promise<Result> {
  return runAsMember(database, caller, (transaction, actor) => {
    assertOwner(actor);
    return operation(transaction, actor);
  });
}
