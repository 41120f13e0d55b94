import {
  EVENTS_POLL_TIMEOUT_MS,
  eventsResponseSchema,
  type EventsResponse,
} from '@frimas/domain/api/events';
import { DEFAULT_TIMEOUT_MS, type ApiClient } from './apiClient';

export function getEvents(
  client: ApiClient,
  params: { since: string | null; deviceToken?: string },
  signal?: AbortSignal,
): Promise<EventsResponse> {
  return client.sendRequest({
    url: '/events',
    params,
    responseSchema: eventsResponseSchema,
    timeout: EVENTS_POLL_TIMEOUT_MS + DEFAULT_TIMEOUT_MS,
    signal,
  });
}
