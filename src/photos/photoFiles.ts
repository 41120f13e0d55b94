import { v4 as createUuid } from 'uuid';
import {
  deletePhotoRow,
  insertPhoto,
  listDraftPhotoIds,
  listOldUploadedPhotoIds,
} from '../database/photos';
import type { Database } from '../database/schema';
import type { DeviceServices } from '../services/DeviceServices';
import type { FileStore, UploadPart } from '../services/FileStore';
import { FILE_DIRECTORIES } from '../session/clearDeviceContent';

/** An older photo is downloaded again when it is shown. */
export const MAX_UPLOADED_PHOTO_COUNT = 500;

interface PhotoStorage {
  services: DeviceServices;
  database: Database;
}

/** The path is relative, because the app's directory moves when iOS updates it. */
export function getPhotoPath(mediaId: string): string {
  return `${FILE_DIRECTORIES.photos}/${mediaId}.jpg`;
}

export function getPhotoUploadPart(
  files: FileStore,
  mediaId: string,
): Promise<UploadPart> {
  return files.getUploadPart(getPhotoPath(mediaId), 'image/jpeg');
}

/** Moves a captured file into the app's storage and returns its `mediaId`. Saving a record that names it queues it. */
export async function createDraftPhoto(
  { services, database }: PhotoStorage,
  sourceUri: string,
): Promise<string> {
  const id = createUuid();
  const storedAt = new Date(services.clock.getNowMs()).toISOString();
  // The row is written first, so that a crash cannot leave a file that no row names.
  await insertPhoto(database, { id, status: 'draft', storedAt });
  await services.files.importFile(sourceUri, getPhotoPath(id));
  return id;
}

/** Deletes the photo and its file only if it has `status`. */
export async function deletePhoto(
  { services, database }: PhotoStorage,
  mediaId: string,
  status: 'draft' | 'failed' | 'uploaded',
): Promise<void> {
  if (await deletePhotoRow(database, mediaId, status)) {
    await services.files.deletePath(getPhotoPath(mediaId));
  }
}

/** Deletes every draft, and the uploaded photos over `MAX_UPLOADED_PHOTO_COUNT`. It must run before any form opens. */
export async function deleteUnneededPhotos(
  storage: PhotoStorage,
): Promise<void> {
  for (const mediaId of await listDraftPhotoIds(storage.database)) {
    await deletePhoto(storage, mediaId, 'draft');
  }
  const oldPhotoIds = await listOldUploadedPhotoIds(
    storage.database,
    MAX_UPLOADED_PHOTO_COUNT,
  );
  for (const mediaId of oldPhotoIds) {
    await deletePhoto(storage, mediaId, 'uploaded');
  }
}
