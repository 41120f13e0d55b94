import {
  sessionResponseSchema,
  type SessionResponse,
} from '@frimas/domain/api/auth';
import type {
  CreateRestaurantRequest,
  JoinRestaurantRequest,
} from '@frimas/domain/api/restaurants';
import type { ApiClient } from './apiClient';

/** The response's `restaurant` is ignored: the first pull delivers it. */
export type Membership = Omit<SessionResponse, 'refreshToken'>;
const membershipSchema = sessionResponseSchema.omit({ refreshToken: true });

export function postRestaurant(
  client: ApiClient,
  data: CreateRestaurantRequest,
): Promise<Membership> {
  return client.sendRequest({
    method: 'POST',
    url: '/restaurants',
    data,
    responseSchema: membershipSchema,
  });
}

export function postJoinRequest(
  client: ApiClient,
  data: JoinRestaurantRequest,
): Promise<Membership> {
  return client.sendRequest({
    method: 'POST',
    url: '/restaurants/join',
    data,
    responseSchema: membershipSchema,
  });
}
