import {
  sessionResponseSchema,
  type SessionResponse,
} from '@frimas/domain/api/auth';
import type { Locale } from '@frimas/domain/locale';
import type { ApiClient } from './apiClient';

export function postCodeRequest(
  client: ApiClient,
  data: { email: string; locale: Locale },
): Promise<void> {
  return client.sendRequest({ method: 'POST', url: '/auth/code', data });
}

export function postVerification(
  client: ApiClient,
  data: { email: string; code: string },
): Promise<SessionResponse> {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/verify',
    data,
    responseSchema: sessionResponseSchema,
  });
}

export function postRefresh(
  client: ApiClient,
  refreshToken: string,
): Promise<SessionResponse> {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken },
    responseSchema: sessionResponseSchema,
  });
}

export function postSignOut(
  client: ApiClient,
  refreshToken: string,
): Promise<void> {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/sign-out',
    data: { refreshToken },
  });
}
