import type { PushRequest } from '@frimas/domain/api/sync';
import { MAX_REJECTION_COUNT } from '../database/outbox';
import { insertPhoto } from '../database/photos';
import { syncApi } from '../store/syncApi';
import {
  createFakeBackend,
  createOwnerDevice,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';
import {
  acceptUploads,
  capturePhoto,
  listFilePaths,
  savePhotoReading,
} from '../testing/testPhotos';
import { saveAppliance, saveReading } from '../testing/testRecords';
import { loadPhotoUri } from './loadPhotoUri';
import { deletePhoto, MAX_UPLOADED_PHOTO_COUNT } from './photoFiles';

let backend: FakeBackend;
let device: TestDevice;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  await saveAppliance(device);
  await device.sync();
});

test('a restart deletes the file of a draft', async () => {
  await capturePhoto(device);

  await device.restartApp();

  expect(listFilePaths(device)).toEqual([]);
});

test('the photo of a rejected save stays a draft', async () => {
  const mediaId = await capturePhoto(device);
  await expect(saveReading(device, { mediaId, valueC: 999 })).rejects.toThrow();

  await deletePhoto(device.runtime, mediaId, 'draft');

  expect(listFilePaths(device)).toEqual([]);
});

test('the photo of a saved record is not deleted as a draft', async () => {
  const mediaId = await savePhotoReading(device);

  await deletePhoto(device.runtime, mediaId, 'draft');

  expect(listFilePaths(device)).toEqual([`photos/${mediaId}.jpg`]);
});

test('a restart deletes the photo of a discarded record', async () => {
  const { id } = await saveReading(device, {
    mediaId: await capturePhoto(device),
  });
  backend.routes['POST /sync/push'] = ({ body }) => ({
    serverTime: (body as PushRequest).sentAt,
    results: [{ id, status: 'rejected', errorCode: 'forbidden' }],
  });
  for (let attempt = 0; attempt < MAX_REJECTION_COUNT; attempt++) {
    await device.sync();
  }
  await device.runtime.store.dispatch(
    syncApi.endpoints.discardRecord.initiate({ entityType: 'reading', id }),
  );

  await device.restartApp();

  expect(listFilePaths(device)).toEqual([]);
});

describe('a photo older than the most recent uploaded ones', () => {
  let mediaId: string;

  beforeEach(async () => {
    mediaId = await savePhotoReading(device);
    for (let index = 0; index < MAX_UPLOADED_PHOTO_COUNT; index++) {
      await insertPhoto(device.runtime.database, {
        id: `recent-${index}`,
        status: 'uploaded',
        storedAt: '2026-04-01T00:00:00.000Z',
      });
    }
  });

  test('is deleted at restart once the server has it', async () => {
    acceptUploads(backend);
    await device.runtime.runBackgroundTask();

    await device.restartApp();

    expect(listFilePaths(device)).toEqual([]);
  });

  test('is kept while it is pending', async () => {
    await device.restartApp();

    expect(listFilePaths(device)).toEqual([`photos/${mediaId}.jpg`]);
  });
});

describe('moved app directory', () => {
  let mediaId: string;

  /** Restarts the app with the same database and files, under another absolute directory. */
  async function moveAppDirectory(directory: string) {
    device.services.files.getUri = async path => `file://${directory}/${path}`;
    await device.restartApp();
  }

  beforeEach(async () => {
    await moveAppDirectory('/old');
    mediaId = await savePhotoReading(device);
    await loadPhotoUri(device.runtime, mediaId);
    await moveAppDirectory('/new');
  });

  test('a queued photo shows from the new directory', async () => {
    expect(await loadPhotoUri(device.runtime, mediaId)).toBe(
      `file:///new/photos/${mediaId}.jpg`,
    );
  });

  test('a queued photo uploads', async () => {
    const uploadedIds = acceptUploads(backend);

    await device.runtime.runBackgroundTask();

    expect(uploadedIds).toEqual([mediaId]);
  });
});
