import {
  APPLIANCE_ID,
  CREATED_AT,
  createAppliance,
  createReading,
} from '@frimas/domain/testing/factories';
import { randomUUID } from 'node:crypto';
import { signUpOwner, type TestMember } from '../testing/accounts';
import { backUpDatabase, restoreDatabase } from '../testing/backup';
import {
  createPushRequest,
  pullPage,
  pullRecords,
  pushRecords,
} from '../testing/sync';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';

describe.each([0, 1, 3])(
  'after a restore followed by %i readings',
  newReadingCount => {
    let testServer: TestServer;
    let owner: TestMember;
    let backedUpCursor: string;
    let lostCursor: string;
    let lostWriteCursor: string | undefined;

    beforeAll(async () => {
      testServer = await createTestServer();
      const { databaseUrl } = testServer.configuration;
      owner = await signUpOwner(testServer);
      await pushRecords(testServer, owner, 'appliance', [
        createAppliance({ id: APPLIANCE_ID }),
      ]);
      await pushRecords(testServer, owner, 'reading', [createReading()]);
      backedUpCursor = (await pullPage(testServer, owner)).cursor;
      const backup = backUpDatabase(databaseUrl);

      lostWriteCursor = (
        await pushRecords(testServer, owner, 'reading', [createReading()])
      ).writeCursor;
      lostCursor = (await pullPage(testServer, owner)).cursor;

      restoreDatabase(databaseUrl, backup);
      await pushRecords(
        testServer,
        owner,
        'reading',
        Array.from({ length: newReadingCount }, () => createReading()),
      );
    });
    afterAll(() => testServer.close());

    test('a cursor from before the backup pulls the new readings', async () => {
      expect(
        await pullRecords(testServer, owner, 'reading', backedUpCursor),
      ).toHaveLength(newReadingCount);
    });

    test.each(['/sync/pull', '/events'])(
      '%s refuses a cursor from after the backup',
      async path => {
        const response = await sendRequest(
          testServer,
          owner,
          `GET ${path}?since=${lostCursor}`,
        );

        expect(response.json().errorCode).toBe('cursor_unknown');
      },
    );

    test('a pull detects a lost push that the device never pulled', async () => {
      const response = await sendRequest(
        testServer,
        owner,
        `GET /sync/pull?since=${backedUpCursor}&writeCursor=${lostWriteCursor}`,
      );

      expect(response.json().errorCode).toBe('cursor_unknown');
    });

    test('a push detects that the previous push was lost', async () => {
      const response = await sendRequest(testServer, owner, 'POST /sync/push', {
        ...createPushRequest(testServer, [
          { entityType: 'reading', record: createReading() },
        ]),
        writeCursor: lostWriteCursor,
      });

      expect(response.json().errorCode).toBe('cursor_unknown');
    });
  },
);

describe('a pushed receivedAt', () => {
  const PUSHED_RECEIVED_AT = '2026-01-01T00:00:00.000Z';
  let testServer: TestServer;
  let owner: TestMember;
  const cursors = {
    known: '',
    lost: '',
    forged: `9.${randomUUID()}.signature`,
    foreign: '',
  };

  beforeAll(async () => {
    testServer = await createTestServer();
    const { databaseUrl } = testServer.configuration;
    owner = await signUpOwner(testServer);
    await pushRecords(testServer, owner, 'appliance', [
      createAppliance({ id: APPLIANCE_ID }),
    ]);
    cursors.known = (await pullPage(testServer, owner)).cursor;
    const backup = backUpDatabase(databaseUrl);
    await pushRecords(testServer, owner, 'reading', [createReading()]);
    cursors.lost = (await pullPage(testServer, owner)).cursor;
    restoreDatabase(databaseUrl, backup);
    const otherOwner = await signUpOwner(testServer);
    cursors.foreign = (await pullPage(testServer, otherOwner)).cursor;
  });
  afterAll(() => testServer.close());

  async function pushWithCursor(cursor: string) {
    const record = createReading({ receivedAt: PUSHED_RECEIVED_AT });
    await sendRequest(testServer, owner, 'POST /sync/push', {
      ...createPushRequest(testServer, [{ entityType: 'reading', record }]),
      lostCursors: [cursor],
    });
    const readings = await pullRecords(testServer, owner, 'reading');
    return readings.find(({ id }) => id === record.id);
  }

  test('is kept with a cursor that a restore lost', async () => {
    expect(await pushWithCursor(cursors.lost)).toMatchObject({
      receivedAt: PUSHED_RECEIVED_AT,
    });
  });

  test.each(['known', 'forged', 'foreign'] as const)(
    'is ignored with a %s cursor',
    async kind => {
      expect(await pushWithCursor(cursors[kind])).toMatchObject({
        receivedAt: CREATED_AT,
      });
    },
  );
});
