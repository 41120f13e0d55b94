import { AxiosError, type AxiosAdapter } from 'axios';
import type { TestBackend } from '../../src/testing/testDevice';

/** At 16 kbit/s, a push of 500 readings outlasts its timeout. */
const UPLOAD_BYTES_PER_MS = 2;
/** The fate of successive requests, repeated. */
const OUTCOMES = [
  'delivered',
  'requestLost',
  'delivered',
  'delivered',
  'responseLost',
  'delivered',
  'delivered',
];

function countBodyBytes(body: string | FormData | undefined) {
  return body instanceof FormData
    ? (body.get('file') as Blob).size
    : Buffer.byteLength(body ?? '');
}

/** Returns an adapter that loses two requests in seven, and whose uploads take time on the backend's clock. */
export function createSlowLink({ adapter, clock }: TestBackend): AxiosAdapter {
  let requestCount = 0;

  return async config => {
    const outcome = OUTCOMES[requestCount % OUTCOMES.length];
    requestCount += 1;
    const uploadMs = Math.ceil(
      countBodyBytes(config.data) / UPLOAD_BYTES_PER_MS,
    );
    clock.advanceTime(Math.min(uploadMs, config.timeout!));
    if (uploadMs > config.timeout!) {
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
    }
    const response = outcome === 'requestLost' ? null : await adapter(config);
    if (!response || outcome === 'responseLost') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return response;
  };
}
