import type { User } from '@frimas/domain/api/auth';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { getInstant } from '../clock';
import type { Database, DatabaseTransaction } from '../database/createDatabase';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { computeKeyedHash, hashToken } from './hashes';

/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const REFRESH_TOKEN_BYTES = 32;

/** One sign-in on one device. */
export interface Session {
  id: string;
  userId: string;
  restaurantId: string | null;
}

interface SessionGrant {
  session: Session;
  refreshToken: string;
}

export async function createSession(
  { database, clock }: ServerDependencies,
  user: User,
): Promise<SessionGrant> {
  const session = {
    id: randomUUID(),
    userId: user.id,
    restaurantId: user.restaurantId,
  };
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      ...session,
      tokenHash: hashToken(refreshToken),
      expiresAt: getInstant(clock, SESSION_LIFETIME_MS),
    })
    .execute();
  return { session, refreshToken };
}

/**
 * Exchanges `refreshToken` for its successor. It stays valid until that successor is used,
 * and always yields the same one, so a lost, late or repeated request signs nobody out.
 */
export async function refreshSession(
  { database, clock, configuration }: ServerDependencies,
  refreshToken: string,
): Promise<SessionGrant> {
  const tokenHash = hashToken(refreshToken);
  const successor = computeKeyedHash(configuration.jwtSecret, [
    'refresh token',
    refreshToken,
  ]);
  const session = await database
    .updateTable('sessions')
    .set({
      tokenHash: hashToken(successor),
      previousTokenHash: tokenHash,
      expiresAt: getInstant(clock, SESSION_LIFETIME_MS),
      // The user may have joined a first restaurant on another device.
      restaurantId: sql`coalesce(restaurant_id, (select restaurant_id from members where user_id = sessions.user_id))`,
    })
    .where(({ or }) => or({ tokenHash, previousTokenHash: tokenHash }))
    .where('expiresAt', '>', getInstant(clock))
    .returning(['id', 'userId', 'restaurantId'])
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'session_expired',
          'refreshToken is unknown, replaced or expired',
        ),
    );
  return { session, refreshToken: successor };
}

export async function deleteSession(
  database: Database,
  refreshToken: string,
): Promise<void> {
  const tokenHash = hashToken(refreshToken);
  await database
    .deleteFrom('sessions')
    .where(({ or }) => or({ tokenHash, previousTokenHash: tokenHash }))
    .execute();
}

/**
 * Scopes `session` to `restaurantId`, and ends the user's sessions in other restaurants:
 * their devices may hold queued records that must not reach this one.
 */
export async function moveSession(
  transaction: DatabaseTransaction,
  session: Session,
  restaurantId: string,
): Promise<Session> {
  await transaction
    .updateTable('sessions')
    .set({ restaurantId })
    .where('id', '=', session.id)
    .execute();
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', session.userId)
    .where('restaurantId', '!=', restaurantId)
    .execute();
  return { ...session, restaurantId };
}
