import type { User } from '@frimas/domain/api/auth';
import { DEFAULT_LOCALE, type Locale } from '@frimas/domain/locale';
import { randomUUID } from 'node:crypto';
import { getInstant } from '../clock';
import type { Database, DatabaseTransaction } from '../database/createDatabase';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .leftJoin('members', 'members.userId', 'users.id')
    .select([
      'users.id',
      'email',
      'users.displayName',
      'locale',
      'restaurantId',
      'role',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(
      () => new ApiError('unauthenticated', `user ${userId} does not exist`),
    );
}

/** Serializes changes to one account. A transaction that needs both locks takes this one before the restaurant's. */
export async function lockUser(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<User> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  return getUser(transaction, userId);
}

export async function getLocaleByEmail(
  database: Database,
  email: string,
): Promise<Locale> {
  const user = await database
    .selectFrom('users')
    .select('locale')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.locale ?? DEFAULT_LOCALE;
}

/** `locale` applies to a new account only. */
export async function findOrCreateUser(
  { database, clock }: ServerDependencies,
  email: string,
  locale: Locale,
): Promise<User> {
  const { id } = await database
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      displayName: '',
      locale,
      createdAt: getInstant(clock),
    })
    // DO NOTHING would return no row for an existing account.
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return getUser(database, id);
}
