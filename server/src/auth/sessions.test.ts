import type { SessionResponse } from '@frimas/domain/api/auth';
import { DAY_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import {
  generateEmail,
  refreshTokens,
  signIn,
  signUpOwner,
} from '../testing/accounts';
import { pullRecords } from '../testing/sync';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';
import { purgeExpiredRows } from './purgeExpiredRows';

let session: SessionResponse;
let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  session = await signIn(testServer);
});

async function getStatusWithToken({ accessToken }: { accessToken: string }) {
  const response = await sendRequest(
    testServer,
    { accessToken },
    'PATCH /account',
    {},
  );
  return response.statusCode;
}

function signOut({ refreshToken }: SessionResponse) {
  return sendRequest(testServer, null, 'POST /auth/sign-out', { refreshToken });
}

test('an access token expires after 15 minutes', async () => {
  testServer.clock.advanceTime(15 * MINUTE_MS + 1);

  expect(await getStatusWithToken(session)).toBe(401);
});

test("an access token with another token's signature is refused", async () => {
  const [header, claims] = session.accessToken.split('.');
  const signature = (await signIn(testServer)).accessToken.split('.')[2];

  expect(
    await getStatusWithToken({
      accessToken: `${header}.${claims}.${signature}`,
    }),
  ).toBe(401);
});

test('an unsigned access token is refused', async () => {
  const header = Buffer.from('{"alg":"none"}').toString('base64url');
  const claims = session.accessToken.split('.')[1];

  expect(
    await getStatusWithToken({ accessToken: `${header}.${claims}.` }),
  ).toBe(401);
});

test('a refresh after 89 days gives a working access token', async () => {
  testServer.clock.advanceTime(89 * DAY_MS);

  expect(
    await getStatusWithToken(await refreshTokens(testServer, session)),
  ).toBe(200);
});

test('a session expires 90 days after its last refresh', async () => {
  testServer.clock.advanceTime(90 * DAY_MS);

  await expect(refreshTokens(testServer, session)).rejects.toThrow(
    'session_expired',
  );
});

test('lost refresh response: a retry gets the same refresh token', async () => {
  const lostResponse = await refreshTokens(testServer, session);

  const retryResponse = await refreshTokens(testServer, session);

  expect(retryResponse.refreshToken).toBe(lostResponse.refreshToken);
});

test('a refresh token is refused once its successor has been used', async () => {
  await refreshTokens(testServer, await refreshTokens(testServer, session));

  await expect(refreshTokens(testServer, session)).rejects.toThrow(
    'session_expired',
  );
});

test('a refresh returns a restaurant created on another device', async () => {
  const { restaurant } = await signUpOwner(testServer, {
    email: session.user.email,
  });

  const refreshed = await refreshTokens(testServer, session);

  expect(await pullRecords(testServer, refreshed, 'restaurant')).toEqual([
    restaurant,
  ]);
});

test('an account with no restaurant cannot pull', async () => {
  const response = await sendRequest(testServer, session, 'GET /sync/pull');

  expect(response.json().errorCode).toBe('restaurant_required');
});

test('sign-out revokes the refresh token', async () => {
  await signOut(session);

  await expect(refreshTokens(testServer, session)).rejects.toThrow(
    'session_expired',
  );
});

test('sign-out revokes the access token', async () => {
  await signOut(session);

  expect(await getStatusWithToken(session)).toBe(401);
});

test("sign-out keeps the user's other sessions", async () => {
  await signOut(await signIn(testServer, session.user.email));

  expect(await getStatusWithToken(session)).toBe(200);
});

test.each(['sessions', 'signInCodes', 'rateLimits'] as const)(
  'purgeExpiredRows deletes expired %s',
  async tableName => {
    await sendRequest(testServer, null, 'POST /auth/code', {
      email: generateEmail(),
    });
    testServer.clock.advanceTime(90 * DAY_MS);

    await purgeExpiredRows(testServer);

    expect(
      await testServer.database.selectFrom(tableName).selectAll().execute(),
    ).toEqual([]);
  },
);

test('purgeExpiredRows keeps a current session', async () => {
  await purgeExpiredRows(testServer);

  expect(await getStatusWithToken(session)).toBe(200);
});
