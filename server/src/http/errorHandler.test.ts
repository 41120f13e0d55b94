import { MAX_PUSH_BODY_BYTES } from '@frimas/domain/limits';
import fc from 'fast-check';
import { getInstant } from '../clock';
import { signUpOwner, type TestMember } from '../testing/accounts';
import { createSampleChanges } from '../testing/sampleChanges';
import { createPushRequest } from '../testing/sync';
import { runAdminStatement } from '../testing/testDatabase';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';

let owner: TestMember;
let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  owner = await signUpOwner(testServer);
});

test.each([
  ['truncated JSON', 'invalid_request', 'application/json', '{"changes":'],
  ['no body', 'invalid_request', 'application/json', ''],
  ['a null body', 'invalid_request', 'application/json', 'null'],
  [
    'a __proto__ key',
    'invalid_request',
    'application/json',
    '{"__proto__":{}}',
  ],
  [
    'deep nesting',
    'invalid_request',
    'application/json',
    '['.repeat(100_000) + ']'.repeat(100_000),
  ],
  ['XML', 'unsupported_media_type', 'application/xml', '<changes/>'],
  [
    'an oversized body',
    'payload_too_large',
    'application/json',
    ' '.repeat(MAX_PUSH_BODY_BYTES + 1),
  ],
])('a push with %s gives %s', async (_title, errorCode, contentType, body) => {
  const response = await testServer.server.inject({
    method: 'POST',
    url: '/sync/push',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': contentType,
    },
    body,
  });

  expect(response.json()).toEqual({ errorCode, message: expect.any(String) });
});

test.each([
  ['GET /unknown', 'not_found'],
  ['GET /%', 'invalid_request'],
  ['DELETE /members/%00', 'invalid_request'],
  ['GET /sync/pull?since=1&since=2', 'invalid_request'],
  ['GET /events?deviceToken=%00', 'invalid_request'],
])('%s gives %s', async (route, errorCode) => {
  const response = await sendRequest(testServer, owner, route);

  expect(response.json()).toEqual({ errorCode, message: expect.any(String) });
});

test('a validation error names the field', async () => {
  const response = await sendRequest(testServer, owner, 'PATCH /account', {
    displayName: 'a\0b',
  });

  expect(response.json().message).toContain('displayName');
});

test('a route with no body ignores Content-Type', async () => {
  const response = await testServer.server.inject({
    method: 'POST',
    url: '/restaurants/invite-code',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': 'application/json',
    },
  });

  expect(response.statusCode).toBe(200);
});

test('no value in any field of a record fails its push', async () => {
  const edgeValues = fc.constantFrom(
    '\0',
    '\ud800',
    '',
    -0,
    1e308,
    2 ** 31,
    '1900-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.999999-23:59',
    '0000-01-01',
    [null],
    {},
  );

  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.oneof(edgeValues, fc.jsonValue()),
      async (fieldIndex, value) => {
        testServer.clock.advanceTime(1);
        const changes = createSampleChanges(
          owner,
          getInstant(testServer.clock),
        );
        const alteredChanges = changes.map(({ entityType, record }) => {
          const fields = Object.keys(record);
          return {
            entityType,
            record: { ...record, [fields[fieldIndex % fields.length]]: value },
          };
        });
        // Each valid change follows its altered copy, so that children find their parents.
        const batch = changes.flatMap((change, index) => [
          alteredChanges[index],
          change,
        ]);

        const response = await sendRequest(
          testServer,
          owner,
          'POST /sync/push',
          createPushRequest(testServer, batch),
        );

        expect(response.statusCode).toBe(200);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

describe('a database outage', () => {
  function allowConnections(isAllowed: boolean) {
    return runAdminStatement(
      `alter database ${testServer.databaseName} allow_connections ${isAllowed}`,
    );
  }

  beforeEach(async () => {
    await allowConnections(false);
    await runAdminStatement(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${testServer.databaseName}'`,
    );
  });
  afterEach(() => allowConnections(true));

  test.each([
    ['GET /health', undefined],
    ['GET /sync/pull', undefined],
    ['POST /auth/refresh', { refreshToken: 'any' }],
  ])('makes %s answer 503', async (route, body) => {
    expect((await sendRequest(testServer, owner, route, body)).statusCode).toBe(
      503,
    );
  });

  test('ends without a server restart', async () => {
    await sendRequest(testServer, null, 'GET /health');

    await allowConnections(true);

    expect(
      (await sendRequest(testServer, owner, 'GET /sync/pull')).statusCode,
    ).toBe(200);
  });
});
