import { FakeHttpError } from '../../dev/fake-server/serverState';
import { listQueuedPhotos } from '../database/photos';
import { countQueuedItems } from '../database/queueCounts';
import { getPhotoPath } from '../photos/photoFiles';
import { holdResponse } from '../testing/holdResponse';
import {
  createFakeBackend,
  createOwnerDevice,
  STAFF_EMAIL,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';
import {
  acceptUploads,
  capturePhoto,
  savePhotoReading,
} from '../testing/testPhotos';
import { saveAppliance, saveReading } from '../testing/testRecords';
import { waitUntil } from '../testing/waitUntil';

let backend: FakeBackend;
let device: TestDevice;
let uploadedIds: string[];

beforeEach(async () => {
  backend = createFakeBackend();
  uploadedIds = acceptUploads(backend);
  device = await createOwnerDevice(backend);
  await saveAppliance(device);
  await device.sync();
});

function listQueue() {
  return listQueuedPhotos(device.runtime.database, 10);
}

test('the background task uploads a photo that was queued before a restart', async () => {
  const mediaId = await savePhotoReading(device);
  await device.restartApp();

  await device.runtime.runBackgroundTask();

  expect(uploadedIds).toEqual([mediaId]);
});

test('a photo is uploaded once', async () => {
  await savePhotoReading(device);

  await device.runtime.runBackgroundTask();
  await device.runtime.runBackgroundTask();

  expect(uploadedIds).toHaveLength(1);
});

test('a draft is not uploaded', async () => {
  await capturePhoto(device);

  await device.runtime.runBackgroundTask();

  expect(uploadedIds).toEqual([]);
});

test('a photo waits until its record is synced', async () => {
  await savePhotoReading(device);

  await device.runtime.syncScheduler.uploadPhotos();

  expect(uploadedIds).toEqual([]);
});

test.each([
  ['an HTML page with status 200', { isCaptivePortal: true }],
  ['a lost response', { isResponseLost: true }],
  ['internal_error', { errorCode: 'internal_error' }],
  ['rate_limited', { errorCode: 'rate_limited' }],
] as const)('%s leaves the photo pending', async (_description, faults) => {
  await savePhotoReading(device);
  device.network.setFaults({ ...faults, url: '/media' });

  await device.runtime.runBackgroundTask();

  expect(await listQueue()).toMatchObject([{ status: 'pending' }]);
});

test.each([
  'image_invalid',
  'payload_too_large',
  'unsupported_media_type',
] as const)('%s makes the photo failed', async errorCode => {
  await savePhotoReading(device);
  device.network.setFaults({ errorCode, url: '/media' });

  await device.runtime.runBackgroundTask();

  expect(await listQueue()).toMatchObject([{ status: 'failed', errorCode }]);
});

test('a missing file makes the photo failed', async () => {
  await device.services.files.deletePath(
    getPhotoPath(await savePhotoReading(device)),
  );

  await device.runtime.runBackgroundTask();

  expect(await listQueue()).toMatchObject([
    { status: 'failed', errorCode: 'file_missing' },
  ]);
});

test('a photo whose upload always fails does not block the next one', async () => {
  const failingId = await savePhotoReading(device);
  await savePhotoReading(device);
  const handleUpload = backend.routes['POST /media'];
  backend.routes['POST /media'] = request => {
    if ((request.body as FormData).get('id') === failingId) {
      throw new FakeHttpError('internal_error');
    }
    return handleUpload(request);
  };

  await device.runtime.runBackgroundTask();
  await device.runtime.runBackgroundTask();

  expect(await listQueue()).toMatchObject([{ id: failingId }]);
});

test('cursor_unknown uploads the photos again', async () => {
  const restoreBackup = backend.createBackup();
  const mediaId = await savePhotoReading(device);
  await device.runtime.runBackgroundTask();
  restoreBackup();

  await device.runtime.runBackgroundTask();

  expect(uploadedIds).toEqual([mediaId, mediaId]);
});

test('a queued record with a photo counts once', async () => {
  await savePhotoReading(device);

  expect(await countQueuedItems(device.runtime.database)).toEqual({
    pendingCount: 1,
    failedCount: 0,
  });
});

test('another account needs a confirmation while a photo is queued', async () => {
  await savePhotoReading(device);
  await device.sync();

  expect(await device.signIn(STAFF_EMAIL)).toEqual({
    outcome: 'needsConfirmation',
    queuedCount: 1,
  });
});

describe('while the app is open', () => {
  let stopApp: () => void;

  beforeEach(() => {
    stopApp = device.runtime.startApp();
  });
  afterEach(() => stopApp());

  test('a save triggers the upload', async () => {
    const mediaId = await savePhotoReading(device);

    await waitUntil(() => expect(uploadedIds).toEqual([mediaId]));
  });

  test('a reading syncs while an upload is in flight', async () => {
    const uploadStarted = holdResponse(backend, 'POST /media');
    await savePhotoReading(device);
    const releaseResponse = await uploadStarted;

    await saveReading(device);
    await device.sync();

    expect(await device.listRecords('reading')).toMatchObject([
      { syncState: 'synced' },
      { syncState: 'synced' },
    ]);
    releaseResponse();
  });

  test('a failed upload is retried after 5 s, with no other sync', async () => {
    device.network.setFaults({ isOffline: true, url: '/media' });
    const mediaId = await savePhotoReading(device);
    await device.sync();
    await device.runtime.syncScheduler.uploadPhotos();
    device.network.setFaults({ isOffline: true, url: '/sync/pull' });

    device.clock.advanceTime(5000);

    await waitUntil(() => expect(uploadedIds).toEqual([mediaId]));
  });
});
