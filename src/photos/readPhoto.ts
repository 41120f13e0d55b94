import type { PhotoReadResponse } from '@frimas/domain/api/media';
import { postMedia, postPhotoRead } from '../api/media';
import { RequestError } from '../api/RequestError';
import type { StoreContext } from '../store/StoreContext';
import { getPhotoUploadPart } from './photoFiles';

/** Covers the token refresh, the upload and the read together. */
const PHOTO_READ_TIMEOUT_MS = 10_000;

async function requestProposal(
  { services, accountManager }: StoreContext,
  mediaId: string,
  signal: AbortSignal,
): Promise<PhotoReadResponse> {
  const { restaurantClient } = accountManager.getSession();
  const file = await getPhotoUploadPart(services.files, mediaId);
  await postMedia(restaurantClient, mediaId, file, signal);
  return postPhotoRead(restaurantClient, mediaId, signal);
}

/** Uploads a draft, outside the queue, and has the server read its display. */
export function readPhoto(
  context: StoreContext,
  mediaId: string,
): Promise<PhotoReadResponse> {
  const abortController = new AbortController();
  return new Promise((resolve, reject) => {
    const cancelTimer = context.services.clock.setTimer(() => {
      reject(
        new RequestError(
          { kind: 'slow' },
          `reading photo ${mediaId} took over ${PHOTO_READ_TIMEOUT_MS} ms`,
        ),
      );
      abortController.abort();
    }, PHOTO_READ_TIMEOUT_MS);
    requestProposal(context, mediaId, abortController.signal)
      .then(resolve, reject)
      .finally(cancelTimer);
  });
}
