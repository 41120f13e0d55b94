import type { FileStore } from '../../src/services/FileStore';

export interface FakeFileStore extends FileStore {
  /** Also holds temporary files, under the URI that `importFile` receives. */
  bytesByPath: Map<string, Uint8Array>;
}

export function createFakeFileStore(): FakeFileStore {
  const bytesByPath = new Map<string, Uint8Array>();

  function readFile(path: string): Uint8Array {
    const bytes = bytesByPath.get(path);
    if (!bytes) {
      throw new Error(`no file exists at path ${path}`);
    }
    return bytes;
  }

  return {
    bytesByPath,
    async writeFile(path, bytes) {
      bytesByPath.set(path, bytes);
    },
    async importFile(sourceUri, path) {
      bytesByPath.set(path, readFile(sourceUri));
      bytesByPath.delete(sourceUri);
    },
    hasFile: async path => bytesByPath.has(path),
    async deletePath(path) {
      for (const filePath of bytesByPath.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          bytesByPath.delete(filePath);
        }
      }
    },
    getUri: async path => `memory://${path}`,
    getUploadPart: async (path, mimeType) =>
      new Blob([readFile(path).slice()], { type: mimeType }),
  };
}
