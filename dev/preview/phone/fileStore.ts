import { delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../../src/services/FileStore';

export async function readFile(path: string, mimeType?: string): Promise<File> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path);
  if (!bytes) {
    throw new Error(`no file exists at path ${path}`);
  }
  return new File([bytes], path.slice(path.lastIndexOf('/') + 1), {
    type: mimeType,
  });
}

/** Keeps each file's bytes in IndexedDB, keyed by path. */
export const fileStore: FileStore = {
  writeFile: (path, bytes) => set(path, bytes),
  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await set(path, new Uint8Array(await response.arrayBuffer()));
    URL.revokeObjectURL(sourceUri);
  },
  hasFile: async path => (await keys()).includes(path),
  async deletePath(path) {
    const filePaths = await keys<string>();
    await delMany(
      filePaths.filter(
        filePath => filePath === path || filePath.startsWith(`${path}/`),
      ),
    );
  },
  getUri: async path => URL.createObjectURL(await readFile(path)),
  getUploadPart: readFile,
};
