import { DAY_MS } from '@frimas/domain/time/calendar';
import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeSqlConnection } from '../dev/fakes/nodeSqlConnection';
import { signIn } from '../server/src/testing/accounts';
import { sendRequest } from '../server/src/testing/testServer';
import { countQueuedItems } from '../src/database/queueCounts';
import { startRealBackend, type RealBackend } from '../src/testing/realBackend';
import { createTestDevice, type TestDevice } from '../src/testing/testDevice';
import {
  getSnapshotPaths,
  readRecordsByKey,
  RELEASES_DIRECTORY,
  type SnapshotContents,
} from './testing/releaseSnapshot';

/** Returns `recordsByKey` as they are expected once the server has stamped them. */
function getSyncedRecords(recordsByKey: Record<string, object>) {
  const serverFields = {
    syncState: 'synced',
    receivedAt: expect.any(String),
    submittedBy: expect.any(String),
  };
  return Object.fromEntries(
    Object.entries(recordsByKey).map(([key, record]) => [
      key,
      { ...record, ...serverFields },
    ]),
  );
}

const versions = readdirSync(RELEASES_DIRECTORY).filter(name =>
  /^\d/.test(name),
);

describe.each(versions)('data of release %s', version => {
  const paths = getSnapshotPaths(version);
  const contents: SnapshotContents = JSON.parse(
    readFileSync(paths.contents, 'utf8'),
  );
  let temporaryDirectory: string;
  let sqlite: ReturnType<typeof createNodeSqlConnection>;
  let backend: RealBackend;
  let device: TestDevice;

  async function pullServerRecords() {
    const newDevice = await createTestDevice(backend);
    await newDevice.signIn(contents.ownerEmail);
    await newDevice.sync();
    return readRecordsByKey(newDevice);
  }

  async function getPhotoStatusCode(mediaId: string) {
    const owner = await signIn(backend.testServer, contents.ownerEmail);
    const response = await sendRequest(
      backend.testServer,
      owner,
      `GET /media/${mediaId}`,
    );
    return response.statusCode;
  }

  beforeAll(async () => {
    backend = await startRealBackend(readFileSync(paths.serverBackup));
    backend.clock.advanceTime(DAY_MS);

    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'frimas-'));
    const databasePath = path.join(temporaryDirectory, 'device.sqlite');
    copyFileSync(paths.deviceDatabase, databasePath);
    sqlite = createNodeSqlConnection(databasePath);
    device = await createTestDevice(backend, sqlite);
    for (const [filePath, base64] of Object.entries(contents.deviceFiles)) {
      await device.services.files.writeFile(
        filePath,
        Buffer.from(base64, 'base64'),
      );
    }
  });

  afterAll(async () => {
    sqlite.close();
    rmSync(temporaryDirectory, { recursive: true });
    await backend.close();
  });

  test('the device has every record', async () => {
    expect(await readRecordsByKey(device)).toMatchObject(
      contents.deviceRecords,
    );
  });

  test('the device is still signed in', () => {
    const { user } = device.runtime.accountManager.getAccount();

    expect(user?.email).toBe(contents.ownerEmail);
  });

  test('the server has every synced record', async () => {
    expect(await pullServerRecords()).toMatchObject(contents.serverRecords);
  });

  test('the server has the uploaded photo', async () => {
    expect(await getPhotoStatusCode(contents.uploadedMediaId)).toBe(200);
  });

  describe('after a sync', () => {
    beforeAll(async () => {
      // The snapshot has no keystore.
      await device.signIn(contents.ownerEmail);
      await device.runtime.runBackgroundTask();
    });

    test('the server has every queued record', async () => {
      expect(await pullServerRecords()).toMatchObject(
        getSyncedRecords(contents.deviceRecords),
      );
    });

    test('the server has the queued photo', async () => {
      expect(await getPhotoStatusCode(contents.queuedMediaId)).toBe(200);
    });

    test('the queue is empty', async () => {
      expect(await countQueuedItems(device.runtime.database)).toMatchObject({
        pendingCount: 0,
        failedCount: 0,
      });
    });
  });
});
