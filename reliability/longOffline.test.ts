import {
  createTaskCompletion,
  TASK_ID,
} from '@frimas/domain/testing/factories';
import { DAY_MS } from '@frimas/domain/time/calendar';
import type { AxiosAdapter } from 'axios';
import { SMALL_PNG } from '../server/src/testing/media';
import { countQueuedItems } from '../src/database/queueCounts';
import { startRealBackend, type RealBackend } from '../src/testing/realBackend';
import { createOwnerDevice, type TestDevice } from '../src/testing/testDevice';
import { capturePhoto } from '../src/testing/testPhotos';
import { saveAppliance, saveTask } from '../src/testing/testRecords';
import { countReadingsByState, saveReadings } from './testing/deviceRecords';
import { createSlowLink } from './testing/slowLink';

jest.setTimeout(180_000);

const SHIFT_COUNT = 100;
const MAX_ATTEMPT_COUNT = 200;
/** Padded to the size of a compressed 1280 px photo. Decoders ignore what follows the image. */
const PHOTO = Buffer.concat([SMALL_PNG], 200_000);

let backend: RealBackend;
let device: TestDevice;
const requestedUrls: string[] = [];

/** Saves 16 readings, one of them with a photo, and 4 task completions. */
async function logShift() {
  await saveReadings(device, 1, { mediaId: await capturePhoto(device, PHOTO) });
  await saveReadings(device, 15);
  await device.runtime.saveRecords(
    Array.from({ length: 4 }, () => ({
      entityType: 'taskCompletion',
      record: createTaskCompletion({ doneBy: device.getActor().userId }),
    })),
  );
}

async function drainQueue() {
  for (
    let attemptCount = 0;
    attemptCount < MAX_ATTEMPT_COUNT;
    attemptCount += 1
  ) {
    const { pendingCount } = await countQueuedItems(device.runtime.database);
    if (pendingCount === 0) {
      return;
    }
    await device.runtime.runBackgroundTask();
  }
}

describe('after 30 days offline, on a slow and flaky link', () => {
  beforeAll(async () => {
    backend = await startRealBackend();
    let link = backend.adapter;
    const adapter: AxiosAdapter = config => {
      requestedUrls.push(config.url!);
      return link(config);
    };
    device = await createOwnerDevice({ ...backend, adapter });
    await saveAppliance(device);
    await saveTask(device, { id: TASK_ID });
    for (let shiftIndex = 0; shiftIndex < SHIFT_COUNT; shiftIndex += 1) {
      await logShift();
      backend.clock.advanceTime((30 * DAY_MS) / SHIFT_COUNT);
    }

    link = createSlowLink(backend);
    await device.restartApp();
    await drainQueue();
  });
  afterAll(() => backend.close());

  test.each([
    [1600, 'readings'],
    [400, 'taskCompletions'],
    [100, 'media'],
  ] as const)('the server holds %i rows of %s', async (rowCount, tableName) => {
    const rows = await backend.testServer.database
      .selectFrom(tableName)
      .select('id')
      .execute();

    expect(rows.length).toBe(rowCount);
  });

  test('every reading is marked synced', async () => {
    expect(await countReadingsByState(device)).toEqual({ synced: 1600 });
  });

  test('the queue is empty', async () => {
    expect(await countQueuedItems(device.runtime.database)).toMatchObject({
      pendingCount: 0,
      failedCount: 0,
    });
  });

  test('every record is sent before the first photo', () => {
    expect(requestedUrls.lastIndexOf('/sync/push')).toBeLessThan(
      requestedUrls.indexOf('/media'),
    );
  });

  test('upload time is not flagged as clock skew', async () => {
    const readings = await device.listRecords('reading');

    expect(readings.filter(({ clockSkewMs }) => clockSkewMs !== null)).toEqual(
      [],
    );
  });
});
