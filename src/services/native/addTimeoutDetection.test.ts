import { AxiosError } from 'axios';
import { createApiClient, DEFAULT_TIMEOUT_MS } from '../../api/apiClient';
import { addTimeoutDetection } from './addTimeoutDetection';

jest.useFakeTimers();

/** Sends a request that fails with a network error after `elapsedMs`. */
function sendFailingRequest(elapsedMs: number) {
  const client = createApiClient({
    serverUrl: 'https://frimas.example',
    httpAdapter: addTimeoutDetection(async () => {
      jest.advanceTimersByTime(elapsedMs);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }),
  });
  return client.sendRequest({ url: '/health' });
}

test('a network error at the timeout fails as slow', async () => {
  await expect(sendFailingRequest(DEFAULT_TIMEOUT_MS)).rejects.toMatchObject({
    failure: { kind: 'slow' },
  });
});

test('a network error before the timeout fails as unreachable', async () => {
  await expect(
    sendFailingRequest(DEFAULT_TIMEOUT_MS - 1),
  ).rejects.toMatchObject({ failure: { kind: 'unreachable' } });
});
