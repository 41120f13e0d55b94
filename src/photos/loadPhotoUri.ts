import { getMedia } from '../api/media';
import { hasErrorCode, throwIfAborted } from '../api/RequestError';
import { insertPhoto } from '../database/photos';
import type { StoreContext } from '../store/StoreContext';
import { getPhotoPath } from './photoFiles';

async function downloadPhoto(
  { services: { files, clock }, database, accountManager }: StoreContext,
  mediaId: string,
): Promise<void> {
  const { restaurantClient, signal } = accountManager.getSession();
  const bytes = await getMedia(restaurantClient, mediaId);
  const storedAt = new Date(clock.getNowMs()).toISOString();
  // A sign-out waits for this transaction before it deletes the files, so the photo cannot outlive the account.
  await database.transaction().execute(async transaction => {
    throwIfAborted(signal);
    await insertPhoto(transaction, {
      id: mediaId,
      status: 'uploaded',
      storedAt,
    });
    await files.writeFile(getPhotoPath(mediaId), bytes);
  });
}

/** Returns the URI of the photo's file, which is downloaded once if needed, or `null` when the server does not have it. */
export async function loadPhotoUri(
  context: StoreContext,
  mediaId: string,
): Promise<string | null> {
  const { files } = context.services;
  const path = getPhotoPath(mediaId);
  if (!(await files.hasFile(path))) {
    try {
      await downloadPhoto(context, mediaId);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  }
  return files.getUri(path);
}
