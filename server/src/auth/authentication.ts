import jwt from '@fastify/jwt';
import type { Role } from '@frimas/domain/records/member';
import type { Actor } from '@frimas/domain/sync/pushContext';
import type { Database } from '../database/createDatabase';
import { AS_PREPARED } from '../database/preparedStatements';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { assertOwner, createRevokedError } from '../members/membership';
import { verifyAccessToken } from './accessTokens';
import type { Session } from './sessions';

export type AccessLevel = 'public' | 'account' | 'member' | 'owner';

/** A route that declares no access level gets the strictest. */
export const DEFAULT_ACCESS_LEVEL: AccessLevel = 'owner';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    /** Set on every route that is not `public`. */
    session: Session;
    /** Set on `member` and `owner` routes. */
    actor: Actor;
  }
}

/** Returns the user's role in the session's restaurant, or `null`. Throws if the session has ended. */
async function getSessionRole(
  database: Database,
  session: Session,
): Promise<Role | null> {
  const { role } = await database
    .selectFrom('sessions')
    .leftJoin('members', join =>
      join
        .onRef('members.userId', '=', 'sessions.userId')
        .on('members.restaurantId', '=', session.restaurantId),
    )
    .select('role')
    .where('sessions.id', '=', session.id)
    .modifyEnd(AS_PREPARED)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('unauthenticated', "the bearer token's session has ended"),
    );
  return role;
}

function createActor(
  { userId, restaurantId }: Session,
  role: Role | null,
): Actor {
  if (restaurantId === null) {
    throw new ApiError(
      'restaurant_required',
      'the bearer token names no restaurant; create or join one',
    );
  }
  if (role === null) {
    throw createRevokedError(restaurantId);
  }
  return { userId, restaurantId, role };
}

/** Enforces each route's `config.access` before its body is read. */
export async function registerAuthentication(
  server: ApiServer,
  { database, clock, configuration }: ServerDependencies,
): Promise<void> {
  await server.register(jwt, { secret: configuration.jwtSecret });
  server.decorateRequest('session');
  server.decorateRequest('actor');

  server.addHook('onRequest', async (request, reply) => {
    const { access = DEFAULT_ACCESS_LEVEL } = request.routeOptions.config;
    if (access === 'public') {
      return;
    }
    reply.header('cache-control', 'no-store');
    request.session = verifyAccessToken(request, clock);
    const role = await getSessionRole(database, request.session);
    if (access === 'account') {
      return;
    }
    request.actor = createActor(request.session, role);
    if (access === 'owner') {
      assertOwner(request.actor);
    }
  });
}
