import type { SessionResponse, User } from '@frimas/domain/api/auth';
import type { ApiClient, ApiRequest } from '../api/apiClient';
import { postRefresh } from '../api/auth';
import {
  hasErrorCode,
  RequestError,
  throwIfAborted,
} from '../api/RequestError';
import type { Account } from '../database/deviceState';
import type { DeviceServices } from '../services/DeviceServices';
import {
  createCredentials,
  readCredentials,
  writeCredentials,
  type Credentials,
} from './credentials';

/** Authenticated access for one user in one restaurant. Any sign-in or sign-out closes it. */
export interface Session {
  /** For routes that need no membership: creating or joining a restaurant, and `/account`. */
  accountClient: ApiClient;
  /** For the restaurant's routes. It never sends a token for another restaurant. */
  restaurantClient: ApiClient;
  /** Aborted by `close`. Check it inside any transaction that stores a response. */
  signal: AbortSignal;
  getCredentials(): Promise<Credentials>;
  /** Concurrent calls share one request. */
  refreshTokens(): Promise<SessionResponse>;
  /** Makes every later request, and every response still in flight, fail. */
  close(): void;
}

interface SessionOptions {
  services: Pick<DeviceServices, 'keystore' | 'clock'>;
  publicClient: ApiClient;
  user: User | null;
  onAccessChange: (accessError: Account['accessError']) => Promise<void>;
}

export function createSession({
  services: { keystore, clock },
  publicClient,
  user,
  onAccessChange,
}: SessionOptions): Session {
  const abortController = new AbortController();
  const { signal } = abortController;
  let credentials: Credentials | null = null;
  let refreshPromise: Promise<SessionResponse> | null = null;

  // A keystore error fails only the current request: the next one reads again.
  async function getCredentials(): Promise<Credentials> {
    credentials ??= await readCredentials(keystore);
    throwIfAborted(signal);
    if (!credentials || credentials.userId !== user?.id) {
      throw new RequestError(
        { kind: 'refused', errorCode: 'session_expired' },
        'the keystore holds no credentials for the current user',
      );
    }
    return credentials;
  }

  async function requestTokens(): Promise<SessionResponse> {
    const { refreshToken } = await getCredentials();
    const response = await postRefresh(publicClient, refreshToken);
    throwIfAborted(signal);
    // Using the new refresh token revokes the old one, so it is stored before it can be used.
    const newCredentials = createCredentials(response, clock.getNowMs());
    await writeCredentials(keystore, newCredentials);
    credentials = newCredentials;
    return response;
  }

  function refreshTokens(): Promise<SessionResponse> {
    refreshPromise ??= requestTokens().finally(() => {
      refreshPromise = null;
    });
    return refreshPromise;
  }

  function createClient(scope: 'account' | 'restaurant'): ApiClient {
    function isInScope({ restaurantId }: Credentials): boolean {
      return scope === 'account' || restaurantId === user?.restaurantId;
    }

    async function getAccessToken(refusedToken?: string): Promise<string> {
      let current = await getCredentials();
      if (
        current.accessToken === refusedToken ||
        clock.getNowMs() >= current.refreshAtMs ||
        !isInScope(current)
      ) {
        await refreshTokens();
        current = await getCredentials();
      }
      if (!isInScope(current)) {
        throw new RequestError(
          { kind: 'refused', errorCode: 'membership_revoked' },
          `the user is no longer a member of restaurant ${user?.restaurantId}`,
        );
      }
      return current.accessToken;
    }

    function sendWithToken<Body>(
      request: ApiRequest<Body>,
      accessToken: string,
    ): Promise<Body> {
      return publicClient.sendRequest({
        ...request,
        signal: request.signal ?? signal,
        headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
      });
    }

    async function sendWithReplay<Body>(
      request: ApiRequest<Body>,
    ): Promise<Body> {
      const accessToken = await getAccessToken();
      try {
        return await sendWithToken(request, accessToken);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) {
          throw error;
        }
        return sendWithToken(request, await getAccessToken(accessToken));
      }
    }

    return {
      async sendRequest(request) {
        try {
          const body = await sendWithReplay(request);
          throwIfAborted(signal);
          if (scope === 'restaurant') {
            await onAccessChange(null);
          }
          return body;
        } catch (error) {
          throwIfAborted(signal);
          if (hasErrorCode(error, 'session_expired')) {
            await onAccessChange('sessionExpired');
          } else if (
            hasErrorCode(error, 'membership_revoked', 'restaurant_required')
          ) {
            await onAccessChange('membershipRevoked');
          }
          throw error;
        }
      },
    };
  }

  return {
    accountClient: createClient('account'),
    restaurantClient: createClient('restaurant'),
    signal,
    getCredentials,
    refreshTokens,
    close: () => abortController.abort(),
  };
}
