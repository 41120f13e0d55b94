import { postMedia } from '../api/media';
import { hasErrorCode } from '../api/RequestError';
import { countOutboxEntries } from '../database/outbox';
import {
  findNextUploadId,
  recordUploadAttempt,
  recordUploadResult,
} from '../database/photos';
import type { PhotoErrorCode } from '../database/schema';
import { getPhotoPath, getPhotoUploadPart } from '../photos/photoFiles';
import { runSyncTransaction, type SyncContext } from './SyncContext';

/** The server refuses the file itself, so another attempt cannot succeed. */
const REFUSAL_CODES = [
  'image_invalid',
  'payload_too_large',
  'unsupported_media_type',
] as const;

/** Returns why the photo cannot be uploaded, or `null` once it is. Throws when a later attempt may succeed. */
async function uploadPhoto(
  { services: { files }, client, signal }: SyncContext,
  mediaId: string,
): Promise<PhotoErrorCode | null> {
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!(await files.hasFile(getPhotoPath(mediaId)))) {
    return 'file_missing';
  }
  try {
    await postMedia(
      client,
      mediaId,
      await getPhotoUploadPart(files, mediaId),
      signal,
    );
    return null;
  } catch (error) {
    const refusalCode = REFUSAL_CODES.find(code => hasErrorCode(error, code));
    if (!refusalCode) {
      throw error;
    }
    return refusalCode;
  }
}

/** Uploads the queued photos one at a time, until none is pending or a request fails. Pending records have priority: their sync resumes the uploads. */
export async function uploadPhotos(context: SyncContext): Promise<void> {
  while (true) {
    const { pendingCount } = await countOutboxEntries(context.database);
    const mediaId = await findNextUploadId(context.database);
    if (pendingCount > 0 || !mediaId) {
      return;
    }
    await runSyncTransaction(context, transaction =>
      recordUploadAttempt(transaction, mediaId),
    );
    const errorCode = await uploadPhoto(context, mediaId);
    await runSyncTransaction(context, transaction =>
      recordUploadResult(transaction, mediaId, errorCode),
    );
    context.onTablesChange(['photo']);
    context.onProgress();
  }
}
