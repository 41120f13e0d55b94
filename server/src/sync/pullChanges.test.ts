import type { Change } from '@frimas/domain/records/entities';
import { formatChangeKey } from '@frimas/domain/sync/references';
import { listRowSetChanges } from '@frimas/domain/sync/rowSet';
import {
  APPLIANCE_ID,
  createAppliance,
  createDelivery,
  createReading,
} from '@frimas/domain/testing/factories';
import { sql } from 'kysely';
import { gunzipSync } from 'node:zlib';
import { getInstant } from '../clock';
import { signUpOwner, signUpStaff, type TestMember } from '../testing/accounts';
import { createSampleChanges } from '../testing/sampleChanges';
import {
  pullPage,
  pullRecords,
  pushChanges,
  pushRecords,
} from '../testing/sync';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';
import { waitForBlockedQueries } from '../testing/waitUntil';

let owner: TestMember;
let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  owner = await signUpOwner(testServer);
  await pushRecords(testServer, owner, 'appliance', [
    createAppliance({ id: APPLIANCE_ID }),
  ]);
});

async function pushReadingBatches(batchCount: number) {
  for (let index = 0; index < batchCount; index += 1) {
    await pushRecords(
      testServer,
      owner,
      'reading',
      Array.from({ length: 500 }, () => createReading()),
    );
  }
}

test('a pull from the latest cursor is empty', async () => {
  const { cursor } = await pullPage(testServer, owner);

  expect(await pullPage(testServer, owner, cursor)).toEqual({
    changes: [],
    cursor,
    hasMore: false,
    remainingCount: 0,
  });
});

test('a full page reports the changes that remain', async () => {
  await pushReadingBatches(4);

  expect(await pullPage(testServer, owner)).toMatchObject({
    hasMore: true,
    remainingCount: 3,
  });
});

test('pages that split a batch deliver each record once', async () => {
  await pushReadingBatches(4);

  const firstPage = await pullPage(testServer, owner);
  const secondPage = await pullPage(testServer, owner, firstPage.cursor);

  const ids = [...firstPage.changes, ...secondPage.changes].map(
    ({ record }) => record.id,
  );
  expect(ids).toHaveLength(2003);
  expect(new Set(ids).size).toBe(2003);
});

test('an edited record is pulled again', async () => {
  const { cursor } = await pullPage(testServer, owner);

  await pushRecords(testServer, owner, 'appliance', [
    createAppliance({
      id: APPLIANCE_ID,
      name: 'Renamed',
      updatedAt: getInstant(testServer.clock, 1),
    }),
  ]);

  expect(
    await pullRecords(testServer, owner, 'appliance', cursor),
  ).toMatchObject([{ name: 'Renamed' }]);
});

test('late commit: a pull during a stalled push skips no record', async () => {
  const { database } = testServer;
  const { cursor } = await pullPage(testServer, owner);
  // Stalls the first push after it has taken its change number.
  const blocker = await database.startTransaction().execute();
  await sql`lock table readings in share mode`.execute(blocker);
  const stalledPush = pushRecords(testServer, owner, 'reading', [
    createReading(),
  ]);
  await waitForBlockedQueries(database, 1);
  const laterPush = pushRecords(testServer, owner, 'delivery', [
    createDelivery(),
  ]);
  await waitForBlockedQueries(database, 2);

  const pageDuring = await pullPage(testServer, owner, cursor);
  await blocker.commit().execute();
  await Promise.all([stalledPush, laterPush]);
  const pageAfter = await pullPage(testServer, owner, pageDuring.cursor);

  expect(
    [...pageDuring.changes, ...pageAfter.changes].map(
      change => change.entityType,
    ),
  ).toEqual(['reading', 'delivery']);
});

test('staff pull the restaurant without inviteCode', async () => {
  const staff = await signUpStaff(testServer, owner);

  expect(await pullRecords(testServer, staff, 'restaurant')).toEqual([
    { ...owner.restaurant, inviteCode: undefined },
  ]);
});

test("a pull holds no member's e-mail address", async () => {
  const staff = await signUpStaff(testServer, owner);

  expect(JSON.stringify(await pullPage(testServer, staff))).not.toContain('@');
});

test.each([
  '0',
  'abc',
  '%00',
  `${'9'.repeat(30)}.${APPLIANCE_ID}`,
  `0.${APPLIANCE_ID}`,
])('the cursor %s is unknown', async since => {
  const response = await sendRequest(
    testServer,
    owner,
    `GET /sync/pull?since=${since}`,
  );

  expect(response.json().errorCode).toBe('cursor_unknown');
});

test("another restaurant's cursor is unknown", async () => {
  const { cursor } = await pullPage(testServer, await signUpOwner(testServer));

  const response = await sendRequest(
    testServer,
    owner,
    `GET /sync/pull?since=${cursor}`,
  );

  expect(response.json().errorCode).toBe('cursor_unknown');
});

test('a page is compressed for a client that accepts gzip', async () => {
  const response = await testServer.server.inject({
    url: '/sync/pull',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'accept-encoding': 'br, gzip',
    },
  });

  expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(
    await pullPage(testServer, owner),
  );
});

describe('format=rowSets', () => {
  async function pullRowSetChanges(member: TestMember): Promise<Change[]> {
    const response = await sendRequest(
      testServer,
      member,
      'GET /sync/pull?format=rowSets',
    );
    return response.json().rowSets.flatMap(listRowSetChanges);
  }

  function indexByKey(changes: Change[]) {
    return new Map(changes.map(change => [formatChangeKey(change), change]));
  }

  test('holds the same records as the default format', async () => {
    await pushChanges(
      testServer,
      owner,
      createSampleChanges(owner, getInstant(testServer.clock)),
    );
    const { changes } = await pullPage(testServer, owner);

    expect(indexByKey(await pullRowSetChanges(owner))).toEqual(
      indexByKey(changes),
    );
  });

  test('gives each record of a type its own submitter', async () => {
    const staff = await signUpStaff(testServer, owner);

    const changes = await pullRowSetChanges(owner);

    expect(changes.map(change => change.record)).toEqual(
      expect.arrayContaining(
        [owner, staff].map(({ user }) =>
          expect.objectContaining({ id: user.id, submittedBy: user.id }),
        ),
      ),
    );
  });

  test('omits inviteCode for staff', async () => {
    const staff = await signUpStaff(testServer, owner);

    const changes = await pullRowSetChanges(staff);

    const { record } = changes.find(
      change => change.entityType === 'restaurant',
    )!;
    expect(record).not.toHaveProperty('inviteCode');
  });
});
