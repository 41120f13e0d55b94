import { ENTITY_TYPES, type EntityType } from '@frimas/domain/records/entities';
import type { LightMyRequestResponse } from 'fastify';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import { randomUUID } from 'node:crypto';
import { getInstant } from './clock';
import {
  generateEmail,
  signUpOwner,
  signUpStaff,
  type TestMember,
} from './testing/accounts';
import { createUploadForm, SMALL_PNG, uploadMedia } from './testing/media';
import { createSampleChanges } from './testing/sampleChanges';
import {
  createPushRequest,
  pullPage,
  pushChanges,
  pushRecords,
} from './testing/sync';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from './testing/testServer';

const CALLERS = [
  'anonymous',
  'otherOwner',
  'removed',
  'staff',
  'owner',
] as const;
type Caller = (typeof CALLERS)[number];

/** For each caller, `'ok'` or the expected `errorCode`. */
type Outcomes = Record<Caller, string>;

function createOutcomes(outcome: string): Outcomes {
  return {
    anonymous: outcome,
    otherOwner: outcome,
    removed: outcome,
    staff: outcome,
    owner: outcome,
  };
}

const PUBLIC = createOutcomes('ok');
const ACCOUNT = { ...PUBLIC, anonymous: 'unauthenticated' };
const MEMBER = { ...ACCOUNT, removed: 'membership_revoked' };
const OWNER = { ...MEMBER, staff: 'forbidden' };
const NON_MEMBER = {
  ...createOutcomes('already_member'),
  anonymous: 'unauthenticated',
  removed: 'ok',
};

/** A photo of the owner's restaurant. */
const MEDIA_ID = randomUUID();

const EXPORT_REQUEST = {
  startDate: '2026-03-01',
  endDate: '2026-03-02',
  locale: 'fr',
};

/** `{userId}` stands for a staff member of the owner's restaurant, and `{menuSlug}` for its published menu. */
const ROUTE_CASES: Record<string, { expected: Outcomes; body?: object }> = {
  'GET /health': { expected: PUBLIC },
  'POST /auth/code': { expected: PUBLIC, body: { email: generateEmail() } },
  'POST /auth/verify': {
    expected: createOutcomes('code_expired'),
    body: { email: generateEmail(), code: '123456' },
  },
  'POST /auth/refresh': {
    expected: createOutcomes('session_expired'),
    body: { refreshToken: 'unknown' },
  },
  'POST /auth/sign-out': {
    expected: PUBLIC,
    body: { refreshToken: 'unknown' },
  },
  'PATCH /account': { expected: ACCOUNT, body: { displayName: 'Renamed' } },
  'DELETE /account': {
    expected: { ...ACCOUNT, otherOwner: 'last_owner', owner: 'last_owner' },
  },
  'POST /restaurants': {
    expected: NON_MEMBER,
    body: { name: 'Second', permitNumber: '2', displayName: 'Owner' },
  },
  'POST /restaurants/join': {
    expected: { ...NON_MEMBER, removed: 'invite_code_invalid' },
    body: { inviteCode: '00000000', displayName: 'Cook' },
  },
  'POST /restaurants/invite-code': { expected: OWNER },
  'DELETE /restaurant': { expected: OWNER },
  'GET /members': { expected: OWNER },
  'PATCH /members/{userId}': {
    expected: { ...OWNER, otherOwner: 'not_found' },
    body: { role: 'owner' },
  },
  'DELETE /members/{userId}': {
    expected: { ...OWNER, otherOwner: 'not_found' },
  },
  'POST /sync/push': {
    expected: MEMBER,
    body: { deviceId: 'phone', sentAt: '2026-03-02T14:00:00Z', changes: [] },
  },
  'GET /sync/pull': { expected: MEMBER },
  'GET /events': { expected: MEMBER },
  'PUT /devices': {
    expected: MEMBER,
    body: { token: 'phone', platform: 'android' },
  },
  'GET /m/{menuSlug}': { expected: PUBLIC },
  'GET /menu/table-card': { expected: OWNER },
  'POST /media': {
    expected: MEMBER,
    body: createUploadForm(MEDIA_ID, SMALL_PNG),
  },
  'GET /media/{id}': { expected: { ...MEMBER, otherOwner: 'not_found' } },
  'POST /readings/photo-read': {
    expected: { ...MEMBER, otherOwner: 'not_found' },
    body: { mediaId: MEDIA_ID },
  },
  'POST /exports/pdf': { expected: OWNER, body: EXPORT_REQUEST },
  'POST /exports/csv': { expected: OWNER, body: EXPORT_REQUEST },
};

/** The records refer to the owner's restaurant. Where another owner succeeds, the record lands in that owner's own. */
const PUSH_CASES: Record<EntityType, Outcomes> = {
  restaurant: { ...OWNER, otherOwner: 'forbidden' },
  member: MEMBER,
  appliance: OWNER,
  cleaningTask: OWNER,
  dish: OWNER,
  menuPublication: { ...OWNER, otherOwner: 'forbidden' },
  reading: { ...MEMBER, otherOwner: 'parent_not_found' },
  taskCompletion: { ...MEMBER, otherOwner: 'parent_not_found' },
  maintenanceEvent: { ...MEMBER, otherOwner: 'parent_not_found' },
  delivery: MEMBER,
  lotAssignment: { ...OWNER, otherOwner: 'parent_not_found' },
};

let testServer: TestServer;
let owner: TestMember;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  // Starts a new rate limit window.
  testServer.clock.advanceTime(HOUR_MS);
  owner = await signUpOwner(testServer);
});

async function createAccount(caller: Caller): Promise<TestMember | null> {
  switch (caller) {
    case 'anonymous':
      return null;
    case 'otherOwner':
      return signUpOwner(testServer);
    case 'removed': {
      const account = await signUpStaff(testServer, owner);
      await sendRequest(
        testServer,
        owner,
        `DELETE /members/${account.user.id}`,
      );
      return account;
    }
    case 'staff':
      return signUpStaff(testServer, owner);
    case 'owner':
      return owner;
  }
}

function getOutcome(response: LightMyRequestResponse): string {
  return response.statusCode < 400 ? 'ok' : response.json().errorCode;
}

async function callRoute(
  account: TestMember | null,
  route: string,
  colleague: TestMember,
): Promise<string> {
  const response = await sendRequest(
    testServer,
    account,
    route
      .replace('{userId}', colleague.user.id)
      .replace('{id}', MEDIA_ID)
      .replace('{menuSlug}', owner.restaurant.menuSlug),
    ROUTE_CASES[route].body,
  );
  return getOutcome(response);
}

test('ROUTE_CASES covers every route', () => {
  const routes = Object.entries(testServer.server.swagger().paths!).flatMap(
    ([path, operations]) =>
      Object.keys(operations!).map(method => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routes.sort());
});

test('PUSH_CASES covers every entity type', () => {
  expect(Object.keys(PUSH_CASES)).toEqual(ENTITY_TYPES);
});

describe.each(Object.entries(ROUTE_CASES))('%s', (route, { expected }) => {
  let colleague: TestMember;

  beforeEach(async () => {
    colleague = await signUpStaff(testServer, owner);
    await uploadMedia(testServer, owner, SMALL_PNG, MEDIA_ID);
    await pushRecords(testServer, owner, 'menuPublication', [
      {
        id: owner.restaurant.id,
        menuPublished: true,
        updatedAt: getInstant(testServer.clock),
      },
    ]);
  });

  test.each(CALLERS.map(caller => [caller, expected[caller]] as const))(
    'as %s: %s',
    async (caller, outcome) => {
      const account = await createAccount(caller);

      expect(await callRoute(account, route, colleague)).toBe(outcome);
    },
  );

  test("as otherOwner: the owner's restaurant is unchanged", async () => {
    const pageBefore = await pullPage(testServer, owner);

    await callRoute(await createAccount('otherOwner'), route, colleague);

    const pageAfter = await pullPage(testServer, owner);
    expect(new Set(pageAfter.changes)).toEqual(new Set(pageBefore.changes));
  });
});

describe.each(Object.entries(PUSH_CASES))(
  'pushing %s',
  (entityType, expected) => {
    test.each(CALLERS.map(caller => [caller, expected[caller]] as const))(
      'as %s: %s',
      async (caller, outcome) => {
        const account = await createAccount(caller);
        const changes = createSampleChanges(
          { ...owner, user: (account ?? owner).user },
          getInstant(testServer.clock, 1),
        );
        const change = changes.find(sample => sample.entityType === entityType);
        await pushChanges(
          testServer,
          owner,
          changes.filter(sample => sample !== change),
        );

        const response = await sendRequest(
          testServer,
          account,
          'POST /sync/push',
          createPushRequest(testServer, [change]),
        );

        const { errorCode, results } = response.json();
        expect(errorCode ?? results[0].errorCode ?? 'ok').toBe(outcome);
      },
    );
  },
);
