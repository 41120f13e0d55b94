import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { sendRequest, type TestServer } from './testServer';

/** One grey pixel. */
export const SMALL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNoaGgAAAMEAYEezv+mAAAAAElFTkSuQmCC',
  'base64',
);

/** Returns a sharp pipeline of a plain grey image. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

export function createUploadForm(id: string, file: Uint8Array): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append(
    'file',
    new Blob([new Uint8Array(file)], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
}

export function uploadMedia(
  testServer: TestServer,
  caller: { accessToken: string },
  file: Uint8Array,
  id: string = randomUUID(),
) {
  return sendRequest(
    testServer,
    caller,
    'POST /media',
    createUploadForm(id, file),
  );
}
