import sharp from 'sharp';
import { createImage } from '../../server/src/testing/media';
import { startRealBackend, type RealBackend } from '../testing/realBackend';
import {
  createOwnerDevice,
  createStaffDevice,
  type TestDevice,
} from '../testing/testDevice';
import { capturePhoto } from '../testing/testPhotos';
import { saveAppliance, saveReading } from '../testing/testRecords';
import { loadPhotoUri } from './loadPhotoUri';
import { getPhotoPath } from './photoFiles';

let backend: RealBackend;
let ownerDevice: TestDevice;
let staffDevice: TestDevice;
let mediaId: string;

beforeAll(async () => {
  backend = await startRealBackend();
  ownerDevice = await createOwnerDevice(backend);
  await saveAppliance(ownerDevice);
  staffDevice = await createStaffDevice(backend, ownerDevice);
});
afterAll(() => backend.close());

beforeEach(async () => {
  staffDevice.network.setFaults({});
  mediaId = await capturePhoto(
    ownerDevice,
    await createImage(64, 48).jpeg().toBuffer(),
  );
  await saveReading(ownerDevice, { mediaId });
});

test('the device that took a photo shows it before the upload', async () => {
  expect(await loadPhotoUri(ownerDevice.runtime, mediaId)).toBe(
    `memory://photos/${mediaId}.jpg`,
  );
});

test('another device gets null before the upload', async () => {
  expect(await loadPhotoUri(staffDevice.runtime, mediaId)).toBeNull();
});

describe('after the upload', () => {
  beforeEach(() => ownerDevice.runtime.runBackgroundTask());

  test('another device downloads the photo', async () => {
    await loadPhotoUri(staffDevice.runtime, mediaId);

    const bytes = staffDevice.services.files.bytesByPath.get(
      getPhotoPath(mediaId),
    );
    expect(await sharp(bytes).metadata()).toMatchObject({
      width: 64,
      height: 48,
    });
  });

  test('a downloaded photo opens offline', async () => {
    await loadPhotoUri(staffDevice.runtime, mediaId);
    staffDevice.network.setFaults({ isOffline: true });

    expect(await loadPhotoUri(staffDevice.runtime, mediaId)).toBe(
      `memory://photos/${mediaId}.jpg`,
    );
  });

  test('an HTML page with status 200 is a failed download', async () => {
    staffDevice.network.setFaults({ isCaptivePortal: true });

    await expect(
      loadPhotoUri(staffDevice.runtime, mediaId),
    ).rejects.toMatchObject({ failure: { kind: 'unreachable' } });
  });
});
