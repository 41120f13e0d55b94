import {
  mediaKeySchema,
  photoReadResponseSchema,
  type PhotoReadResponse,
} from '@frimas/domain/api/media';
import { z } from 'zod';
import type { UploadPart } from '../services/FileStore';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from './apiClient';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

// The server sends every photo as a JPEG. Any other body, such as a Wi-Fi login page, must not be cached.
const jpegSchema = z
  .custom<ArrayBuffer>()
  .transform(buffer => new Uint8Array(buffer))
  .refine(bytes =>
    JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte),
  );

export async function postMedia(
  client: ApiClient,
  mediaId: string,
  file: UploadPart,
  signal: AbortSignal,
): Promise<void> {
  const form = new FormData();
  form.append('id', mediaId);
  form.append('file', file as Blob);
  await client.sendRequest({
    method: 'POST',
    url: '/media',
    data: form,
    responseSchema: mediaKeySchema.refine(({ id }) => id === mediaId),
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
  });
}

export function getMedia(
  client: ApiClient,
  mediaId: string,
): Promise<Uint8Array> {
  return client.sendRequest({
    url: `/media/${mediaId}`,
    responseType: 'arraybuffer',
    responseSchema: jpegSchema,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export function postPhotoRead(
  client: ApiClient,
  mediaId: string,
  signal: AbortSignal,
): Promise<PhotoReadResponse> {
  return client.sendRequest({
    method: 'POST',
    url: '/readings/photo-read',
    data: { mediaId },
    responseSchema: photoReadResponseSchema,
    signal,
  });
}
