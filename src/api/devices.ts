import type { ApiClient } from './apiClient';

export function putDevice(
  client: ApiClient,
  data: { token: string; platform: string },
  signal?: AbortSignal,
): Promise<void> {
  return client.sendRequest({ method: 'PUT', url: '/devices', data, signal });
}
