import { randomUUID } from 'node:crypto';
import { purgeExpiredRows } from '../auth/purgeExpiredRows';
import { getInstant } from '../clock';
import { signUpOwner, type TestMember } from '../testing/accounts';
import { createSampleChanges } from '../testing/sampleChanges';
import { pushChanges } from '../testing/sync';
import { createTestServer, type TestServer } from '../testing/testServer';
import {
  loadMedia,
  storeMedia,
  UNATTACHED_MEDIA_RETENTION_MS,
} from './mediaStore';

const CONTENT = Buffer.from('content');

let testServer: TestServer;
let owner: TestMember;
let key: { restaurantId: string; id: string };

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  owner = await signUpOwner(testServer);
  key = { restaurantId: owner.restaurant.id, id: randomUUID() };
  await storeMedia(testServer, key, CONTENT);
});

async function purgeAfter(delayMs: number) {
  testServer.clock.advanceTime(delayMs);
  await purgeExpiredRows(testServer);
}

test('a photo that no record names is purged after the retention period', async () => {
  await purgeAfter(UNATTACHED_MEDIA_RETENTION_MS);

  await expect(loadMedia(testServer, key)).rejects.toMatchObject({
    errorCode: 'not_found',
  });
});

test('a repeated upload restarts the retention period', async () => {
  testServer.clock.advanceTime(UNATTACHED_MEDIA_RETENTION_MS - 1);
  await storeMedia(testServer, key, CONTENT);

  await purgeAfter(UNATTACHED_MEDIA_RETENTION_MS - 1);

  expect(await loadMedia(testServer, key)).toEqual(CONTENT);
});

test.each(['reading', 'delivery'])(
  'the photo of a %s is never purged',
  async entityType => {
    const changes = createSampleChanges(
      owner,
      getInstant(testServer.clock, 1),
    ).map(change =>
      change.entityType === entityType
        ? { entityType, record: { ...change.record, mediaId: key.id } }
        : change,
    );
    await pushChanges(testServer, owner, changes);

    await purgeAfter(UNATTACHED_MEDIA_RETENTION_MS);
    await purgeAfter(UNATTACHED_MEDIA_RETENTION_MS);

    expect(await loadMedia(testServer, key)).toEqual(CONTENT);
  },
);
