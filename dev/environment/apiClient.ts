import type { SessionResponse } from '@frimas/domain/api/auth';
import type {
  CreateRestaurantRequest,
  MembershipResponse,
} from '@frimas/domain/api/restaurants';
import type { PushResponse } from '@frimas/domain/api/sync';
import type { EntityType, RecordInput } from '@frimas/domain/records/entities';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import { jwtDecode } from 'jwt-decode';
import { createSession } from '../../server/src/auth/sessions';
import { findOrCreateUser } from '../../server/src/auth/users';
import type { ServerDependencies } from '../../server/src/dependencies';

const TOKEN_EXPIRY_MARGIN_MS = 60_000;

type PushedChange = {
  [Type in EntityType]: { entityType: Type; record: RecordInput<Type> };
}[EntityType];

/** Calls the public API as a device would, for the demo data and the browser tests. */
export interface ApiClient {
  /** Returns the JSON response, and throws on an error status. It refreshes an expired `session` in place. */
  sendRequest<Body>(
    session: SessionResponse,
    method: string,
    path: string,
    body?: object,
  ): Promise<Body>;
  /** Creates a session without sending a code, and the account if it is new. */
  signIn(email: string): Promise<SessionResponse>;
  createOwner(
    request: CreateRestaurantRequest & { email: string },
  ): Promise<{ session: SessionResponse; restaurant: Restaurant }>;
  createStaff(
    restaurant: Restaurant,
    profile: { email: string; displayName: string },
  ): Promise<SessionResponse>;
  /** Throws unless the server accepts every change. */
  pushChanges(session: SessionResponse, changes: PushedChange[]): Promise<void>;
}

export function createApiClient(
  serverUrl: string,
  dependencies: ServerDependencies,
): ApiClient {
  const { clock } = dependencies;

  async function fetchJson<Body>(
    method: string,
    path: string,
    body?: object,
    accessToken?: string,
  ): Promise<Body> {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  async function sendRequest<Body>(
    session: SessionResponse,
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const expiresAtMs = (jwtDecode(session.accessToken).exp ?? 0) * 1000;
    if (expiresAtMs - clock.getNowMs() < TOKEN_EXPIRY_MARGIN_MS) {
      Object.assign(
        session,
        await fetchJson('POST', '/auth/refresh', {
          refreshToken: session.refreshToken,
        }),
      );
    }
    return fetchJson(method, path, body, session.accessToken);
  }

  async function signIn(email: string): Promise<SessionResponse> {
    const user = await findOrCreateUser(dependencies, email, 'fr');
    const { refreshToken } = await createSession(dependencies, user);
    return fetchJson('POST', '/auth/refresh', { refreshToken });
  }

  return {
    sendRequest,
    signIn,
    async createOwner({ email, ...request }) {
      const session = await signIn(email);
      const { accessToken, user, restaurant } =
        await sendRequest<MembershipResponse>(
          session,
          'POST',
          '/restaurants',
          request,
        );
      return { session: { ...session, accessToken, user }, restaurant };
    },
    async createStaff({ inviteCode }, { email, displayName }) {
      const session = await signIn(email);
      const { accessToken, user } = await sendRequest<MembershipResponse>(
        session,
        'POST',
        '/restaurants/join',
        { inviteCode, displayName },
      );
      return { ...session, accessToken, user };
    },
    async pushChanges(session, changes) {
      const { results } = await sendRequest<PushResponse>(
        session,
        'POST',
        '/sync/push',
        {
          deviceId: `script-${session.user.id}`,
          sentAt: new Date(clock.getNowMs()).toISOString(),
          changes: changes.map(({ entityType, record }) => ({
            entityType,
            record,
          })),
        },
      );
      const failure = results.find(result => result.status !== 'accepted');
      if (failure) {
        throw new Error(
          `POST /sync/push did not accept a change: ${JSON.stringify(failure)}`,
        );
      }
    },
  };
}
