import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../FileStore';

/** The subdirectory keeps every `path` away from the database, which is in the document directory itself. */
export function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/files/${path}`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Has `writeContent` fill a temporary file beside `path`, then renames that file to `path`. */
async function replaceFile(
  path: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const targetPath = getAbsolutePath(path);
  const temporaryPath = `${targetPath}.${createUuid()}.tmp`;
  await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  try {
    await writeContent(temporaryPath);
    // On iOS, moveFile rejects when the target exists.
    await deleteIfExists(targetPath);
    await moveFile(temporaryPath, targetPath);
  } catch (error) {
    await deleteIfExists(temporaryPath);
    throw error;
  }
}

export const fileStore: FileStore = {
  writeFile: (path, bytes) =>
    replaceFile(path, temporaryPath =>
      writeFile(temporaryPath, fromByteArray(bytes), 'base64'),
    ),
  importFile: (sourceUri, path) =>
    replaceFile(path, temporaryPath =>
      moveFile(decodeURIComponent(sourceUri), temporaryPath),
    ),
  hasFile: path => exists(getAbsolutePath(path)),
  deletePath: path => deleteIfExists(getAbsolutePath(path)),
  getUri: async path => getFileUri(getAbsolutePath(path)),
  getUploadPart: async (path, mimeType) => ({
    uri: getFileUri(getAbsolutePath(path)),
    name: getFileName(path),
    type: mimeType,
  }),
};
