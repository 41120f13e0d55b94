import {
  sessionResponseSchema,
  type SessionResponse,
} from '@frimas/domain/api/auth';
import {
  inviteCodeResponseSchema,
  type InviteCodeResponse,
} from '@frimas/domain/api/members';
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

export function postInviteCode(client: ApiClient): Promise<InviteCodeResponse> {
  return client.sendRequest({
    method: 'POST',
    url: '/restaurants/invite-code',
    data: {},
    responseSchema: inviteCodeResponseSchema,
  });
}

export function requestRestaurantDeletion(client: ApiClient): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: '/restaurant' });
}
