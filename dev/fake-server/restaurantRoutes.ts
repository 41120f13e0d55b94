import type { User } from '@frimas/domain/api/auth';
import {
  createRestaurantRequestSchema,
  INVITE_CODE_LENGTH,
  joinRestaurantRequestSchema,
  type MembershipResponse,
} from '@frimas/domain/api/restaurants';
import {
  restaurantSchema,
  type Restaurant,
} from '@frimas/domain/records/restaurant';
import { v4 as createUuid } from 'uuid';
import { authenticateUser, createAccessToken } from './authRoutes';
import {
  appendChanges,
  FakeHttpError,
  getServerTime,
  updateMembership,
  type FakeRequest,
  type Routes,
  type ServerState,
} from './serverState';

export function createRestaurantRoutes(state: ServerState): Routes {
  function addMember(
    request: FakeRequest,
    restaurant: Restaurant,
    profile: Pick<User, 'displayName' | 'role'>,
  ): MembershipResponse {
    const { user, claims } = authenticateUser(state, request);
    if (user.restaurantId !== null) {
      throw new FakeHttpError('already_member');
    }
    updateMembership(state, user, { ...profile, restaurantId: restaurant.id });
    return {
      accessToken: createAccessToken(state, claims.sessionId, user),
      user,
      restaurant,
    };
  }

  return {
    'POST /restaurants': request => {
      const { displayName, ...settings } = createRestaurantRequestSchema.parse(
        request.body,
      );
      const id = createUuid();
      const now = getServerTime(state);
      const menuSlug = id.slice(-12);
      const restaurant: Restaurant = {
        ...restaurantSchema.parse({
          ...settings,
          id,
          createdAt: now,
          updatedAt: now,
        }),
        menuSlug,
        menuUrl: `https://frimas.example/m/${menuSlug}`,
        inviteCode: id.slice(0, INVITE_CODE_LENGTH).toUpperCase(),
        restaurantId: id,
        receivedAt: now,
        submittedBy: authenticateUser(state, request).user.id,
      };
      const response = addMember(request, restaurant, {
        displayName,
        role: 'owner',
      });
      appendChanges(state, [{ entityType: 'restaurant', record: restaurant }]);
      return response;
    },
    'POST /restaurants/join': request => {
      const { inviteCode, displayName } = joinRestaurantRequestSchema.parse(
        request.body,
      );
      for (const { change } of state.changeLog) {
        if (
          change.entityType === 'restaurant' &&
          change.record.inviteCode === inviteCode
        ) {
          return addMember(
            request,
            { ...change.record, inviteCode: undefined },
            { displayName, role: 'staff' },
          );
        }
      }
      throw new FakeHttpError('invite_code_invalid');
    },
  };
}
