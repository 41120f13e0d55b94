import { sql } from 'kysely';
import { getInstant } from '../clock';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { computeKeyedHash } from './hashes';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function hashKey(secret: string, limit: RateLimit, subject: string): string {
  return computeKeyedHash(secret, ['rate limit', limit.name, subject]);
}

/**
 * Counts one request by `subject` in a fixed window that all instances share, and throws
 * `rate_limited` past `limit.maxCount`.
 */
export async function enforceRateLimit(
  { database, clock, configuration }: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const isExpired = sql`rate_limits.expires_at <= ${getInstant(clock)}`;
  const { requestCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({
      keyHash: hashKey(configuration.jwtSecret, limit, subject),
      requestCount: 1,
      expiresAt: getInstant(clock, limit.windowMs),
    })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (requestCount > limit.maxCount) {
    const retryAfterSeconds = Math.ceil(
      (Date.parse(expiresAt) - clock.getNowMs()) / 1000,
    );
    throw new ApiError(
      'rate_limited',
      `over the limit of ${limit.maxCount} ${limit.name}; retry in ${retryAfterSeconds} s`,
      { 'retry-after': String(retryAfterSeconds) },
    );
  }
}

/** Decrements the request count of `subject`, after a server-side failure. */
export async function refundRateLimit(
  { database, configuration }: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ requestCount: sql`greatest(request_count - 1, 0)` })
    .where('keyHash', '=', hashKey(configuration.jwtSecret, limit, subject))
    .execute();
}
