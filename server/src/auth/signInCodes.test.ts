import { DAY_MS, HOUR_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import {
  generateEmail,
  signIn,
  signUpOwner,
  signUpStaff,
} from '../testing/accounts';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';

const EMAIL = 'marie@example.ca';
const PROXY_ADDRESS = '10.0.0.1';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer({
    configuration: { trustedProxies: [PROXY_ADDRESS] },
  });
});
afterAll(() => testServer.close());

// Expires the previous test's code and rate limit windows.
beforeEach(() => testServer.clock.advanceTime(DAY_MS));

function requestCode(body: object = { email: EMAIL }) {
  return sendRequest(testServer, null, 'POST /auth/code', body);
}

async function receiveCode() {
  await requestCode();
  return testServer.mailer.getSignInCode(EMAIL);
}

async function verifyCode(code: string, email = EMAIL) {
  const response = await sendRequest(testServer, null, 'POST /auth/verify', {
    email,
    code,
  });
  return response.json();
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

function runInParallel<Result>(count: number, action: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, () => action()));
}

test('a first sign-in creates an account with no restaurant', async () => {
  const { user } = await signIn(testServer, 'new@example.ca');

  expect(user).toMatchObject({
    email: 'new@example.ca',
    locale: 'fr',
    restaurantId: null,
    role: null,
  });
});

test('input normalization: case and spaces reach the same account', async () => {
  const { user } = await signIn(testServer, EMAIL);
  await requestCode({ email: ' Marie@Example.CA ' });
  const code = testServer.mailer.getSignInCode(EMAIL);

  const session = await verifyCode(
    `${code.slice(0, 3)} ${code.slice(3)}`,
    'MARIE@example.ca ',
  );

  expect(session.user.id).toBe(user.id);
});

test('the message is in the requested language', async () => {
  await requestCode({ email: EMAIL, locale: 'en' });

  expect(testServer.mailer.messages.at(-1)?.subject).toMatch(
    /^\d{6} is your Frimas code$/,
  );
});

test('a code works once, even in parallel', async () => {
  const code = await receiveCode();

  const results = await runInParallel(3, () => verifyCode(code));

  expect(results.filter(result => result.accessToken)).toHaveLength(1);
});

test('a code expires after 10 minutes', async () => {
  const code = await receiveCode();

  testServer.clock.advanceTime(10 * MINUTE_MS);

  expect((await verifyCode(code)).errorCode).toBe('code_expired');
});

test('the fifth attempt can succeed', async () => {
  const code = await receiveCode();
  await runInParallel(4, () => verifyCode(getWrongCode(code)));

  expect(await verifyCode(code)).toHaveProperty('accessToken');
});

test('the right code is refused after five wrong ones', async () => {
  const code = await receiveCode();
  await runInParallel(5, () => verifyCode(getWrongCode(code)));

  expect((await verifyCode(code)).errorCode).toBe('code_expired');
});

test('only five of many parallel attempts are compared', async () => {
  const code = await receiveCode();

  const results = await runInParallel(20, () => verifyCode(getWrongCode(code)));

  expect(
    results.filter(result => result.errorCode === 'code_invalid'),
  ).toHaveLength(5);
});

test('the database does not hold the code', async () => {
  const code = await receiveCode();

  const row = await testServer.database
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', EMAIL)
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(row)).not.toContain(code);
});

describe('send limits', () => {
  async function requestCodeFrom(remoteAddress: string, forwardedFor: string) {
    const response = await testServer.server.inject({
      method: 'POST',
      url: '/auth/code',
      body: { email: generateEmail() },
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
    });
    return response.statusCode;
  }

  test('the eleventh code for an address in an hour is refused', async () => {
    await runInParallel(10, requestCode);

    expect(await requestCode()).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '3600' },
    });
  });

  test('an address gets codes again after an hour', async () => {
    await runInParallel(11, requestCode);

    testServer.clock.advanceTime(HOUR_MS);

    expect((await requestCode()).statusCode).toBe(204);
  });

  test('clients behind a trusted proxy have separate limits', async () => {
    await runInParallel(300, () =>
      requestCodeFrom(PROXY_ADDRESS, '203.0.113.1'),
    );

    expect(await requestCodeFrom(PROXY_ADDRESS, '203.0.113.1')).toBe(429);
    expect(await requestCodeFrom(PROXY_ADDRESS, '203.0.113.2')).toBe(204);
  });

  test('X-Forwarded-For from an untrusted address is ignored', async () => {
    await runInParallel(300, () =>
      requestCodeFrom('198.51.100.1', '203.0.113.1'),
    );

    expect(await requestCodeFrom('198.51.100.1', '203.0.113.2')).toBe(429);
  });

  test('twenty staff behind one address can all join', async () => {
    const owner = await signUpOwner(testServer);

    const staff = await runInParallel(20, () => signUpStaff(testServer, owner));

    expect(staff.map(({ user }) => user.role)).toEqual(Array(20).fill('staff'));
  });
});
