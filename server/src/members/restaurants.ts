import {
  INVITE_CODE_LENGTH,
  type CreateRestaurantRequest,
  type JoinRestaurantRequest,
} from '@frimas/domain/api/restaurants';
import type { Member } from '@frimas/domain/records/member';
import { restaurantSchema } from '@frimas/domain/records/restaurant';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { randomUUID } from 'node:crypto';
import { moveSession, type Session } from '../auth/sessions';
import { lockUser } from '../auth/users';
import { getInstant } from '../clock';
import type { DatabaseTransaction } from '../database/createDatabase';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { getMenuUrl } from '../menu/menuUrl';
import { allocateChangeNumbers } from '../sync/changeNumbers';
import { notifyRestaurant } from '../sync/notifications';
import { writeChanges } from '../sync/writeChanges';
import { generateRandomCode } from './inviteCodes';
import { isLastOwner, renameMember } from './members';

const MENU_SLUG_LENGTH = 12;

type NewMembership = Pick<Member, 'restaurantId' | 'displayName' | 'role'> & {
  receivedAt: string;
};

async function lockUserWithoutRestaurant(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  const { restaurantId } = await lockUser(transaction, userId);
  if (restaurantId !== null) {
    throw new ApiError(
      'already_member',
      `the caller already belongs to restaurant ${restaurantId}`,
    );
  }
}

/** A former member gets the same row back. Returns `session`, scoped to the restaurant. */
async function addMembership(
  transaction: DatabaseTransaction,
  session: Session,
  { displayName, ...membership }: NewMembership,
): Promise<Session> {
  const { userId } = session;
  const { restaurantId, receivedAt } = membership;
  const row = {
    ...membership,
    id: userId,
    userId,
    submittedBy: userId,
    active: true,
    isNameOnly: false,
    changeNumber: await allocateChangeNumbers(transaction, restaurantId),
  };
  await transaction
    .insertInto('members')
    .values({ ...row, displayName, previousNames: '[]' })
    .onConflict(conflict =>
      conflict.columns(['restaurantId', 'id']).doUpdateSet(row),
    )
    .execute();
  // A former member may return under another name.
  await renameMember(
    transaction,
    { restaurantId, id: userId },
    displayName,
    receivedAt,
  );
  await transaction
    .updateTable('users')
    .set({ displayName })
    .where('id', '=', userId)
    .execute();
  return moveSession(transaction, session, restaurantId);
}

export function createRestaurant(
  { database, clock, configuration }: ServerDependencies,
  session: Session,
  { displayName, ...settings }: CreateRestaurantRequest,
): Promise<Session> {
  const restaurantId = randomUUID();
  const receivedAt = getInstant(clock);
  const menuSlug = generateRandomCode(MENU_SLUG_LENGTH).toLowerCase();
  const record = {
    ...restaurantSchema.parse({
      ...settings,
      id: restaurantId,
      createdAt: receivedAt,
      updatedAt: receivedAt,
    }),
    restaurantId,
    receivedAt,
    submittedBy: session.userId,
    menuSlug,
    menuUrl: getMenuUrl(configuration.publicUrl, menuSlug),
    inviteCode: generateRandomCode(INVITE_CODE_LENGTH),
  };

  return database.transaction().execute(async transaction => {
    await lockUserWithoutRestaurant(transaction, session.userId);
    await writeChanges(transaction, restaurantId, [
      { entityType: 'restaurant', record },
    ]);
    return addMembership(transaction, session, {
      restaurantId,
      displayName,
      role: 'owner',
      receivedAt,
    });
  });
}

export function joinRestaurant(
  { database, clock }: ServerDependencies,
  session: Session,
  { inviteCode, displayName }: JoinRestaurantRequest,
): Promise<Session> {
  return database.transaction().execute(async transaction => {
    await lockUserWithoutRestaurant(transaction, session.userId);
    // Takes the restaurant's lock; PostgreSQL compares the code again if it had to wait.
    const restaurant = await transaction
      .selectFrom('restaurants')
      .select('id')
      .where('inviteCode', '=', inviteCode)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(
        () =>
          new ApiError(
            'invite_code_invalid',
            'inviteCode matches no restaurant',
          ),
      );
    return addMembership(transaction, session, {
      restaurantId: restaurant.id,
      displayName,
      role: 'staff',
      receivedAt: getInstant(clock),
    });
  });
}

/** Deletes the restaurant and, by cascade, all of its records. Its members keep their accounts. */
export async function deleteRestaurant(
  transaction: DatabaseTransaction,
  { restaurantId, userId }: Actor,
): Promise<void> {
  if (!(await isLastOwner(transaction, { restaurantId, id: userId }))) {
    throw new ApiError(
      'forbidden',
      `restaurant ${restaurantId} has other owners; only the last owner can delete it`,
    );
  }
  await transaction
    .deleteFrom('restaurants')
    .where('id', '=', restaurantId)
    .execute();
  await notifyRestaurant(transaction, restaurantId);
}
