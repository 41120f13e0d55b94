import { randomUUID } from 'node:crypto';
import { signUpOwner, type TestMember } from '../testing/accounts';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';

let testServer: TestServer;
let owner: TestMember;
let log = '';

beforeAll(async () => {
  testServer = await createTestServer({
    logStream: { write: line => (log += line) },
  });
  owner = await signUpOwner(testServer);
});
afterAll(() => testServer.close());

test('a request is logged by its route', () => {
  expect(log).toContain('"req":{"method":"POST","route":"/auth/verify"}');
});

test('a sign-up logs no code, token or e-mail address', () => {
  expect(log).not.toContain(
    `"${testServer.mailer.getSignInCode(owner.user.email)}`,
  );
  expect(log).not.toContain(owner.refreshToken);
  // Every JWT starts with these characters.
  expect(log).not.toContain('eyJ');
  expect(log).not.toContain(owner.user.email);
});

test.each([
  'GET /events?deviceToken=private-value',
  'DELETE /members/private-value',
  'GET /private-value',
  'GET /private-value%',
])('the URL of %s is not logged', async route => {
  await sendRequest(testServer, owner, route);

  expect(log).not.toContain('private-value');
});

test('a PostgreSQL error is logged without its details', async () => {
  const { database, server } = testServer;
  const user = await database
    .selectFrom('users')
    .selectAll()
    .executeTakeFirstOrThrow();
  const error = await database
    .insertInto('users')
    .values({ ...user, id: randomUUID() })
    .execute()
    .catch(reason => reason);

  server.log.error({ err: error }, 'insert failed');

  expect(log).toContain('"message":"23505"');
  expect(log).not.toContain(user.email);
});
