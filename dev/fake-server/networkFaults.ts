import { ERROR_STATUSES, type ErrorCode } from '@frimas/domain/api/errors';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Clock } from '../../src/services/DeviceServices';

export interface NetworkFaults {
  /** No request leaves, and no response in flight arrives. */
  isOffline?: boolean;
  /** Delays each request. At or above the request's timeout, it times out unsent. */
  delayMs?: number;
  /** Answers with this error and its 4xx or 5xx status, without reaching the server. */
  errorCode?: ErrorCode;
  /** The server handles the request, and its response is dropped. */
  isResponseLost?: boolean;
  /** Answers with a Wi-Fi login page: HTML with status 200. */
  isCaptivePortal?: boolean;
  /** Limits the faults to one path, such as `/sync/push`. */
  url?: string;
}

export interface FaultyNetwork {
  adapter: AxiosAdapter;
  getFaults(): NetworkFaults;
  /** Replaces all faults; `{}` is a healthy network. */
  setFaults(faults: NetworkFaults): void;
}

type SetTimer = (...parameters: Parameters<Clock['setTimer']>) => unknown;

export function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: string | Uint8Array,
): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data: body };
}

function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Wraps `serverAdapter`, real or fake, with switchable faults. */
export function createFaultyNetwork(
  serverAdapter: AxiosAdapter,
  setTimer: SetTimer = setTimeout,
): FaultyNetwork {
  let faults: NetworkFaults = {};

  function getRequestFaults({
    url,
  }: InternalAxiosRequestConfig): NetworkFaults {
    return faults.url === undefined || faults.url === url ? faults : {};
  }

  async function delayRequest(
    { timeout, signal }: InternalAxiosRequestConfig,
    delayMs: number,
  ): Promise<void> {
    const timeoutMs = timeout || Infinity;
    await new Promise<void>((resolve, reject) => {
      setTimer(resolve, Math.min(delayMs, timeoutMs));
      signal?.addEventListener?.('abort', () => reject(createNetworkError()));
    });
    if (delayMs >= timeoutMs) {
      throw new AxiosError(
        `timeout of ${timeoutMs}ms exceeded`,
        AxiosError.ETIMEDOUT,
      );
    }
  }

  async function adapter(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const { isOffline, delayMs, errorCode, isResponseLost, isCaptivePortal } =
      getRequestFaults(config);
    if (isOffline) {
      throw createNetworkError();
    }
    if (delayMs) {
      await delayRequest(config, delayMs);
    }
    if (isCaptivePortal) {
      return createResponse(
        config,
        200,
        '<!doctype html><title>Wi-Fi login</title>',
      );
    }
    if (errorCode) {
      return createResponse(
        config,
        ERROR_STATUSES[errorCode],
        JSON.stringify({ errorCode, message: 'injected fault' }),
      );
    }
    const response = await serverAdapter(config);
    if (isResponseLost || getRequestFaults(config).isOffline) {
      throw createNetworkError();
    }
    return response;
  }

  return {
    adapter,
    getFaults: () => faults,
    setFaults(value) {
      faults = value;
    },
  };
}
