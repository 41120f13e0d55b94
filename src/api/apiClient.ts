import { errorResponseSchema } from '@frimas/domain/api/errors';
import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { z } from 'zod';
import type { DeviceServices } from '../services/DeviceServices';
import { RequestError } from './RequestError';

export const DEFAULT_TIMEOUT_MS = 10_000;
/** For sync pages, queued photos and exports. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface ApiRequest<Body> extends AxiosRequestConfig {
  signal?: AbortSignal;
  /** Validates the response body. Without it, the response must have status 204. */
  responseSchema?: z.ZodType<Body>;
  /** Builds `data` anew for each attempt. */
  createData?: () => unknown;
}

export interface ApiClient {
  /** Resolves to the validated response body, or throws `RequestError`. */
  sendRequest<Body = void>(request: ApiRequest<Body>): Promise<Body>;
}

const MAX_ERROR_BODY_BYTES = 4096;

/** With `responseType: 'arraybuffer'`, a JSON error body arrives as bytes too. */
function decodeErrorBody({ data, config }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') {
    return data;
  }
  try {
    return JSON.parse(
      String.fromCharCode(
        ...new Uint8Array(data).subarray(0, MAX_ERROR_BODY_BYTES),
      ),
    );
  } catch {
    return null;
  }
}

function parseResponse<Body>(
  response: AxiosResponse,
  responseSchema: z.ZodType<Body> | undefined,
): Body {
  if (response.status >= 300) {
    const errorBody = errorResponseSchema.safeParse(
      decodeErrorBody(response),
    ).data;
    if (errorBody) {
      throw new RequestError(
        { kind: 'refused', errorCode: errorBody.errorCode },
        errorBody.message,
      );
    }
  } else if (responseSchema) {
    const result = responseSchema.safeParse(response.data);
    if (result.success) {
      return result.data;
    }
  } else if (response.status === 204) {
    return undefined as Body;
  }
  throw new RequestError(
    { kind: 'unreachable' },
    `${response.config.url} returned an unexpected body with status ${response.status}`,
  );
}

function throwTransportError(error: unknown): never {
  const isTimeout =
    axios.isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
  throw new RequestError(
    { kind: isTimeout ? 'slow' : 'unreachable' },
    String(error),
  );
}

/** Creates the client that sends no credentials. The session's clients wrap it. */
export function createApiClient({
  serverUrl,
  httpAdapter,
}: Pick<DeviceServices, 'serverUrl' | 'httpAdapter'>): ApiClient {
  const instance = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: () => true,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    async sendRequest({ responseSchema, createData, ...config }) {
      const data = createData ? createData() : config.data;
      const response = await instance
        .request({ ...config, data })
        .catch(throwTransportError);
      return parseResponse(response, responseSchema);
    },
  };
}
