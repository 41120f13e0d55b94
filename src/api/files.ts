import type { ExportFormat } from '@frimas/domain/api/exports';
import { z } from 'zod';
import {
  TRANSFER_TIMEOUT_MS,
  type ApiClient,
  type ApiRequest,
} from './apiClient';

export interface FileRequest extends Pick<
  ApiRequest<unknown>,
  'method' | 'url' | 'params' | 'data' | 'signal'
> {
  format: ExportFormat;
  onProgress?: (receivedByteCount: number) => void;
}

const SIGNATURE_BYTE_COUNT = 32;

/** Patterns for the first and last bytes of a complete file. The server's CSV starts with a UTF-8 byte order mark. */
const FILE_SIGNATURES: Record<ExportFormat, { start: RegExp; end: RegExp }> = {
  pdf: { start: /^%PDF-/, end: /%%EOF\s*$/ },
  csv: { start: /^\xef\xbb\xbf(?!\s*<)/, end: /\n$/ },
};

function hasFileSignature(bytes: Uint8Array, format: ExportFormat): boolean {
  const { start, end } = FILE_SIGNATURES[format];
  return (
    start.test(
      String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT)),
    ) && end.test(String.fromCharCode(...bytes.subarray(-SIGNATURE_BYTE_COUNT)))
  );
}

/** A body that is not a file of `format`, such as a captive portal's page, fails as `unreachable`. */
export function fetchFile(
  client: ApiClient,
  { format, onProgress, ...request }: FileRequest,
): Promise<Uint8Array> {
  return client.sendRequest({
    ...request,
    timeout: TRANSFER_TIMEOUT_MS,
    responseType: 'arraybuffer',
    onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
    responseSchema: z
      .custom<ArrayBuffer>()
      .transform(body => new Uint8Array(body))
      .refine(bytes => hasFileSignature(bytes, format)),
  });
}
