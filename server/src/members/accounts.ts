import type { AccountUpdate, User } from '@frimas/domain/api/auth';
import { getUser, lockUser } from '../auth/users';
import { getInstant } from '../clock';
import type { Database, DatabaseTransaction } from '../database/createDatabase';
import type { ServerDependencies } from '../dependencies';
import { lockRestaurant } from '../sync/changeNumbers';
import { deactivateMember, renameMember } from './members';

/** Returns the user as read under both locks, since an owner may remove the member in between. */
async function lockUserAndRestaurant(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<User> {
  const { restaurantId } = await lockUser(transaction, userId);
  if (restaurantId !== null) {
    await lockRestaurant(transaction, restaurantId);
  }
  return getUser(transaction, userId);
}

export function updateAccount(
  { database, clock }: ServerDependencies,
  userId: string,
  update: AccountUpdate,
): Promise<User> {
  return database.transaction().execute(async transaction => {
    const user = await lockUserAndRestaurant(transaction, userId);
    const { displayName = user.displayName, locale = user.locale } = update;
    await transaction
      .updateTable('users')
      .set({ displayName, locale })
      .where('id', '=', userId)
      .execute();
    if (user.restaurantId !== null) {
      await renameMember(
        transaction,
        { restaurantId: user.restaurantId, id: userId },
        displayName,
        getInstant(clock),
      );
    }
    return { ...user, displayName, locale };
  });
}

/** Deletes the e-mail address and, by cascade, the sessions. The user's records stay with the restaurant. */
export function deleteAccount(
  database: Database,
  userId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { restaurantId, email } = await lockUserAndRestaurant(
      transaction,
      userId,
    );
    if (restaurantId !== null) {
      await deactivateMember(transaction, { restaurantId, id: userId });
    }
    await transaction
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
