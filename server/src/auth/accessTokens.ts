import type { JWT } from '@fastify/jwt';
import type { FastifyRequest } from 'fastify';
import type { Clock } from '../clock';
import { ApiError } from '../http/ApiError';
import type { Session } from './sessions';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface AccessTokenClaims {
  sub: string;
  sid: string;
  restaurantId: string | null;
  iat: number;
  exp: number;
}

export function signAccessToken(
  jwt: JWT,
  clock: Clock,
  session: Session,
): string {
  const nowSeconds = Math.floor(clock.getNowMs() / 1000);
  const claims: AccessTokenClaims = {
    sub: session.userId,
    sid: session.id,
    restaurantId: session.restaurantId,
    iat: nowSeconds,
    exp: nowSeconds + ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  return jwt.sign(claims);
}

/** Returns the session that the request's bearer token names. */
export function verifyAccessToken(
  request: FastifyRequest,
  clock: Clock,
): Session {
  const { jwt } = request.server;
  try {
    const claims = jwt.verify<AccessTokenClaims>(jwt.lookupToken(request), {
      algorithms: ['HS256'],
      clockTimestamp: clock.getNowMs(),
    });
    return {
      id: claims.sid,
      userId: claims.sub,
      restaurantId: claims.restaurantId,
    };
  } catch {
    throw new ApiError(
      'unauthenticated',
      'the bearer token is missing, invalid or expired',
    );
  }
}
