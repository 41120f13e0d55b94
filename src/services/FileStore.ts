/** A value that `FormData.append` sends as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * The app's private files. Paths are relative (`photos/<id>.jpg`), because the
 * app's directory moves when iOS updates it. Writes create parent directories.
 */
export interface FileStore {
  /** Writes atomically: a failure leaves no partial file at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves the temporary file at `sourceUri`, such as a captured photo, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI for `Image` or `PdfView`. It must not be stored. */
  getUri(path: string): Promise<string>;
  getUploadPart(path: string, mimeType: string): Promise<UploadPart>;
}
