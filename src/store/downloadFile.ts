import { fetchFile, type FileRequest } from '../api/files';
import { FILE_DIRECTORIES } from '../session/clearDeviceContent';
import type { StoreContext } from './StoreContext';

/** Saves the response of a restaurant route as `fileName`, and returns its `FileStore` path. A failure writes nothing. */
export async function downloadFile(
  { accountManager, services }: StoreContext,
  request: FileRequest,
  fileName: string,
): Promise<string> {
  const { restaurantClient } = accountManager.getSession();
  const bytes = await fetchFile(restaurantClient, request);
  const path = `${FILE_DIRECTORIES.exports}/${fileName}`;
  await services.files.writeFile(path, bytes);
  return path;
}
