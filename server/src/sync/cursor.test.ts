import {
  APPLIANCE_ID,
  createAppliance,
  createReading,
} from '@frimas/domain/testing/factories';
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
