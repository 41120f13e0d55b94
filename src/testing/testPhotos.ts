import type { Reading } from '@frimas/domain/records/reading';
import type { FakeServer } from '../../dev/fake-server/fakeServer';
import { createDraftPhoto } from '../photos/photoFiles';
import type { TestDevice } from './testDevice';
import { saveReading } from './testRecords';

/** Adds `POST /media` to a fake server, and returns the list to which it appends each id. */
export function acceptUploads(server: FakeServer): string[] {
  const uploadedIds: string[] = [];
  server.routes['POST /media'] = ({ body }) => {
    const id = (body as FormData).get('id') as string;
    uploadedIds.push(id);
    return { id };
  };
  return uploadedIds;
}

/** Stores a draft, as the camera screen does, and returns its `mediaId`. */
export async function capturePhoto(
  device: TestDevice,
  bytes: Uint8Array = new Uint8Array(1),
) {
  await device.services.files.writeFile('capture.jpg', bytes);
  return createDraftPhoto(device.runtime, 'capture.jpg');
}

/** Logs a reading with a new photo, and returns its `mediaId`. */
export async function savePhotoReading(
  device: TestDevice,
  overrides: Partial<Reading> = {},
) {
  const mediaId = await capturePhoto(device);
  await saveReading(device, { mediaId, ...overrides });
  return mediaId;
}

export function listFilePaths(device: TestDevice): string[] {
  return [...device.services.files.bytesByPath.keys()];
}
