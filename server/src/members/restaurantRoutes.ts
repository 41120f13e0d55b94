import { inviteCodeResponseSchema } from '@frimas/domain/api/members';
import {
  createRestaurantRequestSchema,
  joinRestaurantRequestSchema,
  type MembershipResponse,
} from '@frimas/domain/api/restaurants';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import { signAccessToken } from '../auth/accessTokens';
import { getClientKey } from '../auth/clientKey';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimits';
import type { Session } from '../auth/sessions';
import { getUser } from '../auth/users';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { NO_CONTENT_RESPONSE, type ApiServer } from '../http/ApiServer';
import { readChanges } from '../sync/readChanges';
import { rotateInviteCode } from './inviteCodes';
import { runAsOwner } from './membership';
import {
  createRestaurant,
  deleteRestaurant,
  joinRestaurant,
} from './restaurants';

const ACCOUNT_JOIN_LIMIT: RateLimit = {
  name: 'invite codes per account per hour',
  maxCount: 10,
  windowMs: HOUR_MS,
};
const CLIENT_JOIN_LIMIT: RateLimit = {
  name: 'invite codes per client per hour',
  maxCount: 300,
  windowMs: HOUR_MS,
};

export function registerRestaurantRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  const { database, clock, configuration } = dependencies;

  async function createMembershipResponse(
    session: Session,
  ): Promise<MembershipResponse> {
    const user = await getUser(database, session.userId);
    const { restaurantId, role } = user;
    const [change] =
      restaurantId && role
        ? await readChanges(
            database,
            { restaurantId, role, publicUrl: configuration.publicUrl },
            [{ entityType: 'restaurant', id: restaurantId }],
          )
        : [];
    if (!change) {
      throw new ApiError(
        'membership_revoked',
        'the membership ended during the request',
      );
    }
    return {
      accessToken: signAccessToken(server.jwt, clock, session),
      user,
      restaurant: change.record,
    };
  }

  server.post(
    '/restaurants',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Create a restaurant as its owner',
        body: createRestaurantRequestSchema,
      },
    },
    async ({ session, body }) =>
      createMembershipResponse(
        await createRestaurant(dependencies, session, body),
      ),
  );

  server.post(
    '/restaurants/join',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Join a restaurant as staff',
        body: joinRestaurantRequestSchema,
      },
    },
    async ({ session, body, ip }) => {
      await enforceRateLimit(dependencies, ACCOUNT_JOIN_LIMIT, session.userId);
      await enforceRateLimit(dependencies, CLIENT_JOIN_LIMIT, getClientKey(ip));
      return createMembershipResponse(
        await joinRestaurant(dependencies, session, body),
      );
    },
  );

  server.post(
    '/restaurants/invite-code',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Replace the invite code',
        response: { 200: inviteCodeResponseSchema },
      },
    },
    async ({ actor }) => ({
      inviteCode: await runAsOwner(database, actor, transaction =>
        rotateInviteCode(transaction, actor.restaurantId),
      ),
    }),
  );

  server.delete(
    '/restaurant',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Delete the restaurant with all of its records',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ actor }, reply) => {
      await runAsOwner(database, actor, deleteRestaurant);
      return reply.code(204).send();
    },
  );
}
