import {
  userSchema,
  type AccountUpdate,
  type User,
} from '@frimas/domain/api/auth';
import type { ApiClient } from './apiClient';

export function patchAccount(
  client: ApiClient,
  data: AccountUpdate,
): Promise<User> {
  return client.sendRequest({
    method: 'PATCH',
    url: '/account',
    data,
    responseSchema: userSchema,
  });
}

export function requestAccountDeletion(client: ApiClient): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: '/account' });
}
