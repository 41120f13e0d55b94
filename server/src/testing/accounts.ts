import type { SessionResponse } from '@frimas/domain/api/auth';
import type {
  CreateRestaurantRequest,
  MembershipResponse,
} from '@frimas/domain/api/restaurants';
import { randomUUID } from 'node:crypto';
import { requestJson, sendRequest, type TestServer } from './testServer';

export type TestMember = SessionResponse & MembershipResponse;

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function signIn(
  testServer: TestServer,
  email = generateEmail(),
): Promise<SessionResponse> {
  await sendRequest(testServer, null, 'POST /auth/code', { email });
  const code = testServer.mailer.getSignInCode(email);
  return requestJson(testServer, null, 'POST /auth/verify', { email, code });
}

/** Creates an account that owns a new restaurant. */
export async function signUpOwner(
  testServer: TestServer,
  {
    email,
    ...overrides
  }: Partial<CreateRestaurantRequest> & { email?: string } = {},
): Promise<TestMember> {
  const session = await signIn(testServer, email);
  const membership = await requestJson<MembershipResponse>(
    testServer,
    session,
    'POST /restaurants',
    {
      name: 'Test restaurant',
      permitNumber: '12345678',
      displayName: 'Test owner',
      ...overrides,
    },
  );
  return { ...session, ...membership };
}

/** Creates an account that joins the restaurant of `owner`. */
export async function signUpStaff(
  testServer: TestServer,
  owner: TestMember,
  {
    email,
    displayName = 'Test cook',
  }: { email?: string; displayName?: string } = {},
): Promise<TestMember> {
  const { inviteCode } = await testServer.database
    .selectFrom('restaurants')
    .select('inviteCode')
    .where('id', '=', owner.restaurant.id)
    .executeTakeFirstOrThrow();
  const session = await signIn(testServer, email);
  const membership = await requestJson<MembershipResponse>(
    testServer,
    session,
    'POST /restaurants/join',
    { inviteCode, displayName },
  );
  return { ...session, ...membership };
}

/** Returns `account` with new tokens. An access token lasts 15 minutes of the test clock. */
export async function refreshTokens<Account extends SessionResponse>(
  testServer: TestServer,
  account: Account,
): Promise<Account> {
  const session = await requestJson<SessionResponse>(
    testServer,
    null,
    'POST /auth/refresh',
    { refreshToken: account.refreshToken },
  );
  return { ...account, ...session };
}
