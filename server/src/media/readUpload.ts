import { mediaKeySchema } from '@frimas/domain/api/media';
import { MAX_PHOTO_BYTES } from '@frimas/domain/limits';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';

/** Room for the boundaries, the part headers and `id`. */
const ENVELOPE_BYTES = 16 * 1024;
const PART_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

const uploadSchema = mediaKeySchema.extend({ file: z.instanceof(Buffer) });

function createSizeError(): ApiError {
  return new ApiError(
    'payload_too_large',
    `file must have at most ${MAX_PHOTO_BYTES} bytes`,
  );
}

async function readParts(
  request: FastifyRequest,
): Promise<Record<string, unknown>> {
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts({ limits: PART_LIMITS })) {
      entries.push([
        part.fieldname,
        part.type === 'file' ? await part.toBuffer() : part.value,
      ]);
    }
  } catch (error) {
    throw error instanceof
      request.server.multipartErrors.RequestFileTooLargeError
      ? createSizeError()
      : new ApiError(
          'invalid_request',
          'the multipart body is incomplete or has too many parts',
        );
  }
  return Object.fromEntries(entries);
}

/** Reads the body of `POST /media`. A `Content-Length` over the limit is refused before the body is read. */
export async function readUpload(
  request: FastifyRequest,
): Promise<z.output<typeof uploadSchema>> {
  if (!request.isMultipart()) {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Type must be multipart/form-data',
    );
  }
  if (
    Number(request.headers['content-length']) >
    MAX_PHOTO_BYTES + ENVELOPE_BYTES
  ) {
    throw createSizeError();
  }
  const { data: upload } = uploadSchema.safeParse(await readParts(request));
  if (!upload) {
    throw new ApiError(
      'invalid_request',
      'the body must have a UUID in the part id and a file in the part file',
    );
  }
  return upload;
}
