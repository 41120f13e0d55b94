import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeSqlConnection } from '../dev/fakes/nodeSqlConnection';
import { selectSessionStatus } from '../src/store/sessionSlice';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  OWNER_EMAIL,
  type TestDevice,
} from '../src/testing/testDevice';
import { saveAppliance } from '../src/testing/testRecords';
import { countReadingsByState, saveReadings } from './testing/deviceRecords';

const FULL_STORAGE_ERROR = { code: 'SQLITE_FULL' };

let directory: string;
let connection: ReturnType<typeof createNodeSqlConnection>;
let backend: ReturnType<typeof createFakeBackend>;
let device: TestDevice;

/** SQLite raises a limit below the current size to that size. */
const fillStorage = () =>
  connection.executeSql('PRAGMA max_page_count = 1', []);
const freeStorage = () =>
  connection.executeSql('PRAGMA max_page_count = 1000000', []);

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'frimas-'));
  connection = createNodeSqlConnection(path.join(directory, 'device.sqlite'));
  backend = createFakeBackend();
  device = await createOwnerDevice(backend, OWNER_EMAIL, connection);
  device.services.crashReporter.reportError = () => {};
  await saveAppliance(device);
  await device.sync();
  await saveReadings(device, 5);
  await fillStorage();
});
afterEach(() => {
  connection.close();
  rmSync(directory, { recursive: true });
});

test('a save that does not fit stores none of its records', async () => {
  await expect(saveReadings(device, 50)).rejects.toMatchObject(
    FULL_STORAGE_ERROR,
  );

  expect(await countReadingsByState(device)).toEqual({ pending: 5 });
});

test('saving resumes without a restart once storage is freed', async () => {
  await expect(saveReadings(device, 50)).rejects.toMatchObject(
    FULL_STORAGE_ERROR,
  );

  await freeStorage();
  await saveReadings(device, 50);

  expect(await countReadingsByState(device)).toEqual({ pending: 55 });
});

test('the app opens on full storage', async () => {
  await device.restartApp();

  expect(selectSessionStatus(device.getState())).toBe('signedIn');
});

describe('a sync whose pull does not fit', () => {
  beforeEach(async () => {
    const staffDevice = await createStaffDevice(backend, device);
    await saveReadings(staffDevice, 50);
    await staffDevice.sync();
    await device.sync().catch(() => {});
  });

  test('is reported as a device failure', () => {
    expect(device.getState().sync.failure).toEqual({ kind: 'device' });
  });

  test('still sends the queue', () => {
    expect(
      backend.listRecords(device.getActor().restaurantId, 'reading'),
    ).toHaveLength(55);
  });

  test('skips no record once storage is freed', async () => {
    await freeStorage();
    await device.sync();

    expect(await countReadingsByState(device)).toEqual({ synced: 55 });
  });
});
